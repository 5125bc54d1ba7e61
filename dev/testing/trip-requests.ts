import { randomUUID } from 'node:crypto';
import type { TripEventInput } from '@fleet/contract/trips';
import type { Actor } from '@fleet/server/actor';
import type { TestResponse, TestServer } from './test-server.ts';

export function sendTripEvent(
  { sendRequest }: TestServer,
  actor: Actor,
  trip: { id: string },
  type: TripEventInput['type'],
  fields: Partial<TripEventInput> = {},
): Promise<TestResponse> {
  return sendRequest(actor, 'POST', `/trips/${trip.id}/events`, { id: randomUUID(), type, ...fields });
}
