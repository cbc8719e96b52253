import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setPlatform } from '../testing/phone';
import { DeviceDatePicker } from './DeviceDatePicker';

const LATE_EVENING = new Date(2027, 0, 8, 23, 30);

function renderPicker(platform) {
  setPlatform(platform);
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DeviceDatePicker
      title="Payment date"
      confirmLabel="Done"
      cancelLabel="Cancel"
      language="en"
      value="2027-01-05"
      maximumDate="2027-01-10"
      {...handlers}
    />,
  );
  return handlers;
}

const getAndroidOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];

it('confirms the selected local date on iOS', () => {
  const { onConfirm } = renderPicker('ios');

  act(() => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, LATE_EVENING));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-08');
});

it('opens the Android dialog with the value and the limit as local dates', () => {
  renderPicker('android');

  expect(getAndroidOptions()).toMatchObject({ value: new Date(2027, 0, 5), maximumDate: new Date(2027, 0, 10) });
});

it('confirms the selected local date on Android', () => {
  const { onConfirm } = renderPicker('android');

  getAndroidOptions().onValueChange({}, LATE_EVENING);

  expect(onConfirm).toHaveBeenCalledWith('2027-01-08');
});

it('cancels when the Android dialog is dismissed', () => {
  const { onCancel } = renderPicker('android');

  getAndroidOptions().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});
