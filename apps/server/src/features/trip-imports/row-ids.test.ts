import { expect, it } from 'vitest';
import { UNCALCULATED_FORMULA } from './cell.ts';
import { mapRow } from './map-row.ts';
import { createParseContext } from './parse-context.ts';
import { parseRow } from './parse-row.ts';
import { addTripIds } from './row-ids.ts';

const ORGANISATION = { id: '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59', timeZone: 'America/Montevideo', currency: 'USD' };

function getTripId(fields, cells) {
  const context = createParseContext(ORGANISATION, {}, new Date('2027-01-11T13:00Z'));
  const row = parseRow(mapRow({ rowNumber: 2, cells }, fields), context);
  return addTripIds([row], ORGANISATION.id)[0].tripId;
}

it('derives the id that release 0.1.0 stored for a row with addresses', () => {
  const tripId = getTripId(
    ['pickupAddress', 'dropoffAddress', 'date', 'windowStart', 'customerName', 'notes', null],
    ['Avenida 18 de Julio 1360', 'Avenida Brasil 2890', '2027-01-13', '09:00-11:00', 'Clínica Sur', 'Ring twice', 'A1'],
  );

  expect(tripId).toBe('d8f14336-17b9-5b9c-9e22-f5262c3911b8');
});

it('derives the id that release 0.1.0 stored for a row with only a position', () => {
  expect(getTripId(['dropoffLat', 'dropoffLng'], ['-34.8', '-56.1'])).toBe('49d74384-ac07-5ece-a820-0e322ceb6d51');
});

it('derives the id of an empty cell for an unmapped formula without a result', () => {
  const fields = ['dropoffAddress', null];

  expect(getTripId(fields, ['Rúa 1', UNCALCULATED_FORMULA])).toBe(getTripId(fields, ['Rúa 1', '']));
});
