import type { Page } from '@playwright/test';
import { pressButton } from './form-actions.ts';

export async function chooseCsvFile(page: Page, lines: string[], buttonName = 'Choose a file'): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles({
    name: 'tuesday-orders.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}
