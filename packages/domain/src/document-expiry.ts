import { addDays, countDaysBetween, type LocalDate } from './calendar.ts';

export const DOCUMENT_TYPES = ['driver_license', 'insurance', 'registration', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  driver_license: "Driver's license",
  insurance: 'Insurance',
  registration: 'Registration',
  other: 'Other document',
};

export const DOCUMENT_STATES = ['valid', 'expiring', 'expired'] as const;
export type DocumentState = (typeof DOCUMENT_STATES)[number];

export const EXPIRING_DAY_COUNT = 30;

/** Days before the expiry date on which an alert is raised, in chronological order. */
const ALERT_THRESHOLDS = [EXPIRING_DAY_COUNT, 7, 1, 0];

/** A document is valid through `expiresOn`. `today` is the date in the organisation's time zone. */
export function getDocumentState(expiresOn: LocalDate, today: LocalDate): DocumentState {
  const remainingDayCount = countDaysBetween(today, expiresOn);
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= EXPIRING_DAY_COUNT ? 'expiring' : 'valid';
}

/** The latest threshold that has been reached: 7 for a document with 5 days left, 0 from its expiry date on. */
export function findReachedThreshold(expiresOn: LocalDate, today: LocalDate): number | undefined {
  const remainingDayCount = countDaysBetween(today, expiresOn);
  return ALERT_THRESHOLDS.findLast((threshold) => remainingDayCount <= threshold);
}

/** The first date after `today` on which a threshold is reached. */
export function findNextThresholdDate(expiresOn: LocalDate, today: LocalDate): LocalDate | undefined {
  return ALERT_THRESHOLDS.map((threshold) => addDays(expiresOn, -threshold)).find((date) => date > today);
}

/** Completes a sentence about a document, for example "expires in 5 days". */
export function describeExpiry(expiresOn: LocalDate, today: LocalDate): string {
  const remainingDayCount = countDaysBetween(today, expiresOn);
  if (remainingDayCount < 0) return 'has expired';
  if (remainingDayCount === 0) return 'expires today';
  return remainingDayCount === 1 ? 'expires tomorrow' : `expires in ${remainingDayCount} days`;
}
