import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import AppText from './AppText';
import Icon from './Icon';
import {useAnnouncement} from './useAnnouncement';

const FieldError = ({message}) => {
  useAnnouncement(message);
  return message ? (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="secondary" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs},
  message: {flex: 1},
});

export default FieldError;
