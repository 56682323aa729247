import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import Hint from '../../components/Hint';
import DateButton from '../DateButton';
import {useToday} from '../useSite';

const DateCard = ({value, error, onChange}) => {
  const today = useToday();
  return (
    <Card>
      <AppText variant="label">Date</AppText>
      <DateButton date={error ? null : value} onChange={onChange} />
      {!error && (
        <Hint>
          {value < today
            ? 'This date has passed. The timer will not switch.'
            : 'The timer switches once, on this date.'}
        </Hint>
      )}
      <FieldError message={error} />
    </Card>
  );
};

export default DateCard;
