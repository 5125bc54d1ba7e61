import { countDaysBetween, type LocalDate } from './calendar.ts';

export const DOCUMENT_STATES = ['valid', 'expiring', 'expired'] as const;
export type DocumentState = (typeof DOCUMENT_STATES)[number];

export const EXPIRING_DAY_COUNT = 30;

/** A document is valid through `expiresOn`. `today` is the date in the organisation's time zone. */
export function getDocumentState(expiresOn: LocalDate, today: LocalDate): DocumentState {
  const remainingDayCount = countDaysBetween(today, expiresOn);
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= EXPIRING_DAY_COUNT ? 'expiring' : 'valid';
}
