import { screen, userEvent } from '@testing-library/react-native';
import { last } from 'es-toolkit';
import { fillField } from './user-actions';

export async function fillFields(valueByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valueByLabel)) await fillField(label, value);
}

/** For a dialog whose button has the same name as the one that opened it. */
export async function confirmDialog(name: string): Promise<void> {
  await userEvent.press(last(await screen.findAllByRole('button', { name })));
}
