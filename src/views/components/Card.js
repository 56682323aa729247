import {View} from 'react-native';

import {radius, spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';

const Card = ({style, ...viewProps}) => {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
};

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));

export default Card;
