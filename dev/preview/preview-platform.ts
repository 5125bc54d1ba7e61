import type { Platform } from '@fleet/mobile/platform/platform';
import { noop } from 'es-toolkit';
import { DateTimePicker } from './fakes/date-time-picker';
import { createFileSources } from './fakes/file-sources';
import { openFileStore } from './fakes/file-store';
import { keyboard } from './fakes/keyboard';
import { createLinks } from './fakes/links';
import { createLocation, type DestinationSource } from './fakes/location';
import { createNetwork } from './fakes/network';
import { createNotifications } from './fakes/notifications';
import { createKeyValueStore, openDatabase } from './fakes/storage';
import { createTextComponents } from './fakes/text';
import { createTransfers } from './fakes/transfers';
import { MapLine } from './map/map-line';
import { MapMarker } from './map/map-marker';
import { MapView } from './map/map-view';
import { version } from './package.json';
import type { PreviewControls, PreviewOptions } from './preview-globals';

interface PreviewDevice {
  platform: Platform;
  controls: PreviewControls;
  setDestinationSource: (findDestination: DestinationSource) => void;
}

export async function createPreviewDevice(options: PreviewOptions): Promise<PreviewDevice> {
  const apiUrl = options.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('neither previewOptions.apiUrl nor EXPO_PUBLIC_API_URL is set');

  const [database, fileStore] = await Promise.all([openDatabase(), openFileStore()]);
  const network = createNetwork();
  const location = createLocation(options);
  const links = createLinks();
  const transfers = createTransfers(network, fileStore);

  return {
    platform: {
      apiUrl,
      appVersion: version,
      fetch: network.fetch,
      createWebSocket: network.createWebSocket,
      createId: () => crypto.randomUUID(),
      secureStorage: createKeyValueStore('secure.'),
      keyValueStore: createKeyValueStore('store.'),
      database,
      files: fileStore,
      ...createFileSources(fileStore, options),
      uploader: transfers.uploader,
      sharing: transfers.sharing,
      location: location.service,
      notifications: createNotifications(network, options),
      connectivity: network.connectivity,
      battery: { getLevel: async () => 0.82 },
      haptics: { play: noop },
      keepAwake: { activate: () => noop },
      links,
      streetMap: options.hasStreetMap === false ? undefined : { View: MapView, Marker: MapMarker, Line: MapLine },
      text: createTextComponents(options.fontScale ?? 1),
      keyboard,
      DateTimePicker,
    },
    controls: {
      ...location.controls,
      setAirplaneMode: network.setAirplaneMode,
      listOpenedUrls: links.listOpenedUrls,
      listSharedTexts: transfers.listSharedTexts,
    },
    setDestinationSource: location.setDestinationSource,
  };
}
