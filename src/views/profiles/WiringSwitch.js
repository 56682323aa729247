import {describeWiring} from '../../lighting/configText';
import Card from '../components/Card';
import Hint from '../components/Hint';
import SwitchField from '../components/SwitchField';

const WiringSwitch = ({profileConfig, targetConfig, ...switchProps}) => (
  <Card>
    <SwitchField
      {...switchProps}
      label="Overwrite the wiring too"
      hint={
        switchProps.value
          ? 'Wrong wiring settings can leave the lamp dark.'
          : 'The device keeps its own wiring settings.'
      }
    />
    <Hint>
      {`Device: ${describeWiring(targetConfig)}\nProfile: ${describeWiring(profileConfig)}`}
    </Hint>
  </Card>
);

export default WiringSwitch;
