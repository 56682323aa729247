import moment from 'moment';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/metrics';
import {needsLocation} from '../../../lighting/capabilities';
import {computeNightPreview} from '../../../lighting/nightPreview';
import {formatDate} from '../../../lighting/valueText';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import {useNow} from '../../components/useNow';
import {usePendingWrite} from '../usePendingWrite';
import {DATE_FORMAT, useSite} from '../useSite';
import EnergySummary from './EnergySummary';
import NightFigure from './NightFigure';
import PreviewOptions from './PreviewOptions';
import SavingBadge from './SavingBadge';
import {useYearlyEnergy} from './useYearlyEnergy';

// Until this hour, "tonight" is the night that began the day before.
const NIGHT_END_HOUR = 6;

/** What the edited config does from noon to noon, and its yearly energy. */
const NightPreview = ({deviceId}) => {
  const {device, config: draftConfig, errors} = usePendingWrite(deviceId);
  const tonight = moment(useNow())
    .subtract(NIGHT_END_HOUR, 'hours')
    .format(DATE_FORMAT);
  const [chosenDate, setChosenDate] = useState(null);
  const [chosenSupply, setChosenSupply] = useState('alwaysOn');
  const [isExpanded, setIsExpanded] = useState(false);

  const date = chosenDate ?? tonight;
  const site = useSite(device, date);
  const hasLocation = site.solarTable !== null;
  const supply = hasLocation ? chosenSupply : 'alwaysOn';
  const hasInvalidValue = errors.some(({code}) => code === 'invalidValue');
  const config = hasInvalidValue ? null : draftConfig;
  const preview = useMemo(
    () =>
      config && computeNightPreview({config, info: device, site, date, supply}),
    [config, device, site, date, supply],
  );
  const estimate = useYearlyEnergy({config, device, supply});

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="label">
          {date === tonight ? 'Tonight' : `Night of ${formatDate(date)}`}
        </AppText>
        <SavingBadge savingPct={estimate?.savingPct} />
      </View>
      {preview === null ? (
        <Banner
          tone="neutral"
          icon="chart-bar"
          message="Correct the marked settings to see the night."
        />
      ) : (
        <>
          <NightFigure
            preview={preview}
            hasLocation={hasLocation}
            needsLocation={needsLocation(config)}
          />
          <EnergySummary
            estimate={estimate}
            supply={supply}
            isExpanded={isExpanded}
            onToggle={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded && (
            <PreviewOptions
              device={device}
              preview={preview}
              estimate={estimate}
              date={date}
              supply={supply}
              onDateChange={setChosenDate}
              onSupplyChange={setChosenSupply}
            />
          )}
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  heading: {
    // The badge's height, so that the chart does not move when it appears.
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

export default NightPreview;
