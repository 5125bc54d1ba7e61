import { chooseResult, createStop, findPin } from './stop';

const POSITION = { lat: -34.9, lng: -56.15 };
const STREET = { label: 'Avenida Brasil', ...POSITION, precision: 'street', area: null, isExact: false } as const;

it('keeps the pin when a detail is appended', () => {
  const stop = { ...createStop('Brasil 289', POSITION), address: 'Brasil 289, floor 2' };

  expect(findPin(stop)?.coordinates).toEqual(POSITION);
});

it.each(['Brasil 2890', 'Brasil 289б', 'Brasil 28', 'Italia 289'])(
  'drops the pin of Brasil 289 for the text %s',
  (address) => {
    expect(findPin({ ...createStop('Brasil 289', POSITION), address })).toBeUndefined();
  },
);

it('keeps a pin that was placed before any text', () => {
  expect(findPin({ ...createStop('', POSITION), address: 'Gate 4' })?.coordinates).toEqual(POSITION);
});

it("drops a street's pin when a house number is appended", () => {
  expect(findPin({ ...chooseResult('bras', STREET), address: 'Avenida Brasil 2890' })).toBeUndefined();
});

it('keeps the typed text for an approximate result', () => {
  expect(chooseResult('Brasil 2891', STREET).address).toBe('Brasil 2891');
});
