import type { GeocodeResult } from '@fleet/contract/geocoding';
import type { Geocoder } from '@fleet/server/adapters/geocoder';

/** Montevideo addresses. `nearDriver` is 2,004 m from `pickup`, and `farDriver` is 7,994 m from it. */
export const KNOWN_ADDRESSES = {
  pickup: { label: 'Avenida 18 de Julio 1360', lat: -34.9057, lng: -56.18617 },
  dropoff: { label: 'Avenida Brasil 2890', lat: -34.91063, lng: -56.1524 },
  nearDriver: { label: 'Bulevar España 2339', lat: -34.91026, lng: -56.16491 },
  farDriver: { label: 'Avenida Italia 4939', lat: -34.88568, lng: -56.10199 },
};

function listMatches(text: string): GeocodeResult[] {
  return Object.values(KNOWN_ADDRESSES)
    .filter(({ label }) => label.toLowerCase().includes(text.toLowerCase()))
    .map((address) => ({ ...address, precision: 'address', area: 'Montevideo', isExact: address.label === text }));
}

export const fakeGeocoder: Geocoder = {
  search: ({ text }) => Promise.resolve(listMatches(text)),
  searchExact: (texts) => Promise.resolve(texts.map((text) => listMatches(text).filter(({ isExact }) => isExact))),
};
