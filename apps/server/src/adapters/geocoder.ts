import type { GeocodeResult } from '@fleet/contract/geocoding';
import type { Coordinates } from '@fleet/domain/geo';

export interface GeocodeQuery {
  text: string;
  /** Results close to this point rank first. */
  near: Coordinates | undefined;
  limit: number;
}

export interface Geocoder {
  /** Loads the data that searches need. Optional to call: the first search does the same. */
  prepare?(): Promise<void>;
  /** Concurrent calls share their database queries. */
  search(query: GeocodeQuery): Promise<GeocodeResult[]>;
  /** For each of `texts`, only the results with `isExact`. Faster than a `search` per text. */
  searchExact(texts: string[], near: Coordinates | undefined): Promise<GeocodeResult[][]>;
}
