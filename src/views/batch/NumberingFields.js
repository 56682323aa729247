import {
  POLE_NUMBER_RANGE,
  POLE_STEP_RANGE,
  previewPoleNames,
} from '../../lighting/poleNumbering';
import Card from '../components/Card';
import StepperField from '../components/StepperField';
import TextField from '../components/TextField';

const NumberingFields = ({numbering, errors, onChange}) => {
  const hasStreet = numbering.streetName.trim() !== '';
  const isValid = !Object.values(errors).some(Boolean);
  const getFieldProps = (field) => ({
    value: numbering[field],
    error: errors[field],
  });
  const changeField = (field) => (value) =>
    onChange({...numbering, [field]: value});
  return (
    <Card>
      <TextField
        {...getFieldProps('streetName')}
        label="Street (optional)"
        hint={!hasStreet && 'Without a street, devices keep their names.'}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeField('streetName')}
      />
      {hasStreet && (
        <>
          <StepperField
            {...getFieldProps('firstPoleNumber')}
            label="First pole"
            range={POLE_NUMBER_RANGE}
            onChange={changeField('firstPoleNumber')}
          />
          <StepperField
            {...getFieldProps('poleStep')}
            label="Step"
            hint={isValid && `${previewPoleNames(numbering).join(', ')} …`}
            range={POLE_STEP_RANGE}
            onChange={changeField('poleStep')}
          />
        </>
      )}
    </Card>
  );
};

export default NumberingFields;
