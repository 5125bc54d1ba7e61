import type { Battery } from './device';
import type { LocalFiles, SignatureEncoder, Uploader } from './files';
import type { LocationService } from './location';
import type { KeyValueStore, LocalDatabase } from './storage';

/** The part of the device that the services use. It has no React Native types, so they also run in Node. */
export interface HeadlessPlatform {
  /** Origin of the API server, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  /** Returns a random UUID. */
  createId: () => string;

  /** The keychain. A read can reject while the device is locked, which does not mean that the value is absent. */
  secureStorage: KeyValueStore;
  keyValueStore: KeyValueStore;
  database: LocalDatabase;

  files: LocalFiles;
  signatureEncoder: SignatureEncoder;
  uploader: Uploader;
  location: LocationService;
  battery: Battery;
}
