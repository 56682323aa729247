import moment from 'moment';
import {useMemo} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import {useColors} from '../../assets/theme';
import Banner from '../components/Banner';
import RowList from '../components/RowList';
import StateView from '../components/StateView';
import DayHeader from './DayHeader';
import HistoryRow from './HistoryRow';
import {useOlderEntries} from './useOlderEntries';

// A day can appear twice if the phone's clock was changed, so it is not the key.
const groupByDay = (entries) => {
  const sections = [];
  let previousDate = null;
  for (const entry of entries) {
    const date = new Date(entry.time).toDateString();
    if (date !== previousDate) {
      const day = moment(entry.time).format('YYYY-MM-DD');
      sections.push({key: entry.id, day, data: []});
      previousDate = date;
    }
    sections.at(-1).data.push(entry);
  }
  return sections;
};

const HistoryList = ({deviceId, firstPage}) => {
  const colors = useColors();
  const {entries, phase, loadOlder} = useOlderEntries(deviceId, firstPage);
  const sections = useMemo(() => groupByDay(entries), [entries]);
  const isOfOneDevice = deviceId !== undefined;

  return (
    <RowList
      sections={sections}
      renderRow={(entry) => (
        <HistoryRow entry={entry} isDeviceNamed={!isOfOneDevice} />
      )}
      renderSectionHeader={({section}) => (
        <DayHeader day={section.day} isExportable={!isOfOneDevice} />
      )}
      onEndReached={() => phase === 'idle' && loadOlder()}
      ListHeaderComponent={
        firstPage.limitNotice && (
          <View style={styles.notice}>
            <Banner {...firstPage.limitNotice} />
          </View>
        )
      }
      ListFooterComponent={
        <View style={styles.notice}>
          {phase === 'loading' && (
            <ActivityIndicator
              aria-label="Loading older entries"
              color={colors.selected}
            />
          )}
          {phase === 'failed' && (
            <Banner
              tone="error"
              title="Could not read older entries"
              actions={[{title: 'Try again', onPress: loadOlder}]}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <StateView
          icon="history"
          title="Nothing recorded yet"
          message="Write settings or update firmware, and the result is recorded here."
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  notice: {paddingTop: spacing.lg},
});

export default HistoryList;
