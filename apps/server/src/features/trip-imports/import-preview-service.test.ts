import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { getPreview } from '@fleet/dev/testing/trip-import-requests';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { stringify } from 'csv-stringify/sync';
import { describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { pickup, dropoff } = KNOWN_ADDRESSES;

const ROW = {
  Pickup: pickup.label,
  'Drop-off': dropoff.label,
  Date: '2027-01-12',
  'Window start': '09:00',
  'Window end': '11:00',
  Customer: 'Clínica Sur',
  Proof: 'Photo',
};
const DEFAULT_WINDOW = { windowStart: '2027-01-11T17:00:00.000Z', windowEnd: '2027-01-11T19:00:00.000Z' };

async function previewRow(row: object, options = {}) {
  const result = await getPreview(
    testServer,
    await createAdmin(testServer),
    stringify([row], { header: true }),
    options,
  );
  return { ...result, ...result.rows[0] };
}

describe('values', () => {
  it("reads times in the organisation's zone", async () => {
    const { trip } = await previewRow({ ...ROW, 'Deliver by': '12:30' });

    expect(trip).toMatchObject({
      windowStart: '2027-01-12T12:00:00.000Z',
      windowEnd: '2027-01-12T14:00:00.000Z',
      deliverBy: '2027-01-12T15:30:00.000Z',
    });
  });

  it('reads amounts as minor units', async () => {
    const { trip } = await previewRow({ ...ROW, Fee: '30', 'Driver pay': '19.99' });

    expect(trip).toMatchObject({ feeMinor: 3000, driverPayMinor: 1999 });
  });

  it('keeps the leading zero of a phone number', async () => {
    expect((await previewRow({ ...ROW, Phone: '099123456' })).trip.customerPhone).toBe('099123456');
  });

  it.each([
    ['customerPhone', { Phone: '5.98E+10' }],
    ['proofRequired', { Proof: 'maybe' }],
    ['feeMinor', { Fee: '-5' }],
    ['windowStart', { Date: '31/02/2027' }],
    ['windowEnd', { 'Window end': '08:00' }],
    ['notes', { Notes: 'x'.repeat(501) }],
    ['dropoffAddress', { Lat: '91', Lng: '10' }],
  ])('reports an invalid %s', async (field, cells) => {
    expect((await previewRow({ ...ROW, ...cells })).errors).toMatchObject([{ field, isMissing: false }]);
  });

  it.each([
    ['customerName', { Customer: '#N/A' }],
    ['feeMinor', { Fee: '#N/A' }],
    ['notes', { Notes: 'Ring twice', Comments: '#N/A' }],
    ['windowStart', { Date: '#N/A' }],
    ['dropoffAddress', { Lat: '#N/A', Lng: '#N/A' }],
  ])('reports a formula error as an error of %s', async (field, cells) => {
    const { errors } = await previewRow({ ...ROW, ...cells });

    expect(errors).toEqual([{ field, message: 'The formula shows the error #N/A', isMissing: false }]);
  });

  it('reports a row with more cells than columns', async () => {
    const { rows } = await getPreview(testServer, await createAdmin(testServer), 'Address,Fee\nRúa 1, 2A,30');

    expect(rows[0].errors).toContainEqual(expect.objectContaining({ field: 'row' }));
  });
});

describe('addresses', () => {
  it('geocodes an address without coordinates', async () => {
    expect((await previewRow(ROW)).trip).toMatchObject({ dropoffLat: dropoff.lat, dropoffLng: dropoff.lng });
  });

  it('prefers the coordinates of the file', async () => {
    const { trip } = await previewRow({ ...ROW, dst_lat: '-34,8', dst_lng: '-56,1' });

    expect(trip).toMatchObject({ dropoffLat: -34.8, dropoffLng: -56.1 });
  });

  it('suggests an approximate match and takes no position from it', async () => {
    const { trip, errors, suggestions } = await previewRow({ ...ROW, 'Drop-off': 'Avenida Bra' });

    expect(trip.dropoffLat).toBeUndefined();
    expect(errors).toMatchObject([{ field: 'dropoffAddress', message: `Did you mean ${dropoff.label}?` }]);
    expect(suggestions.dropoff).toMatchObject(dropoff);
  });

  it('joins the columns of one address', async () => {
    const { trip } = await previewRow({ Street: 'Rúa Nova', 'House number': '4', City: 'Vigo' });

    expect(trip.dropoffAddress).toBe('Rúa Nova, 4, Vigo');
  });
});

describe('defaults', () => {
  it('reports what a list of drop-offs lacks', async () => {
    const { errors } = await previewRow({ Address: dropoff.label });

    expect(errors.map(({ field, isMissing }) => isMissing && field)).toEqual([
      'pickupAddress',
      'windowStart',
      'customerName',
      'proofRequired',
    ]);
  });

  it('completes a list of drop-offs', async () => {
    const defaults = { pickupAddress: pickup.label, ...DEFAULT_WINDOW, customerName: 'Acme', proofRequired: 'both' };

    expect(await previewRow({ Address: dropoff.label }, { defaults })).toMatchObject({ trip: defaults, errors: [] });
  });

  it('never replaces a value of the file', async () => {
    const { trip } = await previewRow(ROW, { defaults: { ...DEFAULT_WINDOW, customerName: 'Acme' } });

    expect(trip).toMatchObject({ customerName: 'Clínica Sur', windowStart: '2027-01-12T12:00:00.000Z' });
  });

  it("moves the default window to the row's date", async () => {
    const { trip } = await previewRow({ Address: dropoff.label, Date: '2027-01-20' }, { defaults: DEFAULT_WINDOW });

    expect(trip).toMatchObject({ windowStart: '2027-01-20T17:00:00.000Z', windowEnd: '2027-01-20T19:00:00.000Z' });
  });
});

describe('questions', () => {
  it('asks about an ambiguous date', async () => {
    expect(await previewRow({ ...ROW, Date: '03/04' })).toMatchObject({
      ambiguousDate: { text: '03/04', dayFirst: '2027-04-03', monthFirst: '2027-03-04' },
      errors: [{ field: 'windowStart', isAmbiguous: true }],
    });
  });

  it('asks about an ambiguous amount', async () => {
    expect(await previewRow({ ...ROW, Fee: '1,500' })).toMatchObject({
      ambiguousAmount: '1,500',
      errors: [{ field: 'feeMinor', isAmbiguous: true }],
    });
  });

  it('applies the answers', async () => {
    const defaults = { dateOrder: 'day_first', decimalSeparator: '.' };

    expect(await previewRow({ ...ROW, Date: '03/04', Fee: '1,500' }, { defaults })).toMatchObject({
      ambiguousDate: null,
      ambiguousAmount: null,
      trip: { windowStart: '2027-04-03T12:00:00.000Z', feeMinor: 150_000 },
    });
  });
});

it('gives a chosen column the field that another column matched by name', async () => {
  const { trip } = await previewRow({ ...ROW, Kunde: 'Acme' }, { mapping: { Kunde: 'customerName' } });

  expect(trip.customerName).toBe('Acme');
});
