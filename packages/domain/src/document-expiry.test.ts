import { expect, it } from 'vitest';
import { describeExpiry, findNextThresholdDate, findReachedThreshold, getDocumentState } from './document-expiry.ts';

const TODAY = '2027-01-11';

it.each([
  ['2027-01-10', 'expired'],
  ['2027-01-11', 'expiring'],
  ['2027-02-10', 'expiring'],
  ['2027-02-11', 'valid'],
])('gives a document that expires on %s the state %s', (expiresOn, state) => {
  expect(getDocumentState(expiresOn, TODAY)).toBe(state);
});

it.each([
  ['2027-02-11', undefined],
  ['2027-02-10', 30],
  ['2027-01-19', 30],
  ['2027-01-16', 7],
  ['2027-01-12', 1],
  ['2027-01-11', 0],
  ['2026-06-01', 0],
])('finds that a document that expires on %s has reached threshold %s', (expiresOn, threshold) => {
  expect(findReachedThreshold(expiresOn, TODAY)).toBe(threshold);
});

it.each([
  ['2027-03-31', '2027-03-01'],
  ['2027-01-18', '2027-01-17'],
  ['2027-01-12', '2027-01-12'],
  ['2027-01-11', undefined],
])('finds that a document that expires on %s reaches its next threshold on %s', (expiresOn, date) => {
  expect(findNextThresholdDate(expiresOn, TODAY)).toBe(date);
});

it.each([
  ['2027-01-10', 'has expired'],
  ['2027-01-11', 'expires today'],
  ['2027-01-12', 'expires tomorrow'],
  ['2027-01-16', 'expires in 5 days'],
])('describes the expiry date %s as "%s"', (expiresOn, description) => {
  expect(describeExpiry(expiresOn, TODAY)).toBe(description);
});
