import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Hint from '../components/Hint';
import Icon from '../components/Icon';
import SectionTitle from '../components/SectionTitle';

const FEATURES = [
  {icon: 'bookmark-multiple-outline', label: 'Profiles for whole streets'},
  {icon: 'camera-marker-outline', label: 'Photos, locations and reports'},
  {icon: 'chip', label: 'Firmware updates'},
];

const StaffFeatures = () => (
  <>
    <SectionTitle>With a staff account</SectionTitle>
    <Card>
      {FEATURES.map(({icon, label}) => (
        <View key={label} style={styles.row}>
          <Icon name={icon} color="textSecondary" />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
      <Hint>
        Your operator creates accounts and resets passwords. Once signed in, you
        can work without signal.
      </Hint>
    </Card>
  </>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});

export default StaffFeatures;
