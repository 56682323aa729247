import {LIMITS} from '../../../lighting/configSchema';
import Card from '../../components/Card';
import Hint from '../../components/Hint';
import SliderField from '../../components/SliderField';
import SwitchField from '../../components/SwitchField';

const TemperatureSection = ({config, getFieldProps}) => (
  <>
    <Card>
      <SwitchField
        label="NTC probe"
        hint="Protects the LEDs from overheating. Switch it on only if a probe is fitted."
        {...getFieldProps('temp.ntcEnabled')}
      />
    </Card>
    {config.temp.ntcEnabled && (
      <Card>
        <SliderField
          label="Maximum temperature"
          unit="°C"
          range={LIMITS.maxC}
          {...getFieldProps('temp.maxC')}
        />
        <Hint>
          Above it, the output is capped at 30 % until the luminaire has cooled
          by 5 °C.
        </Hint>
      </Card>
    )}
  </>
);

export default TemperatureSection;
