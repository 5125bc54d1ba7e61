import type { TripEventType } from '@fleet/domain/trip-state';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { raiseAlert, type NewAlert } from '../alerts/alert-service.ts';
import { enqueueDriverPush } from '../push/push-service.ts';
import type { TripRow } from './trip-queries.ts';

type AlertContent = Pick<NewAlert, 'kind' | 'title' | 'body' | 'needsAttention'>;

interface AlertedEvent {
  id: string;
  type: TripEventType;
  note?: string | null;
}

function findAlertContent(trip: TripRow, { type, note }: AlertedEvent): AlertContent | undefined {
  const { ref, driverName, customerName } = trip;
  const needsDriver = 'The trip needs another driver.';
  switch (type) {
    case 'picked_up':
      return { kind: 'trip_event', title: `${driverName} picked up ${ref}`, body: customerName };
    case 'delivered':
      return { kind: 'trip_event', title: `${driverName} delivered ${ref}`, body: customerName };
    case 'failed':
      return { kind: 'trip_event', title: `${driverName} could not deliver ${ref}`, body: note, needsAttention: true };
    case 'declined':
      return { kind: 'driver_issue', title: `${driverName} declined ${ref}`, body: note || needsDriver };
    case 'offer_expired':
      return { kind: 'driver_issue', title: `${driverName} did not accept ${ref} in time`, body: needsDriver };
    case 'unassigned':
      return { kind: 'driver_issue', title: `${ref} was taken from ${driverName}`, body: `${note}. ${needsDriver}` };
    case 'issue':
      return { kind: 'driver_issue', title: `Issue reported on ${ref}`, body: note };
    default:
      return undefined;
  }
}

/** Does nothing for an event that raises no alert. `trip` is the row before the event. */
export async function raiseTripEventAlert(
  dependencies: Dependencies,
  transaction: Transaction,
  trip: TripRow,
  event: AlertedEvent,
): Promise<void> {
  const content = findAlertContent(trip, event);
  if (!content) return;
  const { orgId, id: refId, driverId, driverName } = trip;
  const reference = { orgId, refType: 'trip', refId, driverId, driverName } as const;
  await raiseAlert(dependencies, transaction, { ...reference, ...content, deduplicationKey: `trip-event:${event.id}` });
}

/** Does nothing for a trip without a driver. The text appears on lock screens, so it names no customer. */
export async function notifyTripDriver(
  dependencies: Dependencies,
  transaction: Transaction,
  { orgId, id, driverId }: Pick<TripRow, 'orgId' | 'id' | 'driverId'>,
  message: { title: string; body: string; offerExpiresAt?: string },
): Promise<void> {
  if (driverId === null) return;
  await enqueueDriverPush(dependencies, transaction, { orgId, driverId, refType: 'trip', refId: id, ...message });
}
