import {View, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';

import {MAX_BAR_FONT_SCALE, radius, spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import {describeColour} from '../../lighting/configText';
import {selectStatus} from '../../redux/reducers/statusReducer';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import LampDrawing from '../components/LampDrawing';
import NightSky from '../components/NightSky';

const STATE_CHIPS = {
  timer: {icon: 'clock-outline', label: 'Timer'},
  sensor: {icon: 'motion-sensor', label: 'Sensor'},
  pst: {icon: 'stairs-down', label: 'Power reduction'},
  idle: {icon: 'power', label: 'Idle'},
};

const FLAG_CHIPS = [
  {flag: 'isOverridden', icon: 'hand-back-right-outline', label: 'Manual'},
  {flag: 'isGated', icon: 'weather-sunny', label: 'Daylight gate'},
  {flag: 'isThermalLimited', icon: 'thermometer-alert', label: 'Too hot'},
  {flag: 'isInsectDimActive', icon: 'butterfly-outline', label: 'Insect mode'},
];

// On a short phone the card leaves room for the brightness slider below it.
const getCardHeight = (windowHeight) => (windowHeight < 700 ? 140 : 184);

/** What the connected controller reports: its state, output and colour. */
const LampCard = ({hasColour}) => {
  const styles = useStyles();
  const status = useSelector(selectStatus);
  const cardHeight = getCardHeight(useWindowDimensions().height);
  if (status === null) {
    return null;
  }

  const outputPct = Math.round(status.outputPct);
  const cctK = hasColour && status.cctK ? Math.round(status.cctK) : null;
  const chips = [
    STATE_CHIPS[status.state],
    ...FLAG_CHIPS.filter(({flag}) => status[flag]),
  ];
  return (
    <NightSky style={[styles.card, {minHeight: cardHeight}]}>
      <View style={styles.lamp}>
        <LampDrawing
          outputPct={outputPct}
          cctK={cctK}
          size={cardHeight - spacing.lg}
        />
      </View>
      <View
        accessible
        aria-label={`State: ${chips.map(({label}) => label).join(', ')}`}
        style={styles.chips}
      >
        {chips.map(({icon, label}) => (
          <View key={label} style={styles.chip}>
            <Icon name={icon} size={16} color="onHeader" />
            <AppText
              variant="caption"
              color="onHeader"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View accessible>
        <AppText
          variant="display"
          color="onHeader"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {outputPct}
          <AppText variant="title" color="onHeader" style={styles.unit}>
            {' %'}
          </AppText>
        </AppText>
        {cctK !== null && (
          <AppText
            variant="secondary"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {cctK} K · {describeColour(cctK)}
          </AppText>
        )}
      </View>
    </NightSky>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: {
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  lamp: {position: 'absolute', right: spacing.xs, bottom: 0},
  chips: {
    maxWidth: '62%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.nightChip,
  },
  unit: {fontWeight: '300'},
}));

export default LampCard;
