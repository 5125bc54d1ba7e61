import type { Coordinates } from '@fleet/domain/geo';
import DataLoader from 'dataloader';
import type { Database } from '../../database/database.ts';
import {
  listAddressesByNumber,
  listAddressesByPrefix,
  listClosestAddresses,
  listLocalities,
  listPlaces,
  type ClosestAddressLookup,
  type Locality,
  type LocalityLookup,
  type NumberLookup,
  type NumberPrefixLookup,
  type Place,
  type PlaceLookup,
  type StreetAddress,
} from './gazetteer-search-queries.ts';

type Loader<Lookup, Row> = DataLoader<Lookup, Row[], string>;

/** Searches that start together, such as those of an import, share one query per step. */
export interface GazetteerLoaders {
  places: Loader<PlaceLookup, Place>;
  addressesByNumber: Loader<NumberLookup, Place & StreetAddress>;
  addressesByPrefix: Loader<NumberPrefixLookup, StreetAddress>;
  closestAddress: Loader<ClosestAddressLookup, Coordinates>;
  localities: Loader<LocalityLookup, Locality>;
}

function createLoader<Lookup, Row>(
  database: Database,
  listRows: (database: Database, lookups: readonly Lookup[]) => Promise<Row[][]>,
): Loader<Lookup, Row> {
  const loader: Loader<Lookup, Row> = new DataLoader(
    (lookups) => {
      // The cache only merges the equal lookups of one batch, because another process can import addresses at any time.
      loader.clearAll();
      return listRows(database, lookups);
    },
    { cacheKeyFn: (lookup) => JSON.stringify(lookup) },
  );
  return loader;
}

export function createGazetteerLoaders(database: Database): GazetteerLoaders {
  return {
    places: createLoader(database, listPlaces),
    addressesByNumber: createLoader(database, listAddressesByNumber),
    addressesByPrefix: createLoader(database, listAddressesByPrefix),
    closestAddress: createLoader(database, listClosestAddresses),
    localities: createLoader(database, listLocalities),
  };
}
