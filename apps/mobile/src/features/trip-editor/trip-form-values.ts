import { tripFieldsSchema, type TripFields } from '@fleet/contract/trips';
import { formatDecimalAmount, parseMoney } from '@fleet/domain/money';
import { MINUTE_MS } from '@fleet/domain/time';
import { createStop, findPin, findStopError, type Stop } from '../address-search/stop';

const WINDOW_STEP_MS = 5 * MINUTE_MS;
const DEFAULT_WINDOW_MINUTES = 60;

export interface TimeWindow {
  start: string;
  end: string;
}

export interface TripFormValues {
  pickup: Stop;
  dropoff: Stop;
  window: TimeWindow | null;
  deliverBy: string | null;
  customerName: string;
  customerPhone: string;
  proofRequired: string;
  fee: string;
  driverPay: string;
  notes: string;
}

export type TripFormErrors = Partial<Record<keyof TripFormValues, string>>;

const FORM_FIELD_BY_TRIP_FIELD: Record<keyof TripFields, keyof TripFormValues> = {
  pickupAddress: 'pickup',
  pickupLat: 'pickup',
  pickupLng: 'pickup',
  dropoffAddress: 'dropoff',
  dropoffLat: 'dropoff',
  dropoffLng: 'dropoff',
  windowStart: 'window',
  windowEnd: 'window',
  deliverBy: 'deliverBy',
  customerName: 'customerName',
  customerPhone: 'customerPhone',
  notes: 'notes',
  proofRequired: 'proofRequired',
  feeMinor: 'fee',
  driverPayMinor: 'driverPay',
};

/** Starts at the last full five minutes. */
export function createWindowFromNow(now: Date, durationMinutes = DEFAULT_WINDOW_MINUTES): TimeWindow {
  const startMs = now.getTime() - (now.getTime() % WINDOW_STEP_MS);
  return { start: new Date(startMs).toISOString(), end: new Date(startMs + durationMinutes * MINUTE_MS).toISOString() };
}

function toStop(address = '', lat?: number, lng?: number): Stop {
  return lat === undefined || lng === undefined ? { address, pin: null } : createStop(address, { lat, lng });
}

export function toFormValues(trip: Partial<TripFields>, currency: string): TripFormValues {
  return {
    pickup: toStop(trip.pickupAddress, trip.pickupLat, trip.pickupLng),
    dropoff: toStop(trip.dropoffAddress, trip.dropoffLat, trip.dropoffLng),
    window: trip.windowStart && trip.windowEnd ? { start: trip.windowStart, end: trip.windowEnd } : null,
    deliverBy: trip.deliverBy ?? null,
    customerName: trip.customerName ?? '',
    customerPhone: trip.customerPhone ?? '',
    proofRequired: trip.proofRequired ?? 'photo',
    fee: trip.feeMinor ? formatDecimalAmount(trip.feeMinor, currency) : '',
    driverPay: trip.driverPayMinor ? formatDecimalAmount(trip.driverPayMinor, currency) : '',
    notes: trip.notes ?? '',
  };
}

/** The input of `tripFieldsSchema`, not yet validated. An empty amount is 0. */
export function toTripInput(values: TripFormValues, currency: string): Record<keyof TripFields, unknown> {
  const pickupPin = findPin(values.pickup);
  const dropoffPin = findPin(values.dropoff);
  return {
    pickupAddress: values.pickup.address,
    pickupLat: pickupPin?.coordinates.lat,
    pickupLng: pickupPin?.coordinates.lng,
    dropoffAddress: values.dropoff.address,
    dropoffLat: dropoffPin?.coordinates.lat,
    dropoffLng: dropoffPin?.coordinates.lng,
    windowStart: values.window?.start,
    windowEnd: values.window?.end,
    deliverBy: values.deliverBy,
    customerName: values.customerName,
    customerPhone: values.customerPhone.trim() || null,
    notes: values.notes.trim() || null,
    proofRequired: values.proofRequired,
    feeMinor: parseMoney(values.fee.trim() || '0', currency),
    driverPayMinor: parseMoney(values.driverPay.trim() || '0', currency),
  };
}

/** The schema's messages, except for a value that the form could not convert. */
export function findFormErrors(values: TripFormValues, currency: string): TripFormErrors | undefined {
  const { error } = tripFieldsSchema.safeParse(toTripInput(values, currency));
  if (!error) return undefined;

  const amountMessage = `Enter an amount such as ${formatDecimalAmount(1250, currency)}`;
  const conversionMessages: TripFormErrors = {
    pickup: findStopError(values.pickup),
    dropoff: findStopError(values.dropoff),
    window: 'Choose a pickup window',
    fee: amountMessage,
    driverPay: amountMessage,
  };
  const errors: TripFormErrors = {};
  for (const { path, code, message } of error.issues) {
    const field = FORM_FIELD_BY_TRIP_FIELD[tripFieldsSchema.keyof().parse(path[0])];
    errors[field] ??= (code === 'invalid_type' && conversionMessages[field]) || message;
  }
  return errors;
}
