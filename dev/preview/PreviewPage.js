import {View, useWindowDimensions} from 'react-native';

import {radius, spacing} from '../../src/assets/metrics';
import {createStyleHook} from '../../src/assets/theme';
import DevelopmentPanel from './DevelopmentPanel';

const MIN_WIDTH_FOR_PANEL = 820;

/** Shows the app in a phone frame beside the panel, or alone in a narrow window. */
const PreviewPage = ({services, children}) => {
  const styles = useStyles();
  const hasPanel = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  return (
    <View style={hasPanel ? styles.page : styles.fullScreen}>
      <View testID="phone" style={hasPanel ? styles.phone : styles.fullScreen}>
        {children}
      </View>
      {hasPanel && <DevelopmentPanel services={services} />}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  fullScreen: {flex: 1},
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    backgroundColor: colors.divider,
  },
  phone: {
    width: 406,
    maxHeight: 860,
    borderWidth: 8,
    borderColor: '#05080F',
    borderRadius: radius.sheet + 8,
    overflow: 'hidden',
    // A transform keeps fixed-position notices inside the frame.
    transform: [{scale: 1}],
  },
}));

export default PreviewPage;
