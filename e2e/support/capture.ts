import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { writeContactSheet } from './contact-sheet.ts';
import { SAFE_AREA_INSETS, VIEWPORTS, type Device } from './devices.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_SCREENSHOT_ATTEMPT_COUNT = 6;
/** The app's other live regions have a role. */
const TOAST_SELECTOR = '#root [aria-live]:not([role])';

/** Repeats the screenshot until two in a row are equal, so that layout and map tiles are complete. */
async function takeStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPT_COUNT; attempt++) {
    await expect(page.locator('[data-map-busy="true"]')).toHaveCount(0);
    const current = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previous?.equals(current)) return;
    previous = current;
  }
}

async function emulateDevice(page: Page, device: Device): Promise<void> {
  // dev/preview/preview.css passes this property on to the app.
  await page.evaluate(({ top, bottom }) => {
    document.body.style.setProperty('--safe-area-insets', `${top}px 0 ${bottom}px`);
  }, SAFE_AREA_INSETS[device]);
  await page.setViewportSize(VIEWPORTS[device]);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(findings, `serious axe findings in ${name}`).toEqual([]);
}

/**
 * Saves the current state on each device in both colour schemes as `screenshots/<name>/<device>-<scheme>.png`,
 * with the contact sheet `screenshots/<name>.png`, and checks it with axe.
 * `SCREENSHOT_VARIANTS=tablet-light,phone-dark` restricts a run to those variants.
 */
export async function captureState(page: Page, name: string, devices: Device[]): Promise<void> {
  const selectedVariants = process.env.SCREENSHOT_VARIANTS?.split(',');
  const initialViewport = page.viewportSize();
  const filePaths: string[] = [];

  // A toast fails the contrast check while it fades, and Reanimated logs a warning on the web when a resize moves it.
  await expect(page.locator(TOAST_SELECTOR)).toHaveCount(0);
  for (const device of devices) {
    for (const colorScheme of COLOR_SCHEMES) {
      const variant = `${device}-${colorScheme}`;
      if (selectedVariants && !selectedVariants.includes(variant)) continue;
      await emulateDevice(page, device);
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      const filePath = path.join(OUTPUT_DIRECTORY, name, `${variant}.png`);
      await takeStableScreenshot(page, filePath);
      filePaths.push(filePath);
      // After a stable screenshot, because text that is still fading has too little contrast.
      if (filePaths.length === 1) await checkAccessibility(page, name);
    }
  }

  if (initialViewport) await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
  if (filePaths.length > 0) await writeContactSheet(filePaths, path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
