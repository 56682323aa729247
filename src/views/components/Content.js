import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../assets/metrics';
import {useBottomInset} from './useBottomInset';

/** The scrolling body of a screen. It spaces its children evenly. */
const Content = ({children}) => {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: spacing.lg + bottomInset},
      ]}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});

export default Content;
