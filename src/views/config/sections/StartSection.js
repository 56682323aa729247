import Card from '../../components/Card';
import Hint from '../../components/Hint';
import LightFields from '../LightFields';
import NightPreview from '../preview/NightPreview';

const StartSection = ({device, config, getFieldProps}) => (
  <>
    <Card>
      <Hint>
        The light at power-on. It lasts until a timer takes over, a minute later
        at the earliest.
      </Hint>
      <LightFields
        device={device}
        config={config}
        levelProps={getFieldProps('start.level')}
        colourProps={getFieldProps('start.cctK')}
      />
    </Card>
    <NightPreview deviceId={device.id} />
  </>
);

export default StartSection;
