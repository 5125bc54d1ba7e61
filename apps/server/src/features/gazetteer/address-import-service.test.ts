import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { beforeEach, expect, it } from 'vitest';
import { importAddressFile } from './address-import-service.ts';
import { createGazetteerLoaders } from './gazetteer-loaders.ts';
import { searchGazetteer } from './gazetteer-search-service.ts';

const { database, config } = await startTestServer();
const loaders = createGazetteerLoaders(database);
const CSV = 'LON,LAT,NUMBER,STREET,CITY\n19.46,51.76,12,Ulica Żółta,Łódź\n';
const EXPECTED_RESULT = { label: 'Ulica Żółta 12', lat: 51.76, lng: 19.46 };

async function importContent(content: string | Buffer, extension = 'csv') {
  const filePath = path.join(config.STORAGE_DIRECTORY, `${randomUUID()}.${extension}`);
  await writeFile(filePath, content);
  return importAddressFile(database, filePath, () => undefined);
}

function searchText(text: string) {
  return searchGazetteer(loaders, { text, near: undefined, limit: 6 });
}

beforeEach(async () => {
  await database.deleteFrom('gazetteerAddresses').execute();
  await database.deleteFrom('gazetteerPlaces').execute();
});

it.each([
  ['plain CSV', CSV],
  ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['semicolons and decimal commas', 'lon;lat;number;street\n19,46;51,76;12;Ulica Żółta\n'],
  ['a title and empty rows', `Addresses\n\n${CSV}\n,,,,\n`],
])('imports %s', async (_, content) => {
  await importContent(content);

  expect(await searchText('zolta 12')).toMatchObject([EXPECTED_RESULT]);
});

it.each(['"1,360"', '1 360', '1360.0'])('imports the house number %s as 1360', async (houseNumber) => {
  await importContent(CSV.replace(',12,', `,${houseNumber},`));

  expect(await searchText('zolta 1360')).toMatchObject([{ label: 'Ulica Żółta 1360' }]);
});

it('imports a gzipped file', async () => {
  await importContent(gzipSync(CSV), 'csv.gz');

  expect(await searchText('zolta 12')).toMatchObject([EXPECTED_RESULT]);
});

it('imports GeoJSON lines, and writes the number first where the country does', async () => {
  const feature = {
    properties: { number: '10', street: 'N Maple Rd' },
    geometry: { type: 'Point', coordinates: [-104.9, 39.7] },
  };

  await importContent(JSON.stringify(feature), 'geojsonl');

  expect(await searchText('north maple road 10')).toMatchObject([{ label: '10 N Maple Rd', isExact: true }]);
});

it('updates an address that is imported again', async () => {
  await importContent(CSV);

  await importContent(CSV.replace('51.76', '51.77'));

  expect(await searchText('zolta 12')).toMatchObject([{ lat: 51.77 }]);
});

it('keeps equal addresses of different towns apart in a file without cities', async () => {
  await importContent('LON,LAT,NUMBER,STREET\n19.4,51.7,1,Polna\n21.0,52.2,1,Polna\n');

  expect(await searchText('polna 1')).toHaveLength(2);
});

it('finds an address that is imported after a search for it', async () => {
  await searchText('zolta 12');

  await importContent(CSV);

  expect(await searchText('zolta 12')).toMatchObject([EXPECTED_RESULT]);
});

it('estimates no position from a house number without digits', async () => {
  await importContent(`${CSV}19.47,51.77,s/n,Ulica Żółta,Łódź\n`);

  expect((await searchText('zolta 14'))[0]).toMatchObject({ precision: 'street', lat: 51.76 });
});

it('counts the rows that it skips', async () => {
  const result = await importContent(`${CSV}19.46,91,13,Polna,\n19.46,51.76,,Polna,\n`);

  expect(result).toEqual({ importedCount: 1, skippedCount: 2, firstSkippedRowNumber: 2 });
});

it.each([
  ['other columns', 'x,y\n1,2\n', /LON, LAT, NUMBER and STREET/],
  ['no usable row', 'LON,LAT,NUMBER,STREET\n', /no row/],
  ['another encoding', Buffer.from('LON,LAT,NUMBER,STREET\n1,2,3,España\n', 'latin1'), /not UTF-8/],
])('rejects a file with %s', async (_, content, message) => {
  await expect(importContent(content)).rejects.toThrow(message);
});

it('rejects a truncated gzip file', async () => {
  await expect(importContent(gzipSync(CSV).subarray(0, 40), 'gz')).rejects.toThrow(/unexpected end of file/);
});

it('rejects a missing file', async () => {
  await expect(importAddressFile(database, 'missing.csv', () => undefined)).rejects.toThrow(/missing.csv: ENOENT/);
});
