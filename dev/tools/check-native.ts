// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempDisposableSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
const MAX_BUNDLE_BYTES = 7_000_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const APP_SOURCE = '/apps/mobile/src/root/app.tsx';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|benchmarks|apps\/server|apps\/mobile\/testing)\/|\.test\.tsx?$|\/node_modules\/(maplibre-gl|sql\.js|react-native-web)\//;

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client removes this one from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const permissionSchema = z.object({ $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }) });
const nativeConfigSchema = z.object({
  ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
  android: z.object({ manifest: z.object({ manifest: z.object({ 'uses-permission': z.array(permissionSchema) }) }) }),
});
const introspectionSchema = z.object({ _internal: z.object({ modResults: nativeConfigSchema }) });
type NativeConfig = z.infer<typeof nativeConfigSchema>;

function runExpo(...expoArguments: string[]): string {
  return execFileSync('npx', ['expo', ...expoArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://fleet.example.com' },
    encoding: 'utf8',
  });
}

function checkInfoPlist({ infoPlist }: NativeConfig['ios']): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
  assert.deepEqual(usageKeys.toSorted(), EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.doesNotMatch(String(infoPlist[key]), /PRODUCT_NAME/, `${key} has a library's default text`);
  }
  assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
  console.log(`Info.plist: ${usageKeys.length} usage descriptions, background mode location`);
}

function checkAndroidManifest({ manifest }: NativeConfig['android']): void {
  const permissions = manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions.toSorted(), EXPECTED_ANDROID_PERMISSIONS);
  console.log(`AndroidManifest.xml: ${permissions.length} permissions`);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const [bundlePath] = globSync(path.join(outputDirectory, '_expo/static/js', platform, '*.hbc'));
  assert.ok(bundlePath, `no bundle was exported for platform=${platform}`);
  const bundle = readFileSync(bundlePath);
  assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_HEX, `${bundlePath} is not Hermes bytecode`);
  assert.ok(bundle.length < MAX_BUNDLE_BYTES, `bundle too large: platform=${platform} sizeBytes=${bundle.length}`);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  // The pattern assumes paths relative to the repository, and would match nothing if that changed.
  assert.ok(sources.includes(APP_SOURCE), `the source map of platform=${platform} does not list ${APP_SOURCE}`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);
}

const introspection = introspectionSchema.parse(JSON.parse(runExpo('config', '--type', 'introspect', '--json')));
checkInfoPlist(introspection._internal.modResults.ios);
checkAndroidManifest(introspection._internal.modResults.android);

using outputDirectory = mkdtempDisposableSync(path.join(tmpdir(), 'fleet-native-'));
runExpo('export', '--source-maps', '--output-dir', outputDirectory.path);
checkBundle(outputDirectory.path, 'ios');
checkBundle(outputDirectory.path, 'android');
