import moment from 'moment';
import {useState} from 'react';

import {formatDate} from '../../lighting/valueText';
import {useServices} from '../ServicesContext';
import Button from '../components/Button';
import {DATE_FORMAT, useToday} from './useSite';

/** Shows `date` ('YYYY-MM-DD' or null) and opens the phone's date picker. */
const DateButton = ({date, onChange, style}) => {
  const {DateTimePicker} = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Button
        title={date === null ? 'Set date' : formatDate(date)}
        icon="calendar-outline"
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
        style={style}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={moment(`${date ?? today}T12:00`).toDate()}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            onChange(moment(pickedDate).format(DATE_FORMAT));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default DateButton;
