import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/metrics';
import {describeSegments, describeSunEvents} from '../../../lighting/nightText';
import Hint from '../../components/Hint';
import NightChart from './NightChart';
import TimeAxis from './TimeAxis';

const describeMissingLocation = (needsLocation) =>
  needsLocation
    ? 'No location: sun timers and the daylight gate are left out'
    : 'No location, so no sunset or sunrise';

/** The chart with its axis and sun times. A screen reader reads it as one text. */
const NightFigure = ({preview, hasLocation, needsLocation}) => {
  const sunTexts = hasLocation
    ? describeSunEvents(preview)
    : [describeMissingLocation(needsLocation)];
  const description = [
    'Night preview',
    ...sunTexts,
    ...describeSegments(preview).map(
      ({period, output}) => `${period}: ${output}`,
    ),
  ].join('. ');

  return (
    <View accessible role="img" aria-label={description} style={styles.figure}>
      <NightChart preview={preview} hasLocation={hasLocation} />
      <TimeAxis preview={preview} />
      <View style={styles.sunRow}>
        {sunTexts.map((text) => (
          <Hint key={text} style={styles.sunText}>
            {text}
          </Hint>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: {gap: spacing.xs},
  sunRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  sunText: {flexShrink: 1},
});

export default NightFigure;
