import { crc32 } from 'node:zlib';
import { en, Faker } from '@faker-js/faker';
import type { TripFields } from '@fleet/contract/trips';
import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { addMilliseconds, MINUTE_MS } from '@fleet/domain/time';
import { getStopCoordinates, type TripStops } from '@fleet/domain/trip-stops';
import { DEMO_CUSTOMERS, DEMO_DROPOFFS } from './demo-addresses.ts';
import { DEMO_DRIVERS, DEMO_MANAGER } from './demo-fleet.ts';

const PHONE_OWNERS = [DEMO_MANAGER, ...DEMO_DRIVERS, ...DEMO_CUSTOMERS];
const NOTES = ['Ring 3B. Keep the box upright.', 'Leave with the concierge.', 'Fragile. Call on arrival.'];
const FIRST_NAMES = ['Ana', 'Bruno', 'Carla', 'Hugo', 'Inés', 'Joaquín', 'Paula', 'Rodrigo', 'Silvia', 'Gastón'];
const LAST_NAMES = ['Méndez', 'Sosa', 'Píriz', 'Rivero', 'Barrios', 'Techera', 'Bentos', 'Delgado', 'Lemos', 'Viera'];
const FAILURE_REASONS = ['Nobody at the address', 'The recipient refused the parcel', 'Wrong address'];
const FAILURE_PROBABILITY = 0.025;
const MIN_TRIP_DISTANCE_M = 1500;
const WINDOW_STEP_MS = 5 * MINUTE_MS;
const WINDOW_DURATION_MS = 30 * MINUTE_MS;

type LabelledStops = TripStops & Pick<TripFields, 'customerName' | 'pickupAddress' | 'dropoffAddress'>;

/** A generator whose sequence depends only on `seedText`. */
export function createRandom(seedText: string): Faker {
  return new Faker({ locale: en, seed: crc32(seedText) });
}

export function pickRecipientName(random: Faker): string {
  return `${random.helpers.arrayElement(FIRST_NAMES)} ${random.helpers.arrayElement(LAST_NAMES)}`;
}

/** A distinct number for each of `PHONE_OWNERS`, in the range 555 0100 to 555 0199 that is reserved for fiction. */
export function getPhoneNumber(ownerName: string): string {
  return `+1 202 555 0${111 + 3 * PHONE_OWNERS.findIndex(({ name }) => name === ownerName)}`;
}

/** `undefined` for a trip that is delivered. */
export function pickFailureReason(random: Faker): string | undefined {
  return random.helpers.maybe(() => random.helpers.arrayElement(FAILURE_REASONS), { probability: FAILURE_PROBABILITY });
}

export function pickBatteryPercent(random: Faker): number {
  return random.number.int({ min: 40, max: 98 });
}

/** A GPS reading within about 20 m of the given point. */
export function pickNearbyPoint(random: Faker, { lat, lng }: Coordinates): Coordinates {
  const pickOffset = (): number => random.number.float({ min: -0.00015, max: 0.00015 });
  return { lat: lat + pickOffset(), lng: lng + pickOffset() };
}

export function pickTripStops(random: Faker, customer = random.helpers.arrayElement(DEMO_CUSTOMERS)): LabelledStops {
  const dropoff = random.helpers.arrayElement(
    DEMO_DROPOFFS.filter((address) => getDistanceM(customer, address) > MIN_TRIP_DISTANCE_M),
  );
  return {
    customerName: customer.name,
    pickupAddress: customer.label,
    pickupLat: customer.lat,
    pickupLng: customer.lng,
    dropoffAddress: dropoff.label,
    dropoffLat: dropoff.lat,
    dropoffLng: dropoff.lng,
  };
}

/** A trip whose pickup window starts at about `start`. */
export function pickTripFields(random: Faker, start: Date, stops = pickTripStops(random)): TripFields {
  const distanceM = getDistanceM(getStopCoordinates(stops, 'pickup'), getStopCoordinates(stops, 'dropoff'));
  const distanceKm = Math.round(distanceM / 1000);
  const windowStart = new Date(Math.floor(start.getTime() / WINDOW_STEP_MS) * WINDOW_STEP_MS);
  const deliveryMinutes = random.helpers.arrayElement([40, 45, 60, 60, 90]);
  return {
    ...stops,
    windowStart: windowStart.toISOString(),
    windowEnd: addMilliseconds(windowStart, WINDOW_DURATION_MS).toISOString(),
    deliverBy: addMilliseconds(windowStart, deliveryMinutes * MINUTE_MS).toISOString(),
    customerPhone: getPhoneNumber(stops.customerName),
    notes: random.helpers.maybe(() => random.helpers.arrayElement(NOTES)),
    proofRequired: random.helpers.arrayElement(['photo', 'signature', 'both', 'both']),
    feeMinor: 27_000 + distanceKm * 5000,
    driverPayMinor: 16_000 + distanceKm * 3000,
  };
}
