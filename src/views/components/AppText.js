import {Text} from 'react-native';

import {typography} from '../../assets/metrics';
import {useColors} from '../../assets/theme';

/** `variant` is a key of the type scale and `color` a colour name. */
const AppText = ({variant = 'body', color = 'text', style, ...textProps}) => {
  const colors = useColors();
  return (
    <Text
      style={[typography[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
};

export default AppText;
