import type { TripFields } from '@fleet/contract/trips';
import type { Transaction } from '../../database/database.ts';
import { normalizeText } from '../gazetteer/address-words.ts';
import { buildSearchTerms } from '../gazetteer/search-terms.ts';
import { upsertSavedAddresses, type SavedAddress } from './saved-address-queries.ts';

type Stop = Omit<SavedAddress, 'addressKey' | 'useCount'>;

function listStops(trip: TripFields): Stop[] {
  const { customerName, customerPhone = null } = trip;
  return [
    { label: trip.pickupAddress, lat: trip.pickupLat, lng: trip.pickupLng, customerName: null, customerPhone: null },
    { label: trip.dropoffAddress, lat: trip.dropoffLat, lng: trip.dropoffLng, customerName, customerPhone },
  ];
}

/** One entry per distinct address, with the last pin and the last customer. */
function mergeStops(trips: TripFields[]): SavedAddress[] {
  const addressByKey = new Map<string, SavedAddress>();
  for (const stop of trips.flatMap(listStops)) {
    const addressKey = normalizeText(stop.label);
    const previous = addressByKey.get(addressKey);
    const { customerName, customerPhone } = stop.customerName === null && previous ? previous : stop;
    const useCount = (previous?.useCount ?? 0) + 1;
    if (addressKey) addressByKey.set(addressKey, { ...stop, addressKey, customerName, customerPhone, useCount });
  }
  return [...addressByKey.values()];
}

function storeAddresses(transaction: Transaction, orgId: string, addresses: SavedAddress[], now: Date): Promise<void> {
  const rows = addresses.map((address) => ({
    ...address,
    searchTerms: buildSearchTerms(`${address.label} ${address.customerName ?? ''}`),
  }));
  return upsertSavedAddresses(transaction, orgId, rows, now);
}

/** Stores the pins of new trips and counts one use per stop. */
export function saveTripAddresses(
  transaction: Transaction,
  orgId: string,
  trips: TripFields[],
  now: Date,
): Promise<void> {
  return storeAddresses(transaction, orgId, mergeStops(trips), now);
}

/** Stores the pins of edited trips without counting another use. */
export function updateTripAddresses(
  transaction: Transaction,
  orgId: string,
  trips: TripFields[],
  now: Date,
): Promise<void> {
  const addresses = mergeStops(trips).map((address) => ({ ...address, useCount: 0 }));
  return storeAddresses(transaction, orgId, addresses, now);
}
