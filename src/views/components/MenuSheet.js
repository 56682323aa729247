import {StyleSheet, View} from 'react-native';

import {BUTTON_HEIGHT, spacing} from '../../assets/metrics';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Sheet from './Sheet';
import Touchable from './Touchable';

/**
 * `items` is a list of `{icon, label, isDestructive, isDisabled, onPress}`.
 * An item's `onPress` closes the menu or replaces it with the next sheet.
 */
const MenuSheet = ({title, message, items, onClose}) => (
  <Sheet title={title} message={message} onClose={onClose}>
    <View>
      {items.map(({icon, label, isDestructive, isDisabled, onPress}, index) => (
        <Touchable
          key={index}
          aria-label={label}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={styles.item}
        >
          <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />
          <AppText
            variant="label"
            color={isDestructive ? 'error' : 'text'}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
    <Button title="Cancel" variant="secondary" onPress={onClose} />
  </Sheet>
);

const styles = StyleSheet.create({
  item: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  label: {flex: 1},
});

export default MenuSheet;
