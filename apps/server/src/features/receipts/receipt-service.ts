import { buffer } from 'node:stream/consumers';
import type { TripEvent } from '@fleet/contract/trips';
import { formatInstant } from '@fleet/domain/calendar';
import { findRecipientName } from '@fleet/domain/proof';
import { TRIP_EVENT_LABELS } from '@fleet/domain/trip-event-labels';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { getTripDetail } from '../trips/trip-detail-service.ts';
import { findThumbnailKey } from '../uploads/file-keys.ts';
import { renderReceiptPdf } from './receipt-pdf.ts';

/** The receipt goes to the customer, so it leaves out offers, edits and issues. */
const RECEIPT_EVENT_TYPES = ['created', 'accepted', 'at_pickup', 'picked_up', 'at_dropoff', 'delivered'] as const;

/** A reassigned trip repeats steps. The last of each is the delivering driver's. */
function listReceiptEvents(events: TripEvent[]): TripEvent[] {
  return RECEIPT_EVENT_TYPES.flatMap((type) => events.findLast((event) => event.type === type) ?? []);
}

/** Resolves to `undefined` for a PDF. */
async function readThumbnail({ fileStorage }: Dependencies, fileKey: string): Promise<Buffer | undefined> {
  const thumbnailKey = findThumbnailKey(fileKey);
  if (!thumbnailKey) return undefined;
  const stream = await fileStorage.openReadStream(thumbnailKey);
  if (!stream) throw new Error(`fileKey=${thumbnailKey} is missing from the storage`);
  return buffer(stream);
}

export async function createReceipt(
  dependencies: Dependencies,
  actor: Actor,
  tripId: string,
): Promise<{ fileName: string; content: Buffer }> {
  const trip = await getTripDetail(dependencies, actor, tripId);
  if (trip.deliveredAt === null) {
    throw new ApplicationError('trip_not_delivered', `tripId=${tripId} has state=${trip.state}`);
  }
  const { name: organisationName, timeZone } = await getOrganisation(dependencies.database, actor.orgId);
  const formatTime = (instant: string): string => formatInstant(instant, timeZone, 'D MMM YYYY, HH:mm');
  const proofs = trip.proofs.filter(({ driverId }) => driverId === trip.driverId);

  const content = await renderReceiptPdf({
    organisationName,
    ref: trip.ref,
    deliveryTime: formatTime(trip.deliveredAt),
    fields: [
      { label: 'Pickup', value: trip.pickupAddress },
      { label: 'Drop-off', value: trip.dropoffAddress },
      { label: 'Customer', value: trip.customerName },
      { label: 'Received by', value: findRecipientName(proofs, trip.driverId) ?? 'No name given' },
      { label: 'Driver', value: trip.driverName ?? '' },
    ],
    timeline: listReceiptEvents(trip.events).map(({ type, at }) => ({
      label: TRIP_EVENT_LABELS[type],
      value: formatTime(at),
    })),
    proofs: await Promise.all(
      proofs.map(async ({ kind, capturedAt, fileKey }) => ({
        caption: `${kind === 'photo' ? 'Photo' : 'Signature'}, ${formatTime(capturedAt)}`,
        image: await readThumbnail(dependencies, fileKey),
      })),
    ),
    footnote: `Times are in the ${timeZone.replaceAll('_', ' ')} time zone.`,
  });
  return { fileName: `receipt-${trip.ref}.pdf`, content };
}
