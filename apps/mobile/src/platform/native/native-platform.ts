import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Storage } from 'expo-sqlite/kv-store';
import type { Platform } from '../platform';
import { resolveApiUrl } from './api-url';
import { DateTimePicker } from './date-time-picker';
import { battery, createConnectivity, haptics, keepAwake, links } from './device';
import { filePicker, files } from './files';
import { imagePicker } from './image-picker';
import { keyboard } from './keyboard';
import { location } from './location';
import { createNotifications } from './notifications';
import { signatureEncoder } from './signature-encoder';
import { openDatabase, secureStorage } from './storage';
import { findStreetMap } from './street-map';
import { text } from './text';
import { sharing, uploader } from './transfers';

export function createNativePlatform(): Platform {
  return {
    apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL),
    appVersion: Constants.expoConfig?.version ?? '',
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    secureStorage,
    keyValueStore: {
      getItem: (key) => Storage.getItem(key),
      setItem: (key, value) => Storage.setItem(key, value),
      removeItem: (key) => Storage.removeItem(key),
    },
    database: openDatabase(),
    files,
    imagePicker,
    filePicker,
    signatureEncoder,
    uploader,
    sharing,
    location,
    notifications: createNotifications(),
    connectivity: createConnectivity(),
    battery,
    haptics,
    keepAwake,
    links,
    streetMap: findStreetMap(),
    text,
    keyboard,
    DateTimePicker,
  };
}
