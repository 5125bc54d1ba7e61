import { createTrip, type TripOptions } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import type { TripRow } from '@fleet/server/features/trips/trip-queries';
import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import type { Backend } from './backend.ts';
import { pressButton } from './form-actions.ts';

interface DriverOnTrip {
  admin: TestUser;
  driver: TestUser;
  trip: TripRow;
}

export async function createDriverOnTrip(backend: Backend, tripOptions: TripOptions): Promise<DriverOnTrip> {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId, { isOnShift: true });
  return { admin, driver, trip: await createTrip(backend, admin, { driver, ...tripOptions }) };
}

export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  await page.evaluate((value) => window.previewControls.setAirplaneMode(value), isEnabled);
}

/** Grants the permission on a device whose driver is already on shift. */
export async function allowLocation(page: Page): Promise<void> {
  await pressButton(page, /Location access is off/);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Location access is off')).toHaveCount(0);
}

export async function takePhoto(page: Page): Promise<void> {
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'View Photo 1' })).toBeVisible();
}

/** Draws a row of loops that shrink from left to right. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature pad, empty' });
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error('the signature pad has no bounding box');

  const points = range(44).map((index) => ({
    x: box.x + box.width * (0.16 + index * 0.015 - 0.04 * Math.sin(index * 0.8)),
    y: box.y + box.height * (0.52 + (0.3 - index * 0.006) * Math.cos(index * 0.8)),
  }));
  for (const [index, { x, y }] of points.entries()) {
    await page.mouse.move(x, y);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
  await expect(page.getByRole('img', { name: 'Signature pad, signed' })).toBeVisible();
}
