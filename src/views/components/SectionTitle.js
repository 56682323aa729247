import {StyleSheet} from 'react-native';

import {spacing} from '../../assets/metrics';
import AppText from './AppText';

const SectionTitle = ({children}) => (
  <AppText
    role="heading"
    variant="secondaryLabel"
    color="textSecondary"
    style={styles.title}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: {paddingTop: spacing.sm, paddingHorizontal: spacing.xs},
});

export default SectionTitle;
