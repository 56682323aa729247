import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';

import AndroidPicker from '../../src/native/DateTimePicker.android';
import IosPicker from '../../src/native/DateTimePicker.ios';

// The iOS component is the library's own. On Android, `dismiss` makes the open
// dialog report a dismissal, as in the library.
jest.mock('@react-native-community/datetimepicker', () => {
  const open = jest.fn();
  return {
    __esModule: true,
    default: jest.requireActual('@react-native-community/datetimepicker')
      .default,
    DateTimePickerAndroid: {
      open,
      dismiss: jest.fn(async () => open.mock.lastCall[0].onDismiss()),
    },
  };
});

const INITIAL_DATE = new Date(2027, 0, 10, 17, 0);
const PICKED_DATE = new Date(2027, 0, 10, 22, 30);

const renderPicker = (Picker) => {
  const props = {mode: 'time', onConfirm: jest.fn(), onCancel: jest.fn()};
  render(<Picker {...props} value={INITIAL_DATE} />);
  return props;
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('a 24-hour dialog opens at the value', () => {
    renderPicker(AndroidPicker);
    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      value: INITIAL_DATE,
      is24Hour: true,
    });
  });

  test('new props reach the open dialog without reopening it', () => {
    renderPicker(AndroidPicker);
    const onConfirm = jest.fn();
    screen.rerender(
      <AndroidPicker mode="time" value={new Date()} onConfirm={onConfirm} />,
    );
    getDialogOptions().onValueChange({}, PICKED_DATE);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test.each(['onDismiss', 'onError'])('%s cancels', (callbackName) => {
    const {onCancel} = renderPicker(AndroidPicker);
    getDialogOptions()[callbackName]();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog without a callback', () => {
    const {onCancel} = renderPicker(AndroidPicker);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const selectDate = (date) =>
    fireEvent(screen.UNSAFE_getByProps({displayIOS: 'spinner'}), 'change', {
      nativeEvent: {timestamp: date.getTime()},
    });
  const pressButton = (name) =>
    fireEvent.press(screen.getByRole('button', {name}));

  test('Done confirms the selected time', () => {
    const {onConfirm} = renderPicker(IosPicker);
    selectDate(PICKED_DATE);
    pressButton('Done');
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  test('Done without a change confirms the initial value', () => {
    const {onConfirm} = renderPicker(IosPicker);
    pressButton('Done');
    expect(onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
  });

  test('Cancel discards the selection', () => {
    const {onConfirm, onCancel} = renderPicker(IosPicker);
    selectDate(PICKED_DATE);
    pressButton('Cancel');
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
