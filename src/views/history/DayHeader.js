import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {StyleSheet, View} from 'react-native';

import {TOUCH_TARGET_SIZE, spacing} from '../../assets/metrics';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useNow} from '../components/useNow';

const DATE_FORMAT = 'ddd D MMM YYYY';
const CALENDAR_FORMATS = {
  sameDay: '[Today]',
  lastDay: '[Yesterday]',
  lastWeek: DATE_FORMAT,
  nextDay: DATE_FORMAT,
  nextWeek: DATE_FORMAT,
  sameElse: DATE_FORMAT,
};

const DayHeader = ({day, isExportable}) => {
  const navigation = useNavigation();
  const title = moment(day).calendar(useNow(), CALENDAR_FORMATS);
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="secondaryLabel"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {isExportable && (
        <Touchable
          aria-label={`Export ${title}`}
          onPress={() => navigation.navigate('Export', {day})}
          style={styles.button}
        >
          <Icon name="export-variant" size={20} />
          <AppText variant="secondaryLabel">Export</AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
  },
  title: {flex: 1, paddingHorizontal: spacing.xs},
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});

export default DayHeader;
