import { randomUUID } from 'node:crypto';
import type { LocalFile, PickResult } from '../src/platform/files';
import { text } from '../src/platform/native/text';
import type { Platform } from '../src/platform/platform';
import { createFakeApi, FAKE_API_URL, type FakeApi } from './fake-api';
import { FakeDateTimePicker, fakeKeyboard, fakeStreetMap } from './fake-components';
import { createDeviceState, createFakeLocation, createFakeNotifications, type DeviceState } from './fake-device';
import { FakeSocket } from './fake-socket';
import { createMemoryStore } from './memory-store';
import { createNodeDatabase } from './node-database';

export interface FakePlatform extends Platform {
  api: FakeApi;
  device: DeviceState;
  location: ReturnType<typeof createFakeLocation>;
  notifications: ReturnType<typeof createFakeNotifications>;
  setOnline: (isOnline: boolean) => void;
}

/** A socket reports `ready` as soon as it is created. */
export function createFakePlatform(deviceOverrides: Partial<DeviceState> = {}): FakePlatform {
  const api = createFakeApi();
  const device = createDeviceState(deviceOverrides);
  const connectivityListeners = new Set<(isOnline: boolean) => void>();

  async function fetch(request: Request): Promise<Response> {
    if (!device.isOnline) throw new TypeError(`network request failed: url=${request.url}`);
    return api.fetch(request);
  }

  function createFile(name: string, mimeType: string): LocalFile {
    const file = { path: randomUUID(), name, mimeType, sizeBytes: 1000 };
    device.files.set(file.path, file);
    return file;
  }

  function pick(name: string, mimeType: string): PickResult {
    return device.pickResult ?? { status: 'picked', file: createFile(name, mimeType) };
  }

  async function openUrl(url: string): Promise<boolean> {
    device.openedUrls.push(url);
    return true;
  }

  return {
    api,
    device,
    setOnline(isOnline) {
      device.isOnline = isOnline;
      connectivityListeners.forEach((listener) => listener(isOnline));
    },

    apiUrl: FAKE_API_URL,
    appVersion: '1.0.0',
    fetch,
    createWebSocket() {
      const socket = new FakeSocket();
      device.sockets.push(socket);
      void Promise.resolve().then(() => {
        if (!device.isOnline) return;
        socket.open();
        socket.receive({ type: 'ready' });
      });
      return socket;
    },
    createId: randomUUID,
    secureStorage: createMemoryStore(),
    keyValueStore: createMemoryStore(),
    database: createNodeDatabase(),
    files: {
      getUri: (path) => `file:///documents/${path}`,
      exists: (path) => device.files.has(path),
      remove: async (path) => void device.files.delete(path),
    },
    imagePicker: { pickImage: async () => pick('photo.jpg', 'image/jpeg') },
    filePicker: { pickFile: async ([mimeType = 'application/pdf']) => pick('picked-file', mimeType) },
    signatureEncoder: { encode: async () => createFile('signature.png', 'image/png') },
    uploader: {
      upload: ({ url, fields, file }) =>
        fetch(new Request(url, { method: 'POST', body: JSON.stringify({ ...fields, file }) })),
    },
    sharing: {
      shareText: async (text) => void device.sharedTexts.push(text),
      shareDownload: async ({ url, fileName }) => void device.sharedDownloads.push({ url, fileName }),
    },
    location: createFakeLocation(device),
    notifications: createFakeNotifications(device),
    connectivity: {
      isOnline: () => device.isOnline,
      subscribe(listener) {
        connectivityListeners.add(listener);
        return () => connectivityListeners.delete(listener);
      },
    },
    battery: { getLevel: async () => 0.8 },
    haptics: { play: (feedback) => void device.playedHaptics.push(feedback) },
    keepAwake: {
      activate() {
        device.isScreenKeptAwake = true;
        return () => void (device.isScreenKeptAwake = false);
      },
    },
    links: {
      openUrl,
      openDirections: ({ lat, lng }) => openUrl(`geo:${lat},${lng}`),
      openSettings: async () => void (await openUrl('app-settings:')),
    },
    streetMap: fakeStreetMap,
    text,
    keyboard: fakeKeyboard,
    DateTimePicker: FakeDateTimePicker,
  };
}
