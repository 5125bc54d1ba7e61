import type { DateTimePickerProps, KeyboardComponents } from './components';
import type { Battery, Connectivity, Haptics, KeepAwake, Links } from './device';
import type { FilePicker, ImagePicker, LocalFiles, Sharing, SignatureEncoder, Uploader } from './files';
import type { LocationService } from './location';
import type { MapProvider } from './map';
import type { Notifications } from './notifications';
import type { KeyValueStore, LocalDatabase } from './storage';
import type { ComponentType } from 'react';

/** Everything that the app needs from the device. The entry point passes one implementation to `App`. */
export interface Platform {
  /** Origin of the API server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  fetch: (request: Request) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  /** Returns a random UUID. */
  createId: () => string;

  /** The keychain. A read can reject while the device is locked, which does not mean that the value is absent. */
  secureStorage: KeyValueStore;
  keyValueStore: KeyValueStore;
  database: LocalDatabase;

  files: LocalFiles;
  imagePicker: ImagePicker;
  filePicker: FilePicker;
  signatureEncoder: SignatureEncoder;
  uploader: Uploader;
  sharing: Sharing;

  location: LocationService;
  notifications: Notifications;
  connectivity: Connectivity;
  battery: Battery;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: Links;

  /** `undefined` when the build has no street map, as on Android without a Google Maps key. */
  streetMap: MapProvider | undefined;
  keyboard: KeyboardComponents;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
