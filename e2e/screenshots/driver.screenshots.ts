import { randomUUID } from 'node:crypto';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { createVehicle } from '@fleet/dev/testing/vehicle-factories';
import { dispatchTrip } from '@fleet/server/features/dispatch/dispatch-service';
import { recordTripEvent } from '@fleet/server/features/trips/trip-event-service';
import type { Page } from '@playwright/test';
import { captureState } from '../support/capture.ts';
import { DRIVER_DEVICES, type Device } from '../support/devices.ts';
import { fillDocumentForm } from '../support/document-actions.ts';
import { allowLocation, createDriverOnTrip, drawSignature, setAirplaneMode, takePhoto } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

const PHONE = { position: { lat: -34.9075, lng: -56.2005 } };
const WIDE_DEVICES: Device[] = ['tablet', 'tablet-portrait', 'phone-landscape'];
const TRIP = {
  proofRequired: 'both',
  notes: 'Ring 3B. Keep the box upright.',
  deliverBy: '2027-01-12T15:00:00Z',
} as const;

async function captureWithText(
  page: Page,
  name: string,
  text: string | RegExp,
  devices = DRIVER_DEVICES,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureState(page, `driver/${name}`, devices);
}

async function rejectUploads(page: Page): Promise<void> {
  const json = { errorCode: 'payload_too_large', message: 'request body is too large' };
  await page.route('**/uploads', (route) => route.fulfill({ status: 413, json }));
}

test('shift and offer', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const vehicle = await createVehicle(backend, admin);
  const driver = await createDriver(backend, admin.orgId, { vehicleId: vehicle.id });
  await createTrip(backend, admin, { driver, state: 'delivered' });
  const page = await openApp({ user: driver, ...PHONE });
  await captureWithText(page, 'off-shift', 'Ready when you are');

  await pressButton(page, 'Start shift');
  await captureWithText(page, 'disclosure', 'Only on shift');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'waiting', 'CR');

  await page.getByRole('tab', { name: 'Earnings' }).click();
  const trip = await createTrip(backend, admin, TRIP);
  await dispatchTrip(backend, admin, { tripId: trip.id, driverId: driver.userId });
  await captureWithText(page, 'offer', 'Accept');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'offer-offline', 'You need signal to accept or decline.');
});

test('trip and proof', async ({ backend, openApp }) => {
  const { admin, driver, trip } = await createDriverOnTrip(backend, { state: 'accepted', ...TRIP });
  const page = await openApp({ user: driver, ...PHONE });
  await captureWithText(page, 'tracking-problem', 'Location access is off');
  await allowLocation(page);
  await page.getByRole('switch', { name: 'On shift' }).click();
  await captureWithText(page, 'shift-lock', 'Finish your trip first');
  await pressButton(page, 'Open trip');
  await captureWithText(page, 'to-pickup', 'Arrived at pickup');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Arrived at pickup');
  await pressButton(page, 'Picked up');
  await captureWithText(page, 'to-dropoff-offline', 'Arrived at drop-off');

  await pressButton(page, 'Arrived at drop-off');
  await pressButton(page, 'Add proof of delivery');
  await pressButton(page, 'Delivered');
  await captureWithText(page, 'proof-validation', 'Signature required');
  await takePhoto(page);
  await page.getByLabel('Received by').fill('Ana Méndez');
  await drawSignature(page);
  await captureWithText(page, 'proof', 'Added');

  await pressButton(page, 'Delivered');
  await captureWithText(page, 'delivered-offline', 'Saved, waiting to upload');
  await pressButton(page, /Saved, waiting to upload/);
  await captureWithText(page, 'uploads-waiting', 'Waiting for signal');

  await recordTripEvent(backend, admin, trip.id, { id: randomUUID(), type: 'cancelled' });
  await setAirplaneMode(page, false);
  await expect(page.getByText('Upload now')).toHaveCount(0);
  await captureWithText(page, 'uploads-rejected', 'Not accepted');
  await pressButton(page, 'Dismiss');
  await captureWithText(page, 'uploads-empty', 'Everything is uploaded');
});

test('proof with two photos', async ({ backend, openApp }) => {
  const { driver } = await createDriverOnTrip(backend, { state: 'at_dropoff' });
  const page = await openApp({ user: driver, ...PHONE });
  await allowLocation(page);
  await pressButton(page, 'Continue trip');
  await pressButton(page, 'Add proof of delivery');
  await takePhoto(page);
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'View Photo 2' })).toBeVisible();
  await captureState(page, 'driver/proof-two-photos', DRIVER_DEVICES);
});

