import type { Shift } from '@fleet/contract/shifts';
import type { Trip } from '@fleet/contract/trips';
import { listPendingItems } from '../outbox/outbox';
import type { OutboxEntry } from '../outbox/outbox-queries';
import { applyEvent } from './trip-machine';

/** The server's open trip, advanced by the events that are still in the outbox. The resulting state can be final. */
export function findLocalTrip(shift: Shift | null, entries: OutboxEntry[]): Trip | undefined {
  const trip = shift?.openTrip;
  if (!trip) return undefined;

  const pendingEventTypes = listPendingItems(entries).flatMap((item) =>
    item.kind === 'trip_event' && item.trip.id === trip.id ? [item.fields.type] : [],
  );
  return { ...trip, state: pendingEventTypes.reduce(applyEvent, trip.state) };
}
