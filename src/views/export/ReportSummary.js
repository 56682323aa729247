import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Card from '../components/Card';

const RESULT_TONES = {
  verified: 'success',
  timersNotStarted: 'warning',
  failed: 'error',
  skipped: 'warning',
  unverified: 'neutral',
};

const ReportSummary = ({report: {luminaires, summary}}) => (
  <Card accessible>
    <View style={[styles.row, styles.total]}>
      <AppText variant="figure">{luminaires.length}</AppText>
      <AppText color="textSecondary">
        {luminaires.length === 1 ? 'luminaire' : 'luminaires'}
      </AppText>
    </View>
    <View style={styles.row}>
      {summary.results.map(({result, label, count}) => (
        <Badge
          key={result}
          tone={count === 0 ? 'neutral' : RESULT_TONES[result]}
          label={`${count} ${label.toLowerCase()}`}
        />
      ))}
      {summary.missingPositionCount > 0 && (
        <Badge
          icon="map-marker-off"
          label={`${summary.missingPositionCount} without position`}
        />
      )}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  total: {alignItems: 'baseline'},
});

export default ReportSummary;
