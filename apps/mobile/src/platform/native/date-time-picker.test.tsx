import { DateTimePicker as SystemPicker } from '@expo/ui/community/datetime-picker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../../testing/render-screen';
import { DateTimePicker } from './date-time-picker';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));

function getSystemPickerProps() {
  return jest.mocked(SystemPicker).mock.lastCall[0];
}

/** Android's dialog has its own button, whereas iOS uses the app's. */
async function confirmDate(date: Date) {
  await act(() => getSystemPickerProps().onValueChange({}, date));
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

it("opens on the value's day in the device's time zone", async () => {
  await renderScreen(<DateTimePicker mode="date" title="Expires" value="2027-03-01" />);

  expect(getSystemPickerProps().value.toDateString()).toBe('Mon Mar 01 2027');
});

it.each([
  ['date', '2027-03-01', '2027-04-05'],
  ['time', '10:30', '00:07'],
])('confirms a %s as a wall-clock value', async (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  await renderScreen(<DateTimePicker mode={mode} title="Pickup" value={value} onConfirm={onConfirm} />);

  await confirmDate(new Date(2027, 3, 5, 0, 7));

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});
