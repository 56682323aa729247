import moment from 'moment';
import {StyleSheet, View} from 'react-native';

import {MAX_BAR_FONT_SCALE} from '../../../assets/metrics';
import {formatClockTime} from '../../../lighting/nightText';
import AppText from '../../components/AppText';
import {getPositionPct} from './chartScale';

// Local hours from the first day's midnight; 30 is 06:00 on the next day.
const INNER_TICK_HOURS = [18, 24, 30];
const LABEL_WIDTH = 56;

const TimeAxis = ({preview}) => {
  const renderLabel = (time, style) => (
    <AppText
      key={time}
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.label, style]}
    >
      {formatClockTime(time)}
    </AppText>
  );

  return (
    <View style={styles.axis}>
      {renderLabel(preview.startTime)}
      {INNER_TICK_HOURS.map((hour) => {
        const time = moment(preview.startTime).hours(hour).valueOf();
        return renderLabel(time, [
          styles.innerLabel,
          {left: `${getPositionPct(preview, time)}%`},
        ]);
      })}
      {renderLabel(preview.endTime)}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
  label: {fontWeight: '400'},
  innerLabel: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});

export default TimeAxis;
