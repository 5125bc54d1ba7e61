import type { Page } from '@fleet/contract/common';
import type { GeocodeResult } from '@fleet/contract/geocoding';
import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { chunk, limitAsync, partition, uniqBy } from 'es-toolkit';
import timeZoneMetadata from 'moment-timezone/data/meta/latest.json' with { type: 'json' };
import type { Actor } from '../../actor.ts';
import type { Geocoder } from '../../adapters/geocoder.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { normalizeText, splitQueryWords } from '../gazetteer/address-words.ts';
import { buildAllWordsQuery } from '../gazetteer/search-terms.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { parseCoordinatePair } from './coordinates.ts';
import {
  findFleetPosition,
  listSavedAddressesByKey,
  searchSavedAddresses,
  type SavedAddress,
} from './saved-address-queries.ts';

const MAX_RESULT_COUNT = 6;
const MAX_SAVED_RESULT_COUNT = 4;
// Further away, an equal label is another address.
const MAX_PIN_CORRECTION_M = 2000;
// Leaves most of the connection pool to other requests.
const BATCH_CONCURRENCY = 4;
const BATCH_SIZE = 50;

interface Search {
  text: string;
  results: GeocodeResult[];
}

function toSavedResult(address: SavedAddress, isExact: boolean): GeocodeResult {
  const { label, lat, lng, useCount, customerName, customerPhone } = address;
  return {
    label,
    lat,
    lng,
    precision: 'address',
    area: null,
    isExact,
    usage: { useCount, customerName, customerPhone },
  };
}

/** Before the organisation has any address or driver position, the principal city of its time zone. */
async function findSearchCenter(database: Database, orgId: string): Promise<Coordinates | undefined> {
  const fleetPosition = await findFleetPosition(database, orgId);
  if (fleetPosition) return fleetPosition;
  const zoneByName: Partial<Record<string, { lat: number; long: number }>> = timeZoneMetadata.zones;
  const zone = zoneByName[(await getOrganisation(database, orgId)).timeZone];
  return zone && { lat: zone.lat, lng: zone.long };
}

async function searchText(geocoder: Geocoder, text: string, near: Coordinates | undefined): Promise<GeocodeResult[]> {
  const position = parseCoordinatePair(text);
  if (position) return [{ label: text, ...position, precision: 'address', area: null, isExact: true }];
  return text ? geocoder.search({ text, near, limit: MAX_RESULT_COUNT }) : [];
}

/** Replaces each result that the organisation has used by its saved address, and puts the one saved as `text` first. */
function applySavedAddresses(
  text: string,
  results: GeocodeResult[],
  savedByKey: Map<string, SavedAddress>,
): GeocodeResult[] {
  const savedAsText = savedByKey.get(normalizeText(text));
  const correctedResults = results.map((result) => {
    const saved = savedByKey.get(normalizeText(result.label));
    const isSameAddress = saved && getDistanceM(saved, result) <= MAX_PIN_CORRECTION_M;
    return isSameAddress ? toSavedResult(saved, result.isExact) : result;
  });
  return savedAsText ? [toSavedResult(savedAsText, true), ...correctedResults] : correctedResults;
}

async function loadSavedAddresses(
  database: Database,
  orgId: string,
  searches: Search[],
): Promise<Map<string, SavedAddress>> {
  const labels = searches.flatMap(({ text, results }) => [text, ...results.map(({ label }) => label)]);
  const savedAddresses = await listSavedAddressesByKey(database, orgId, labels.map(normalizeText));
  return new Map(savedAddresses.map((address) => [address.addressKey, address]));
}

async function geocodeText(
  { database, geocoder }: Dependencies,
  orgId: string,
  text: string,
): Promise<GeocodeResult[]> {
  const results = await searchText(geocoder, text, await findSearchCenter(database, orgId));
  return applySavedAddresses(text, results, await loadSavedAddresses(database, orgId, [{ text, results }]));
}

/** Only a text without an exact match gets the slower, tolerant search. */
async function searchBatch(geocoder: Geocoder, texts: string[], near: Coordinates | undefined): Promise<Search[]> {
  const exactResults = await geocoder.searchExact(texts, near);
  const searches = texts.map(async (text, index) => {
    const results = exactResults[index] ?? [];
    return { text, results: results.length > 0 ? results : await searchText(geocoder, text, near) };
  });
  return Promise.all(searches);
}

/** For each of the distinct `texts`, its exact results or else the closest ones. */
export async function geocodeTexts(
  { database, geocoder }: Dependencies,
  orgId: string,
  texts: string[],
  onProgress: (completedCount: number) => void,
): Promise<Map<string, GeocodeResult[]>> {
  const near = await findSearchCenter(database, orgId);
  const resultsByText = new Map<string, GeocodeResult[]>();
  const geocodeBatch = limitAsync(async (batch: string[]) => {
    const searches = await searchBatch(geocoder, batch, near);
    const savedByKey = await loadSavedAddresses(database, orgId, searches);
    for (const { text, results } of searches) resultsByText.set(text, applySavedAddresses(text, results, savedByKey));
    onProgress(resultsByText.size);
  }, BATCH_CONCURRENCY);
  await Promise.all(chunk(texts, BATCH_SIZE).map(geocodeBatch));
  return resultsByText;
}

/** Exact matches first; then the organisation's own addresses, with their corrected pins; then the rest. */
export async function searchAddresses(
  dependencies: Dependencies,
  { orgId }: Actor,
  text: string,
): Promise<Page<GeocodeResult>> {
  const words = splitQueryWords(text);
  if (text && words.length === 0) return { items: [], nextCursor: null };

  const [savedMatches, geocodedResults] = await Promise.all([
    searchSavedAddresses(dependencies.database, orgId, buildAllWordsQuery(words), MAX_SAVED_RESULT_COUNT),
    geocodeText(dependencies, orgId, text),
  ]);
  const [exactResults, otherResults] = partition(geocodedResults, ({ isExact }) => isExact);
  const results = [...exactResults, ...savedMatches.map((address) => toSavedResult(address, false)), ...otherResults];
  const items = uniqBy(results, ({ label, lat, lng }) => `${label}|${lat}|${lng}`);
  return { items: items.slice(0, MAX_RESULT_COUNT), nextCursor: null };
}
