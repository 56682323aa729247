import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {BUTTON_HEIGHT, spacing} from '../../assets/metrics';
import {formatChangeCount} from '../../lighting/valueText';
import AppText from '../components/AppText';
import Footer from '../components/Footer';
import Hint from '../components/Hint';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import WriteButton from './WriteButton';
import WriteFailure from './WriteFailure';
import {usePendingWrite} from './usePendingWrite';

const ConfigFooter = ({deviceId}) => {
  const navigation = useNavigation();
  const {changes} = usePendingWrite(deviceId);
  const countText = formatChangeCount(changes.length);
  return (
    <Footer>
      <WriteFailure deviceId={deviceId} />
      <View style={styles.row}>
        <Touchable
          aria-label={`${countText}, review`}
          onPress={() => navigation.navigate('ConfigReview', {deviceId})}
          style={styles.review}
        >
          <AppText variant="value">{countText}</AppText>
          <View style={styles.link}>
            <Hint>Review</Hint>
            <Icon name="chevron-right" size={18} color="textSecondary" />
          </View>
        </Touchable>
        <WriteButton deviceId={deviceId} style={styles.write} />
      </View>
    </Footer>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  review: {flexGrow: 1, minHeight: BUTTON_HEIGHT, justifyContent: 'center'},
  link: {flexDirection: 'row', alignItems: 'center'},
  write: {flexGrow: 2, flexShrink: 1},
});

export default ConfigFooter;
