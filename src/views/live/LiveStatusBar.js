import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../assets/metrics';
import {selectStatus} from '../../redux/reducers/statusReducer';
import AppText from '../components/AppText';
import Icon from '../components/Icon';

const LiveStatusBar = () => {
  const status = useSelector(selectStatus);
  if (status === null) {
    return null;
  }

  const items = [
    {
      icon: 'thermometer',
      label: 'Temperature',
      text: `${Math.round(status.tempC)} °C`,
    },
    {
      icon: 'brightness-6',
      label: 'Output',
      text: `${Math.round(status.outputPct)} %`,
    },
    {icon: 'chip', label: 'Firmware', text: `v${status.firmware}`},
  ];
  return (
    <View style={styles.row}>
      {items.map(({icon, label, text}) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${text}`}
          style={styles.item}
        >
          <Icon name={icon} size={20} color="textSecondary" />
          <AppText variant="value">{text}</AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: spacing.xs},
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});

export default LiveStatusBar;
