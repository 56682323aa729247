import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import AppText from './AppText';
import ChoiceGroup from './ChoiceGroup';
import FieldError from './FieldError';
import Hint from './Hint';

/** A single-choice ChoiceGroup with a visible label, a hint and an error. */
const ChoiceField = ({label, hint, options, value, error, onChange}) => (
  <View style={styles.field}>
    <AppText variant="label">{label}</AppText>
    <ChoiceGroup
      label={label}
      options={options}
      value={value}
      onSelect={onChange}
    />
    {hint ? <Hint>{hint}</Hint> : null}
    <FieldError message={error} />
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});

export default ChoiceField;
