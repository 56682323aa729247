import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import AppText from '../components/AppText';
import ChoiceGroup from '../components/ChoiceGroup';
import Hint from '../components/Hint';

/** Asks whether a value that the device already has is kept or replaced. */
const ConflictChoice = ({
  title,
  message,
  keepLabel,
  replaceLabel,
  shouldKeep,
  onChange,
}) => (
  <View style={styles.choice}>
    <AppText variant="value">{title}</AppText>
    <Hint>{message}</Hint>
    <ChoiceGroup
      label={title}
      options={[
        {value: true, label: keepLabel},
        {value: false, label: replaceLabel},
      ]}
      value={shouldKeep}
      onSelect={onChange}
    />
  </View>
);

const styles = StyleSheet.create({
  choice: {gap: spacing.sm, paddingBottom: spacing.xs},
});

export default ConflictChoice;
