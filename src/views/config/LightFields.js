import {hasTunableWhite} from '../../lighting/capabilities';
import BrightnessField from '../components/BrightnessField';
import ColourField from '../components/ColourField';

/** A brightness and, only with DT8, a colour temperature. */
const LightFields = ({device, config, levelProps, colourProps}) => (
  <>
    <BrightnessField {...levelProps} />
    {hasTunableWhite(config) && <ColourField info={device} {...colourProps} />}
  </>
);

export default LightFields;
