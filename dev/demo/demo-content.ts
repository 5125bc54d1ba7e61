import type { Faker } from '@faker-js/faker';
import type { TripFields } from '@fleet/contract/trips';
import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { addMilliseconds, MINUTE_MS } from '@fleet/domain/time';
import { DEMO_CUSTOMERS, DEMO_DROPOFFS } from './demo-addresses.ts';

const NOTES = ['Ring 3B. Keep the box upright.', 'Leave with the concierge.', 'Fragile. Call on arrival.'];
const RECIPIENT_NAMES = ['Ana Méndez', 'Bruno Sosa', 'Carla Píriz', 'Hugo Rivero', 'Inés Barrios', 'Joaquín Techera'];
const MIN_TRIP_DISTANCE_M = 1500;
const WINDOW_STEP_MS = 5 * MINUTE_MS;

export function pickRecipientName(random: Faker): string {
  return random.helpers.arrayElement(RECIPIENT_NAMES);
}

/** A phone number in the range that is reserved for fiction. */
export function pickPhoneNumber(random: Faker): string {
  return `+1 202 555 01${random.string.numeric(2)}`;
}

/** A GPS reading within about 20 m of `point`. */
export function pickNearbyPoint(random: Faker, { lat, lng }: Coordinates): Coordinates {
  const pickOffset = (): number => random.number.float({ min: -0.00015, max: 0.00015 });
  return { lat: lat + pickOffset(), lng: lng + pickOffset() };
}

/** A trip whose pickup window starts at about `start`. */
export function pickTripFields(
  random: Faker,
  start: Date,
  customer = random.helpers.arrayElement(DEMO_CUSTOMERS),
): TripFields {
  const dropoff = random.helpers.arrayElement(
    DEMO_DROPOFFS.filter((address) => getDistanceM(customer, address) > MIN_TRIP_DISTANCE_M),
  );
  const distanceKm = Math.round(getDistanceM(customer, dropoff) / 1000);
  const windowStart = new Date(Math.floor(start.getTime() / WINDOW_STEP_MS) * WINDOW_STEP_MS);
  const deliveryMinutes = random.helpers.arrayElement([40, 45, 60, 60, 90]);
  return {
    pickupAddress: customer.label,
    pickupLat: customer.lat,
    pickupLng: customer.lng,
    dropoffAddress: dropoff.label,
    dropoffLat: dropoff.lat,
    dropoffLng: dropoff.lng,
    windowStart: windowStart.toISOString(),
    windowEnd: addMilliseconds(windowStart, 30 * MINUTE_MS).toISOString(),
    deliverBy: addMilliseconds(windowStart, deliveryMinutes * MINUTE_MS).toISOString(),
    customerName: customer.name,
    customerPhone: pickPhoneNumber(random),
    notes: random.helpers.maybe(() => random.helpers.arrayElement(NOTES)),
    proofRequired: random.helpers.arrayElement(['photo', 'signature', 'both', 'both']),
    feeMinor: 27_000 + distanceKm * 5000,
    driverPayMinor: 16_000 + distanceKm * 3000,
  };
}
