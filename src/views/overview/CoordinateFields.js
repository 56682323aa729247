import {useRef} from 'react';

import {parseCoordinate} from '../../lighting/coordinateInput';
import Card from '../components/Card';
import {SIGNED_KEYBOARD_TYPE} from '../components/NumberInput';
import TextField from '../components/TextField';
import {splitCoordinateTexts} from './coordinateTexts';

const ERROR_MESSAGES = {
  lat: 'Enter a latitude from −90 to 90, such as 52.52 or 33.87 S',
  lon: 'Enter a longitude from −180 to 180, such as 13.405 or 0.12 W',
};

const CoordinateFields = ({
  texts,
  areErrorsShown,
  isDisabled,
  onChange,
  onSubmit,
}) => {
  const longitudeInputRef = useRef(null);

  const getFieldProps = (axis) => ({
    value: texts[axis],
    error:
      areErrorsShown &&
      parseCoordinate(texts[axis], axis) === null &&
      ERROR_MESSAGES[axis],
    readOnly: isDisabled,
    keyboardType: SIGNED_KEYBOARD_TYPE,
    autoComplete: 'off',
    autoCorrect: false,
    onChangeText: (text) => {
      const newTexts = {...texts, [axis]: text};
      // A pair that is being typed is split only when the field is left.
      const isPasted = Math.abs(text.length - texts[axis].length) > 1;
      onChange(isPasted ? splitCoordinateTexts(newTexts) : newTexts);
    },
    onBlur: () => onChange(splitCoordinateTexts(texts)),
  });

  return (
    <Card>
      <TextField
        {...getFieldProps('lat')}
        label="Latitude"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => longitudeInputRef.current.focus()}
      />
      <TextField
        {...getFieldProps('lon')}
        ref={longitudeInputRef}
        label="Longitude"
        hint="South and west are negative. You can paste both numbers into one field."
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
};

export default CoordinateFields;
