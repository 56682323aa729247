import moment from 'moment';
import {useWindowDimensions} from 'react-native';

import {ALL_WEEKDAYS} from '../../../lighting/configSchema';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import FieldError from '../../components/FieldError';

// On a narrower window seven options do not fit, and the weekend gets its own row.
const SINGLE_ROW_MIN_WIDTH = 384;

const OPTIONS = ALL_WEEKDAYS.map((weekday) => ({
  value: weekday,
  label: moment.weekdaysMin(weekday % 7),
  accessibilityLabel: moment.weekdays(weekday % 7),
}));

const WeekdayCard = ({value, error, onChange}) => {
  const {width} = useWindowDimensions();
  const optionRows =
    width >= SINGLE_ROW_MIN_WIDTH
      ? [OPTIONS]
      : [OPTIONS.slice(0, 5), OPTIONS.slice(5)];

  const toggleWeekday = (toggledWeekday) =>
    onChange(
      ALL_WEEKDAYS.filter(
        (weekday) => value.includes(weekday) !== (weekday === toggledWeekday),
      ),
    );

  return (
    <Card>
      <AppText variant="label">Days</AppText>
      {optionRows.map((options, index) => (
        <ChoiceGroup
          key={index}
          label="Days"
          isMultiple
          options={options}
          value={value}
          onSelect={toggleWeekday}
        />
      ))}
      <FieldError message={error} />
    </Card>
  );
};

export default WeekdayCard;
