import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';
import { version } from './package.json';

const BRAND_COLOR = '#1F5EEA';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const LOCATION_USAGE =
  'While you are on shift, your location shows you the way to the next stop and lets dispatch offer you nearby trips.';

const applicationId = process.env.APPLICATION_ID ?? 'com.fleetdispatch.manager';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Fleet Dispatch',
  slug: 'fleet-dispatch-manager',
  scheme: 'fleetdispatch',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // react-native-image-picker has no config plugin.
      NSCameraUsageDescription: 'The camera takes proof of delivery photos and pictures of your documents.',
      NSPhotoLibraryUsageDescription: 'You can attach an existing photo as proof of delivery or as a document.',
    },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A restored outbox would replay another device's work.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries and the template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_LOCATION_BUTTON',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        // App Store Connect requires this text from any binary that links expo-location. The app never asks for it.
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR, defaultChannel: 'updates' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F6F7F9',
        dark: { backgroundColor: '#0E121A' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey), eas: { projectId: process.env.EAS_PROJECT_ID } },
};

// expo-task-manager adds the `fetch` background mode, which the app does not use.
export default withInfoPlist(config, (modConfig) => {
  modConfig.modResults.UIBackgroundModes = ['location'];
  return modConfig;
});
