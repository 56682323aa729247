import moment from 'moment';
import {useState} from 'react';

import {formatClockTime} from '../../../lighting/nightText';
import {useServices} from '../../ServicesContext';
import Card from '../../components/Card';
import FigureStepper from '../../components/FigureStepper';

const STEP_MIN = 15;
// A day on which no time zone changed its clocks, so every time of day exists.
const REFERENCE_DATE = '2020-06-15';

/** A timer's time of day, 'HH:mm'. */
const TimeCard = ({value, error, onChange}) => {
  const {DateTimePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = moment(`${REFERENCE_DATE}T${error ? '00:00' : value}`);

  const handleStep = (direction) =>
    onChange(
      formatClockTime(time.clone().add(direction * STEP_MIN, 'minutes')),
    );

  return (
    <Card>
      <FigureStepper
        label="Time"
        figure={error ? '--:--' : value}
        caption="Tap the time to set it exactly"
        stepText={`${STEP_MIN} minutes`}
        error={error}
        onStep={handleStep}
        onEdit={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={time.toDate()}
          onConfirm={(pickedTime) => {
            setIsPickerOpen(false);
            onChange(formatClockTime(pickedTime));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
};

export default TimeCard;
