import moment from 'moment';
import {useState} from 'react';

import ConfirmSheet from '../src/views/components/ConfirmSheet';
import TextField from '../src/views/components/TextField';

const FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

/** Stands in for the phone's date and time pickers: the value is typed. */
const FakeDateTimePicker = ({mode, value, onConfirm, onCancel}) => {
  const [text, setText] = useState(moment(value).format(FORMATS[mode]));
  const getPart = (partMode) =>
    partMode === mode ? text : moment(value).format(FORMATS[partMode]);
  const pickedMoment = moment(
    `${getPart('date')} ${getPart('time')}`,
    `${FORMATS.date} ${FORMATS.time}`,
    true,
  );
  return (
    <ConfirmSheet
      title={`Choose a ${mode}`}
      message="A phone shows its own picker here."
      confirmTitle="OK"
      onConfirm={() =>
        pickedMoment.isValid() && onConfirm(pickedMoment.toDate())
      }
      onCancel={onCancel}
    >
      <TextField
        label={FORMATS[mode]}
        value={text}
        error={!pickedMoment.isValid() && `Use the format ${FORMATS[mode]}`}
        onChangeText={setText}
      />
    </ConfirmSheet>
  );
};

export default FakeDateTimePicker;
