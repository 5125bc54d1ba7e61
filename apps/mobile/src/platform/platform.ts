import type { ComponentType } from 'react';
import type { DateTimePickerProps, KeyboardComponents, TextComponents } from './components';
import type { Connectivity, Haptics, KeepAwake, Links } from './device';
import type { FilePicker, ImagePicker, Sharing } from './files';
import type { HeadlessPlatform } from './headless-platform';
import type { MapProvider } from './map';
import type { Notifications } from './notifications';

/** Everything that the app needs from the device. The entry point passes one implementation to `App`. */
export interface Platform extends HeadlessPlatform {
  appVersion: string;
  createWebSocket: (url: string) => WebSocket;

  imagePicker: ImagePicker;
  filePicker: FilePicker;
  sharing: Sharing;
  notifications: Notifications;
  connectivity: Connectivity;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: Links;

  /** `undefined` when the build has no street map, as on Android without a Google Maps key. */
  streetMap: MapProvider | undefined;
  text: TextComponents;
  keyboard: KeyboardComponents;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
