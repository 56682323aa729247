import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_TITLE_FONT_SCALE, radius, spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import AppText from './AppText';
import {useAnnouncement} from './useAnnouncement';
import {useBackButton} from './useBackButton';

/** With `hasUnsavedText`, a stray touch beside the sheet does not close it. */
const SheetPanel = ({title, message, hasUnsavedText, onClose, children}) => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  useBackButton(onClose);
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, {paddingTop: top + spacing.xl}]}
    >
      <Pressable
        aria-hidden
        disabled={hasUnsavedText}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <View role="dialog" onAccessibilityEscape={onClose} style={styles.panel}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: spacing.lg + bottom},
          ]}
        >
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyleHook((colors) => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
}));

export default SheetPanel;
