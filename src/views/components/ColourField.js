import {getLightColor} from '../../assets/lightColor';
import {getCctRange} from '../../lighting/capabilities';
import SliderField from './SliderField';

const GRADIENT_FRACTIONS = [0, 0.2, 0.4, 0.7, 1];

/** A colour temperature within the range of the lamp that `info` describes. */
const ColourField = ({info, ...fieldProps}) => {
  const range = getCctRange(info);
  return (
    <SliderField
      label="Colour temperature"
      unit="K"
      range={range}
      step={50}
      gradientColors={GRADIENT_FRACTIONS.map((fraction) =>
        getLightColor(range.min + fraction * (range.max - range.min)),
      )}
      {...fieldProps}
    />
  );
};

export default ColourField;
