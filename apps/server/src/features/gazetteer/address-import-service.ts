import path from 'node:path';
import { ApplicationError } from '../../application-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { buildAddressBatch } from './address-batch.ts';
import type { AddressRow } from './address-row.ts';
import { readRowBatches } from './address-row-batches.ts';
import { readLocalityBatches } from './bundled-localities.ts';
import {
  analyzeGazetteer,
  claimSource,
  findCountryCode,
  insertLocalities,
  insertPlaces,
  listSourceNames,
  upsertAddresses,
} from './gazetteer-import-queries.ts';

export const BUNDLED_ADDRESS_FILE = path.join(import.meta.dirname, '../../../data/montevideo-addresses.csv.gz');
const ADDRESS_SOURCE = 'montevideo';
const LOCALITY_SOURCE = 'localities';
const BUNDLED_CITY = 'Montevideo';
const NUMBER_FIRST_COUNTRIES = new Set('AU CA FR GB HK IE IN JM LU MY NZ PH PR SG TH US VN ZA'.split(' '));

export interface AddressImportResult {
  importedCount: number;
  /** Rows without a street, a house number or a valid position. */
  skippedCount: number;
  /** Counts data rows from 1. */
  firstSkippedRowNumber?: number;
}

async function storeRows(transaction: Transaction, rows: AddressRow[], isNumberFirst: boolean): Promise<void> {
  const { places, addresses } = buildAddressBatch(rows, isNumberFirst);
  await insertPlaces(transaction, places);
  await upsertAddresses(transaction, addresses);
}

async function isInNumberFirstCountry(transaction: Transaction, row: AddressRow): Promise<boolean> {
  const countryCode = await findCountryCode(transaction, row);
  return NUMBER_FIRST_COUNTRIES.has(countryCode ?? '');
}

/** Runs `load` once per database, also when several processes start together. Returns whether it ran. */
async function loadSource(
  database: Database,
  name: string,
  load: (transaction: Transaction) => Promise<void>,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const isNew = await claimSource(transaction, name);
    if (isNew) await load(transaction);
    return isNew;
  });
}

function loadBundledLocalities(database: Database): Promise<boolean> {
  return loadSource(database, LOCALITY_SOURCE, async (transaction) => {
    for await (const localities of readLocalityBatches()) await insertLocalities(transaction, localities);
  });
}

function loadBundledAddresses(database: Database): Promise<boolean> {
  return loadSource(database, ADDRESS_SOURCE, async (transaction) => {
    for await (const { rows } of readRowBatches(BUNDLED_ADDRESS_FILE)) {
      const rowsWithCity = rows.map((row) => ({ ...row, city: row.city || BUNDLED_CITY }));
      await storeRows(transaction, rowsWithCity, false);
    }
  });
}

export async function isBundledGazetteerLoaded(database: Database): Promise<boolean> {
  const sourceNames = await listSourceNames(database);
  return sourceNames.includes(ADDRESS_SOURCE) && sourceNames.includes(LOCALITY_SOURCE);
}

export async function loadBundledGazetteer(database: Database): Promise<void> {
  const loadResults = await Promise.all([loadBundledAddresses(database), loadBundledLocalities(database)]);
  if (loadResults.includes(true)) await analyzeGazetteer(database);
}

/** Imports an OpenAddresses file in one transaction. Importing a file again adds nothing. */
export async function importAddressFile(
  database: Database,
  filePath: string,
  onProgress: (rowCount: number) => void,
): Promise<AddressImportResult> {
  await loadBundledLocalities(database);
  const result: AddressImportResult = { importedCount: 0, skippedCount: 0 };
  await database.transaction().execute(async (transaction) => {
    let isNumberFirst: boolean | undefined;
    for await (const { rows, skippedRowNumbers } of readRowBatches(filePath)) {
      result.skippedCount += skippedRowNumbers.length;
      result.firstSkippedRowNumber ??= skippedRowNumbers[0];
      const [firstRow] = rows;
      if (!firstRow) continue;
      isNumberFirst ??= await isInNumberFirstCountry(transaction, firstRow);
      await storeRows(transaction, rows, isNumberFirst);
      result.importedCount += rows.length;
      onProgress(result.importedCount);
    }
  });
  if (result.importedCount === 0) {
    throw new ApplicationError(
      'invalid_file',
      `no row of ${filePath} has a street, a house number and a valid position`,
    );
  }
  await analyzeGazetteer(database);
  return result;
}
