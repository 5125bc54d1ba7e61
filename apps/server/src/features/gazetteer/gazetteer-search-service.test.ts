import { startTestServer } from '@fleet/dev/testing/test-server';
import { describe, expect, it, vi } from 'vitest';
import { createGazetteerGeocoder } from '../../adapters/gazetteer-geocoder.ts';

const MONTEVIDEO = { lat: -34.9, lng: -56.18 };
const { database, config } = await startTestServer();
const geocoder = createGazetteerGeocoder(database, config.DATABASE_URL);

async function findFirstResult(text: string, near = MONTEVIDEO) {
  const [result] = await geocoder.search({ text, near, limit: 6 });
  return result;
}

describe('street addresses', () => {
  it('returns the position of an address', async () => {
    expect(await findFirstResult('Avenida 18 de Julio 1360')).toEqual({
      label: 'Avenida 18 de Julio 1360',
      lat: -34.9057,
      lng: -56.18617,
      precision: 'address',
      area: 'Montevideo',
      isExact: true,
    });
  }, 180_000);

  it.each([
    ['another case and no accents', 'BULEVAR ESPANA 2339', 'Bulevar España 2339'],
    ['the number first', '1360 Avenida 18 de Julio', 'Avenida 18 de Julio 1360'],
    ['an abbreviation', 'Av. Brasil 2890', 'Avenida Brasil 2890'],
    ['no street type', 'brasil 2890', 'Avenida Brasil 2890'],
    ['a number suffix', 'defensa 2459 bis', 'Defensa 2459 BIS'],
    ['an unusual number suffix', '3655 fdo dupard', 'Dupard 3655 FDO'],
    ['a street of two letters', 'Yi 1611, Montevideo', 'Yi 1611'],
    ['a numbered street', 'pasaje 12 3507', 'Pasaje 12 3507'],
    ['a unit, city and country', 'Brasil 2890 apto 301, Montevideo, Uruguay', 'Avenida Brasil 2890'],
  ])('matches exactly with %s', async (_, text, label) => {
    expect(await findFirstResult(text)).toMatchObject({ label, isExact: true });
  });

  it.each([
    ['a prefix of the street', 'avenida bras 2890'],
    ['a prefix of the number', 'brasil 289'],
    ['a missing letter', 'avenida brsil 2890'],
    ['an extra letter', 'avenida brassil 2890'],
    ['a wrong letter', 'avenida brazil 2890'],
    ['transposed letters', 'avenida barsil 2890'],
    ['a missing space', 'avenidabrasil 2890'],
  ])('matches approximately with %s', async (_, text) => {
    expect(await findFirstResult(text)).toMatchObject({ label: 'Avenida Brasil 2890', isExact: false });
  });

  it('estimates an unknown house number from the closest one', async () => {
    expect(await findFirstResult('Avenida Brasil 2891')).toMatchObject({
      precision: 'street',
      lat: -34.91063,
      lng: -56.1524,
    });
  });

  it('estimates an unknown house number on a street that crosses grid cells', async () => {
    expect(await findFirstResult('Burgues 3182')).toMatchObject({ precision: 'street', lat: -34.8673, lng: -56.18663 });
  });

  it('has no exact match for an address in another city', async () => {
    const results = await geocoder.search({ text: 'Colonia 1250, Rosario', near: MONTEVIDEO, limit: 6 });

    expect(results.filter((result) => result.isExact)).toEqual([]);
  });

  it('finds a business by name', async () => {
    expect(await findFirstResult('cafe paris')).toMatchObject({ label: 'Cafe Paris, Arenal Grande 1512' });
  });

  it.each(['zzzqqq 12', '12345', "' & | ! :* (", '%'])('finds nothing for %s', async (text) => {
    expect(await findFirstResult(text)).toBeUndefined();
  });
});

describe('localities', () => {
  it.each([
    ['lodz', 'Łódź'],
    ['weissenfels', 'Weißenfels'],
    ['tromso', 'Tromsø'],
    ['johannesbrug', 'Johannesburg'],
    ['antananar', 'Antananarivo'],
  ])('finds %s', async (text, label) => {
    expect(await findFirstResult(text)).toMatchObject({ label, precision: 'locality' });
  });

  it('prefers the locality near the fleet', async () => {
    expect(await findFirstResult('Springfield', { lat: 42.3, lng: -72.5 })).toMatchObject({
      area: 'Massachusetts, United States',
    });
  });

  it('finds a locality with a typo after the house number', async () => {
    expect(await findFirstResult('Vilakazi, 8115, Johannesbrug')).toMatchObject({ label: 'Johannesburg' });
  });

  it.each(['Pariss 75001', '75001 Pariss', 'Pariss, 75001, France'])(
    'finds the misspelt locality beside the postcode in "%s"',
    async (text) => {
      expect(await findFirstResult(text, { lat: 48.8, lng: 2.3 })).toMatchObject({ label: 'Paris' });
    },
  );

  it('falls back to the locality of an unknown street', async () => {
    expect(await findFirstResult('12 Woodland Dr, Stafford, VA 22556')).toMatchObject({
      label: 'Stafford',
      area: 'Virginia, United States',
    });
  });
});

describe('concurrent searches', () => {
  function searchAll(texts: string[], searchGeocoder = geocoder) {
    return Promise.all(texts.map((text) => searchGeocoder.search({ text, near: MONTEVIDEO, limit: 6 })));
  }

  async function countQueries(texts: string[]) {
    const transformResult = vi.fn(async ({ result }) => result);
    const countingDatabase = database.withPlugin({ transformQuery: ({ node }) => node, transformResult });
    await searchAll(texts, createGazetteerGeocoder(countingDatabase, config.DATABASE_URL));
    return transformResult.mock.calls.length;
  }

  it('returns the results of its own text to each search', async () => {
    const resultLists = await searchAll(['barsil 2890', 'zzzqqq 12', 'Colonia 99999', 'lodz', 'barsil 2890']);

    expect(resultLists.map(([result]) => result?.label)).toEqual([
      'Avenida Brasil 2890',
      undefined,
      'Colonia',
      'Łódź',
      'Avenida Brasil 2890',
    ]);
  });

  it('runs as many queries for 50 unknown house numbers as for one', async () => {
    const texts = Array.from({ length: 50 }, (_, index) => `Avenida Brasil ${20_000 + index}`);

    expect(await countQueries(texts)).toBe(await countQueries(texts.slice(0, 1)));
  });
});

describe('exact search', () => {
  it.each([
    'Avenida 18 de Julio 1360',
    '2339 bvar espana, Montevideo',
    'defensa 2459 bis',
    'pasaje 12 3507',
    'Avenida Brasil 2891',
    'avenida barsil 2890',
    'Montevideo',
    '?',
  ])('returns the exact results of a search for %s', async (text) => {
    const results = await geocoder.search({ text, near: MONTEVIDEO, limit: 6 });

    expect(await geocoder.searchExact([text], MONTEVIDEO)).toEqual([results.filter(({ isExact }) => isExact)]);
  });
});
