import {useContext} from 'react';
import {Text} from 'react-native';

import {typography} from '../../assets/metrics';
import {useColors} from '../../assets/theme';
import {bindUnits} from '../../lighting/valueText';
import {MaxFontScaleContext} from './MaxFontScaleContext';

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
      {typeof children === 'string' ? bindUnits(children) : children}
    </Text>
  );
};

export default AppText;
