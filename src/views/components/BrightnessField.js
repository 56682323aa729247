import {LIMITS} from '../../lighting/configSchema';
import SliderField from './SliderField';

const BrightnessField = (fieldProps) => (
  <SliderField
    label="Brightness"
    unit="%"
    range={LIMITS.level}
    {...fieldProps}
  />
);

export default BrightnessField;
