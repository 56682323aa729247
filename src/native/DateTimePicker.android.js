import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

const MONDAY = 1;

/**
 * Shows the system's dialog while mounted. `mode` is 'date' or 'time'.
 *
 * The library's component reopens the dialog, resetting the selection, whenever
 * a callback prop changes, so this uses its imperative API.
 */
const DateTimePicker = ({mode, value, onConfirm, onCancel}) => {
  const getInitialValue = useEffectEvent(() => value);
  const reportResult = useEffectEvent((date) =>
    date ? onConfirm(date) : onCancel(),
  );

  useEffect(() => {
    let isOpen = true;
    const handleClose = (date) => {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    };
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
};

export default DateTimePicker;
