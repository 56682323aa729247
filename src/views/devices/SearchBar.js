import {TextInput, View} from 'react-native';

import {TOUCH_TARGET_SIZE, radius, spacing} from '../../assets/metrics';
import {createStyleHook, useColors} from '../../assets/theme';
import {MAX_DEVICE_NAME_LENGTH} from '../../redux/reducers/deviceReducer';

const SearchBar = ({query, onChange}) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <TextInput
        role="searchbox"
        aria-label="Search by name or serial"
        placeholder="Name or serial"
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_DEVICE_NAME_LENGTH}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  bar: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    fontSize: 17,
    color: colors.text,
    backgroundColor: colors.surfaceVariant,
  },
}));

export default SearchBar;
