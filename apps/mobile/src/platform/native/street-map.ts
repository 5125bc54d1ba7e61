import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapProvider } from '../map';
import { MapLine, MapMarker } from './map-overlays';
import { MapView } from './map-view';

/** Mounting Google's map without an API key crashes an Android app. Apple's needs no key. */
export function findStreetMap(): MapProvider | undefined {
  const isAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return isAvailable ? { View: MapView, Marker: MapMarker, Line: MapLine } : undefined;
}
