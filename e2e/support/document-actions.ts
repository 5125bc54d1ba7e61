import type { Page } from '@playwright/test';
import { fillFields, pressButton } from './form-actions.ts';

export async function chooseDate(page: Page, label: string, date: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.locator('input[type=date]').fill(date);
  await pressButton(page, 'Done');
}

/** Fills the open document form and adds one photo. */
export async function fillDocumentForm(page: Page, number: string, expiresOn: string): Promise<void> {
  await fillFields(page, { Number: number });
  await chooseDate(page, 'Expiry date', expiresOn);
  await pressButton(page, 'Camera');
  await page.getByRole('button', { name: 'Remove Photo 1' }).waitFor();
}
