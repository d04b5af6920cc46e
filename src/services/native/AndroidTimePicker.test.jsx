import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidTimePicker} from './AndroidTimePicker';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();

/** Renders the picker and returns the options that it passed to the system dialog. */
function renderDialog(props) {
  render(<AndroidTimePicker value="22:00" {...props} />);
  return openDialog.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('the dialog opens at the given time', () => {
  const {value, timeZoneName} = renderDialog({value: '02:30'});

  expect(value.toLocaleTimeString('en-GB', {timeZone: timeZoneName})).toBe('02:30:00');
});

test('a confirmed time is reported as HH:mm', () => {
  const onConfirm = jest.fn();

  renderDialog({onConfirm}).onValueChange({}, new Date('2026-07-04T06:05:00Z'));

  expect(onConfirm).toHaveBeenCalledWith('06:05');
});

test.each(['onDismiss', 'onError'])("the dialog's %s calls onCancel", callbackName => {
  const onCancel = jest.fn();

  renderDialog({onCancel})[callbackName]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a render with new callbacks does not reopen the dialog', () => {
  renderDialog({onConfirm: jest.fn()});

  screen.rerender(<AndroidTimePicker value="22:00" onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  renderDialog();

  screen.unmount();

  expect(dismissDialog).toHaveBeenCalledWith('time');
});
