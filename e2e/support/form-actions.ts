import type { Page } from '@playwright/test';

/** Fills the visible text fields by label. A screen lower in the stack keeps its fields mounted. */
export async function fillFields(page: Page, valueByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Searches a select field's sheet and chooses the first match. */
export async function chooseOption(page: Page, label: string, searchText: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByRole('searchbox').fill(searchText);
  await sheet.getByText(searchText, { exact: true }).first().click();
}
