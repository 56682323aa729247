import SystemDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {
  Modal,
  PlatformColor,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const SheetButton = ({label, onPress, style, labelStyle}) => (
  <Pressable
    accessibilityRole="button"
    onPress={onPress}
    style={({pressed}) => [styles.button, style, pressed && styles.pressed]}
  >
    <Text style={[styles.buttonLabel, labelStyle]}>{label}</Text>
  </Pressable>
);

/** Shows the system's picker in a sheet while mounted. `mode` is 'date' or 'time'. */
const DateTimePicker = ({mode, value, onConfirm, onCancel}) => {
  const [selectedDate, setSelectedDate] = useState(value);
  const insets = useSafeAreaInsets();
  const handleCancel = () => onCancel();

  return (
    <Modal transparent animationType="fade" onRequestClose={handleCancel}>
      <View style={styles.overlay} onAccessibilityEscape={handleCancel}>
        <Pressable
          accessible={false}
          onPress={handleCancel}
          style={styles.backdrop}
        />
        <View style={[styles.sheet, {paddingBottom: 16 + insets.bottom}]}>
          <SystemDateTimePicker
            mode={mode}
            value={selectedDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // The 24-hour clock and weeks from Monday, as in the rest of the app.
            locale="en_GB"
            onValueChange={(event, date) => setSelectedDate(date)}
            style={styles.picker}
          />
          <View style={styles.buttonRow}>
            <SheetButton label="Cancel" onPress={handleCancel} />
            <SheetButton
              label="Done"
              onPress={() => onConfirm(selectedDate)}
              style={styles.doneButton}
              labelStyle={styles.doneLabel}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
};

// System colours follow the light and dark appearance, as the picker does.
// Accent and OnAccent are colour sets in ios/Polelux/Images.xcassets.
const styles = StyleSheet.create({
  overlay: {flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)'},
  backdrop: {flex: 1},
  sheet: {
    padding: 16,
    gap: 16,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  picker: {alignSelf: 'center'},
  buttonRow: {flexDirection: 'row', gap: 12},
  button: {
    flex: 1,
    minHeight: 56,
    padding: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: PlatformColor('secondarySystemFill'),
  },
  buttonLabel: {fontSize: 17, fontWeight: '600', color: PlatformColor('label')},
  doneButton: {backgroundColor: PlatformColor('Accent')},
  doneLabel: {color: PlatformColor('OnAccent')},
  pressed: {opacity: 0.7},
});

export default DateTimePicker;
