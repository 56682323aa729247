import {useContext} from 'react';
import {Text} from 'react-native';

import {typography} from '../../assets/metrics';
import {useColors} from '../../assets/theme';
import {MaxFontScaleContext} from './MaxFontScaleContext';

const NUMBER_AND_UNIT = /(\d) (%|°C|(?:K|W|s|min|m|km|kB|kWh)\b)/g;

// A no-break space keeps "3000 K" on one line.
const bindUnits = (content) =>
  typeof content === 'string'
    ? content.replace(NUMBER_AND_UNIT, '$1\u00A0$2')
    : content;

/** `variant` is a key of the type scale and `color` a colour name. */
const AppText = ({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...textProps
}) => {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], {color: colors[color]}, style]}
      {...textProps}
    >
      {bindUnits(children)}
    </Text>
  );
};

export default AppText;
