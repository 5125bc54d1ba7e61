import { randomUUID } from 'node:crypto';
import type { Trip } from '@fleet/contract/trips';
import type { TestPhone } from './test-phone.ts';

interface DeliveryAction {
  /** The latitude of the fix that precedes the action. */
  lat: number;
  run: (phone: TestPhone) => void | Promise<void>;
}

function getActiveTrip(phone: TestPhone): Trip {
  const trip = phone.getApp().driver.shift.findActiveTrip();
  if (!trip) throw new Error(`driverId=${phone.driverId} has no active trip`);
  return trip;
}

function recordStep(phone: TestPhone, step: 'at_pickup' | 'picked_up' | 'at_dropoff'): void {
  phone.getApp().driver.tripActions.recordStep(getActiveTrip(phone), step);
}

function addDocument(phone: TestPhone, number: string): void {
  phone.getApp().driver.outbox.enqueue([
    {
      kind: 'document',
      id: randomUUID(),
      fields: { ownerType: 'driver', ownerId: phone.driverId, type: 'other', number, expiresOn: '2099-01-01' },
      files: [{ id: randomUUID(), file: phone.createFile() }],
    },
  ]);
}

function captureProofs(phone: TestPhone): void {
  const { tripActions } = phone.getApp().driver;
  tripActions.addPhoto(getActiveTrip(phone), phone.createFile(), 'camera');
  tripActions.setSignature(getActiveTrip(phone), { pathData: 'M0 0L9 9', width: 9, height: 9 });
}

function deliverTrip(phone: TestPhone): Promise<void> {
  return phone.getApp().driver.tripActions.endTrip(getActiveTrip(phone), 'delivered');
}

/** What a driver does between accepting a trip and delivering it, with one document added on the way. */
export const DELIVERY_ACTIONS: DeliveryAction[] = [
  { lat: -34.901, run: (phone) => recordStep(phone, 'at_pickup') },
  { lat: -34.902, run: (phone) => recordStep(phone, 'picked_up') },
  { lat: -34.903, run: (phone) => addDocument(phone, 'D-1') },
  { lat: -34.904, run: (phone) => recordStep(phone, 'at_dropoff') },
  { lat: -34.905, run: captureProofs },
  { lat: -34.906, run: deliverTrip },
];
