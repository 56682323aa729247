import {View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';

import {getLightColor} from '../../../assets/lightColor';
import {radius, spacing} from '../../../assets/metrics';
import {createStyleHook, useColors} from '../../../assets/theme';
import AppText from '../../components/AppText';
import {getPositionPct} from './chartScale';

const CHART_HEIGHT = 100;
const FULL_OUTPUT_HEIGHT = 88;
// A lower bar has its label above it.
const LABELLED_BAR_MIN_HEIGHT = 21;
// The bar widths that hold "100" and "100 %" on the narrowest phone.
const NUMBER_MIN_WIDTH_PCT = 8;
const UNIT_MIN_WIDTH_PCT = 16;

/** Output as bars in the light's colour, over the day and night sky. */
const NightChart = ({preview, hasLocation}) => {
  const styles = useStyles();
  const colors = useColors();
  const darkPeriods = hasLocation ? preview.darkPeriods : [preview];

  const getExtent = ({startTime, endTime}) => {
    const leftPct = getPositionPct(preview, startTime);
    return {leftPct, widthPct: getPositionPct(preview, endTime) - leftPct};
  };
  const bars = preview.segments
    .filter(({level}) => level > 0)
    .map((segment) => ({
      ...segment,
      ...getExtent(segment),
      height: (segment.level / 100) * FULL_OUTPUT_HEIGHT,
    }));

  const renderLabel = ({
    startTime,
    endTime,
    level,
    leftPct,
    widthPct,
    height,
  }) => {
    const isInside = height >= LABELLED_BAR_MIN_HEIGHT;
    const centreTime = (startTime + endTime) / 2;
    const isOverDarkness = darkPeriods.some(
      (period) => period.startTime <= centreTime && centreTime < period.endTime,
    );
    const skyTextColor = isOverDarkness ? 'onHeader' : 'text';
    return (
      <AppText
        key={startTime}
        variant="caption"
        color={isInside ? 'onAccent' : skyTextColor}
        allowFontScaling={false}
        style={[
          styles.label,
          {left: `${leftPct}%`, width: `${widthPct}%`},
          !isInside && {bottom: height + spacing.xs},
        ]}
      >
        {widthPct >= UNIT_MIN_WIDTH_PCT ? `${level} %` : level}
      </AppText>
    );
  };

  return (
    <View style={styles.chart}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {darkPeriods.map(getExtent).map(({leftPct, widthPct}) => (
          <Rect
            key={leftPct}
            x={`${leftPct}%`}
            width={`${widthPct}%`}
            height={CHART_HEIGHT}
            fill={colors.nightTop}
          />
        ))}
        <Line
          x1="0%"
          x2="100%"
          y1={CHART_HEIGHT - FULL_OUTPUT_HEIGHT}
          y2={CHART_HEIGHT - FULL_OUTPUT_HEIGHT}
          stroke={colors.pole}
          strokeDasharray="3 4"
        />
        {bars.map(({startTime, cctK, leftPct, widthPct, height}) => (
          <Rect
            key={startTime}
            x={`${leftPct}%`}
            y={CHART_HEIGHT - height}
            width={`${widthPct}%`}
            height={CHART_HEIGHT}
            fill={getLightColor(cctK)}
            stroke={colors.nightTop}
            strokeOpacity={0.3}
          />
        ))}
      </Svg>
      {bars
        .filter(({widthPct}) => widthPct >= NUMBER_MIN_WIDTH_PCT)
        .map(renderLabel)}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  chart: {
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.daylight,
  },
  label: {position: 'absolute', bottom: spacing.xs, textAlign: 'center'},
}));

export default NightChart;
