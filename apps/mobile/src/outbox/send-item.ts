import { idParamsSchema } from '@fleet/contract/common';
import { shiftSchema, type Shift } from '@fleet/contract/shifts';
import { tripSchema, type Trip, type TripEventInput } from '@fleet/contract/trips';
import { uploadResultSchema } from '@fleet/contract/uploads';
import type { ApiClient } from '../api/api-client';
import { isDefinitiveRejection } from '../api/api-error';
import { unwrapValidated } from '../api/unwrap';
import type { OutboxItem, TripEventItem } from './outbox-item';

/** Receives the server's state before an item stops being pending, so that the displayed trip never moves back. */
interface ShiftUpdater {
  refresh: () => Promise<void>;
  applyTrip: (trip: Trip) => void;
  applyIssue: (shift: Shift) => void;
}

export function postTripEvent(api: ApiClient, tripId: string, event: TripEventInput): Promise<Trip> {
  return unwrapValidated(api.POST('/trips/{id}/events', { params: { path: { id: tripId } }, body: event }), tripSchema);
}

async function sendTripEvent(api: ApiClient, item: TripEventItem, shift: ShiftUpdater): Promise<void> {
  try {
    shift.applyTrip(await postTripEvent(api, item.trip.id, { id: item.id, ...item.fields }));
  } catch (error) {
    if (isDefinitiveRejection(error)) await shift.refresh();
    throw error;
  }
}

async function sendDocument(api: ApiClient, item: Extract<OutboxItem, { kind: 'document' }>): Promise<void> {
  const { ownerType, ownerId } = item.fields;
  const fileKeys: string[] = [];
  for (const { id, file } of item.files) {
    const { fileKey } = await api.upload('/uploads', { file, fields: { id, ownerType, ownerId } }, uploadResultSchema);
    fileKeys.push(fileKey);
  }
  await unwrapValidated(api.POST('/documents', { body: { id: item.id, ...item.fields, fileKeys } }), idParamsSchema);
}

/** Resolves only once the server has acknowledged `item`. */
export async function sendItem(api: ApiClient, item: OutboxItem, shift: ShiftUpdater): Promise<void> {
  switch (item.kind) {
    case 'trip_event':
      return sendTripEvent(api, item, shift);
    case 'issue': {
      const body = { id: item.id, ...item.fields };
      return shift.applyIssue(await unwrapValidated(api.POST('/shift/issues', { body }), shiftSchema));
    }
    case 'proof': {
      const fields = { id: item.id, tripId: item.trip.id, ...item.fields };
      await api.upload('/uploads', { file: item.file, fields }, uploadResultSchema);
      return;
    }
    case 'document':
      return sendDocument(api, item);
  }
}
