import { execFileSync } from 'node:child_process';
import path from 'node:path';

import englishLocale from '../locales/en.json';
import koreanLocale from '../locales/ko.json';

const PROJECT_DIRECTORY = path.dirname(require.resolve('../package.json'));

let android;
let ios;

function listAndroidPermissions({ isBlocked }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

test('declares only the Android permissions that the app uses', () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test.each([
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
])('blocks %s from library manifests', (permission) => {
  expect(listAndroidPermissions({ isBlocked: true })).toContain(permission);
});

test('keeps the permission that expo-screen-capture needs at launch', () => {
  expect(listAndroidPermissions({ isBlocked: true })).not.toContain('DETECT_SCREEN_CAPTURE');
});

test('declares only the iOS usage descriptions that the app needs', () => {
  const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSFaceIDUsageDescription: englishLocale.ios.NSFaceIDUsageDescription,
    NSLocationWhenInUseUsageDescription: englishLocale.ios.NSLocationWhenInUseUsageDescription,
    NSPhotoLibraryUsageDescription: englishLocale.ios.NSPhotoLibraryUsageDescription,
    // A build phase of expo-dev-launcher deletes this one from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test.each(Object.keys(englishLocale.ios))('translates %s into Korean', (key) => {
  expect(koreanLocale.ios[key]).toMatch(/[가-힣]/);
});

test('requests reduced location accuracy on iOS', () => {
  expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
});

test('needs no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('declares only the background mode of the polling task', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
});

test('adopts the iOS scene life cycle', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('forces the dark appearance on iOS', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Dark');
});

test.each(['activityBackground', 'splashscreen_background'])(
  'makes the Android %s dark',
  (name) => {
    expect(android.colors.resources.color).toContainEqual({ $: { name }, _: '#070A18' });
  },
);
