import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the button, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date field with this label and confirms `date` in the fake picker. */
export async function chooseDate(label: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  await fillField('Picker value', date);
  await pressButton('Confirm picker');
}