test('long text and problems', async ({ backend, openApp }) => {
  const { admin, driver, trip } = await createDriverOnTrip(backend, {
    state: 'picked_up',
    dropoffAddress: 'Bulevar General José Gervasio Artigas 1825, Torre Norte, piso 14, apartamento 1402',
    customerName: 'Cooperativa Nacional de Productores de Leche y Derivados SA',
    notes: 'Use the service entrance on the side street, and ask the guard for the freight lift. '.repeat(3),
    windowStart: '2027-01-12T12:00:00Z',
    deliverBy: '2027-01-12T13:10:00Z',
  });
  const page = await openApp({ user: driver, ...PHONE });
  await allowLocation(page);
  await pressButton(page, 'Continue trip');
  await captureWithText(page, 'trip-long-text', 'Arrived at drop-off');

  await pressButton(page, 'Problem');
  await captureWithText(page, 'problem-menu', "What's wrong?");
  await pressButton(page, /Can't complete the trip/);
  await pressButton(page, 'End trip as failed');
  await captureWithText(page, 'fail-validation', 'Give a reason');

  await recordTripEvent(backend, admin, trip.id, { id: randomUUID(), type: 'cancelled' });
  await expect(page.getByText('Give a reason')).toHaveCount(0);
  await captureWithText(page, 'trip-cancelled', /was cancelled/);
  await pressButton(page, 'Got it');
  await pressButton(page, 'Report a problem');
  await page.getByRole('checkbox', { name: 'Flat tyre' }).click();
  await captureWithText(page, 'report-problem', 'Send to dispatch');
  await pressButton(page, 'Send to dispatch');
  await captureWithText(page, 'issue-open', 'Trips are paused');
});

test('expired offer', async ({ backend, openApp }) => {
  const { driver } = await createDriverOnTrip(backend, { state: 'assigned', ...TRIP });
  await backend.database.updateTable('tripOffers').set({ expiresAt: backend.clock.now() }).execute();
  const page = await openApp({ user: driver, ...PHONE });
  await allowLocation(page);
  await captureWithText(page, 'offer-expired', 'Time ran out');
});

test('rejected photo', async ({ backend, openApp }) => {
  const { driver } = await createDriverOnTrip(backend, { state: 'at_dropoff' });
  const page = await openApp({ user: driver, ...PHONE });
  await rejectUploads(page);
  await allowLocation(page);
  await pressButton(page, 'Continue trip');
  await pressButton(page, 'Add proof of delivery');
  await takePhoto(page);
  await pressButton(page, 'Delivered');
  await captureWithText(page, 'home-rejected', '2 updates not accepted');
  await pressButton(page, /2 updates not accepted/);
  await captureWithText(page, 'uploads-rejected-file', 'Retry');
});

test('rejected document', async ({ backend, openApp }) => {
  const driver = await createDriver(backend, (await createAdmin(backend)).orgId);
  const page = await openApp({ user: driver, path: '/driver/documents' });
  await rejectUploads(page);
  await pressButton(page, 'Add a document');
  await fillDocumentForm(page, 'LC-7730412', '2032-01-17');
  await pressButton(page, 'Send for approval');
  await captureWithText(page, 'document-rejected', 'Not accepted');
});

test('tablet and landscape', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const vehicle = await createVehicle(backend, admin);
  const driver = await createDriver(backend, admin.orgId, { vehicleId: vehicle.id, email: 'camila@northhaul.example' });
  await createTrip(backend, admin, { driver, state: 'delivered' });
  const page = await openApp({ user: driver, ...PHONE });
  await captureWithText(page, 'wide-off-shift', 'Ready when you are', WIDE_DEVICES);
  await pressButton(page, 'Start shift');
  await pressButton(page, 'Continue');
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await captureWithText(page, 'wide-earnings', /T-\d+/, WIDE_DEVICES);
  await page.getByRole('tab', { name: 'Documents' }).click();
  await captureWithText(page, 'wide-documents', 'No documents yet', WIDE_DEVICES);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureWithText(page, 'wide-settings', 'Sign out', WIDE_DEVICES);

  const trip = await createTrip(backend, admin, TRIP);
  await dispatchTrip(backend, admin, { tripId: trip.id, driverId: driver.userId });
  await captureWithText(page, 'wide-offer', 'Accept', WIDE_DEVICES);
  await pressButton(page, 'Accept');
  await captureWithText(page, 'wide-trip', 'Arrived at pickup', WIDE_DEVICES);

  await pressButton(page, 'Arrived at pickup');
  await pressButton(page, 'Picked up');
  await pressButton(page, 'Arrived at drop-off');
  await pressButton(page, 'Add proof of delivery');
  await takePhoto(page);
  await captureWithText(page, 'wide-proof', 'Added', WIDE_DEVICES);
});

test('permissions denied', async ({ backend, openApp }) => {
  const { driver } = await createDriverOnTrip(backend, { state: 'at_dropoff' });
  const page = await openApp({ user: driver, ...PHONE, locationPermission: 'blocked', cameraPermission: 'denied' });
  await pressButton(page, /Location access is off/);
  await pressButton(page, 'Continue');
  await captureWithText(page, 'location-denied', 'Open settings');

  await pressButton(page, 'Close');
  await pressButton(page, 'Continue trip');
  await pressButton(page, 'Add proof of delivery');
  await pressButton(page, 'Take photo');
  await captureWithText(page, 'camera-denied', 'Camera access is off');
});

test('loading and error', async ({ backend, openApp }) => {
  const driver = await createDriver(backend, (await createAdmin(backend)).orgId);
  const page = await openApp({ user: driver, ...PHONE, beforeLoad: (page) => page.route('**/shift', () => undefined) });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'driver/loading', DRIVER_DEVICES);

  await page.route('**/shift', (route) => route.abort());
  await captureWithText(page, 'error', "Couldn't load your shift");
});
