import moment from 'moment';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/metrics';
import {describeSegments} from '../../../lighting/nightText';
import {getDeviceLocation} from '../../../redux/reducers/deviceReducer';
import AppText from '../../components/AppText';
import ChoiceField from '../../components/ChoiceField';
import Hint from '../../components/Hint';
import IconButton from '../../components/IconButton';
import DateButton from '../DateButton';
import {DATE_FORMAT} from '../useSite';

/** The preview's date and supply, its output as a table, and its assumptions. */
const PreviewOptions = ({
  device,
  preview,
  estimate,
  date,
  supply,
  onDateChange,
  onSupplyChange,
}) => {
  const hasLocation = getDeviceLocation(device) !== null;
  const shiftDate = (dayCount) =>
    onDateChange(moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT));

  return (
    <View style={styles.options}>
      <View style={styles.dateRow}>
        <IconButton
          icon="chevron-left"
          label="Previous night"
          onPress={() => shiftDate(-1)}
        />
        <DateButton date={date} onChange={onDateChange} style={styles.date} />
        <IconButton
          icon="chevron-right"
          label="Next night"
          onPress={() => shiftDate(1)}
        />
      </View>
      <ChoiceField
        label="Supply"
        hint={!hasLocation && 'Dusk and the saving need the device’s location.'}
        options={[
          {value: 'alwaysOn', label: 'Always on'},
          {
            value: 'switchedAtDusk',
            label: 'Switched at dusk',
            isDisabled: !hasLocation,
          },
        ]}
        value={supply}
        onChange={onSupplyChange}
      />
      <View style={styles.table}>
        {describeSegments(preview).map(({startTime, period, output}) => (
          <View key={startTime} accessible style={styles.tableRow}>
            <Hint>{period}</Hint>
            <AppText variant="secondaryLabel">{output}</AppText>
          </View>
        ))}
      </View>
      <Hint>
        Assumes {device.powerW} W at full output, and that the sensor, the
        power-reduction input and the temperature limits are not triggered.
        {estimate?.referenceKWh
          ? ` The saving is against full output from dusk to dawn, ${Math.round(estimate.referenceKWh)} kWh a year.`
          : ''}
      </Hint>
    </View>
  );
};

const styles = StyleSheet.create({
  options: {gap: spacing.md},
  dateRow: {flexDirection: 'row', alignItems: 'center'},
  date: {flex: 1},
  table: {gap: spacing.xs},
  tableRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default PreviewOptions;
