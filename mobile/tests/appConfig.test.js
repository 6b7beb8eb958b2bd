import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { darkColors, lightColors } from '../theme/colors';

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');

function runJsonCommand(...commandArguments) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(
    execFileSync('npx', [...commandArguments, '--json'], { cwd: MOBILE_DIRECTORY, env }),
  );
}

/** Returns the permissions in the manifests of the npm packages that a build links. */
function readLibraryPermissions() {
  const runAutolinking = (command) =>
    runJsonCommand('expo-modules-autolinking', command, '--platform', 'android');
  const packageDirectories = [
    ...Object.values(runAutolinking('search')).map((module) => module.path),
    ...Object.values(runAutolinking('react-native-config').dependencies).map(({ root }) => root),
  ];
  return packageDirectories
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(fs.existsSync)
    .flatMap((file) => [
      ...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

const config = runJsonCommand('expo', 'config', '--type', 'introspect');
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const pluginOptions = Object.fromEntries(config.plugins.filter(Array.isArray));

test('Android gets only the permissions that a feature needs', () => {
  const entries = manifest['uses-permission'].map((entry) => entry.$);
  const permissions = new Set([
    ...readLibraryPermissions(),
    ...entries.map((entry) => entry['android:name']),
  ]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

test('iOS declares only the calendar permission that iOS 16 needs', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys).toEqual(['NSCalendarsUsageDescription']);
});

test('iOS permits the background task', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test('Android keeps the cache out of backups and device transfers', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    // Transfers ignore allowBackup. These rules include no database, and AsyncStorage is one.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('Firebase has no configuration to initialize with', () => {
  expect(config.android).not.toHaveProperty('googleServicesFile');
  expect(config.ios).not.toHaveProperty('googleServicesFile');
});

test("Expo's update service is off", () => {
  expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

test('both platforms open nextbay:// links', () => {
  const intentData = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);

  expect(intentData).toContainEqual({ $: { 'android:scheme': 'nextbay' } });
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('nextbay');
});

test("the splash has the theme's background in light and dark", () => {
  expect(pluginOptions['expo-splash-screen']).toMatchObject({
    backgroundColor: lightColors.background,
    dark: { backgroundColor: darkColors.background },
  });
});

test.each([
  config.icon,
  config.android.adaptiveIcon.foregroundImage,
  config.android.adaptiveIcon.monochromeImage,
  pluginOptions['expo-notifications'].icon,
  pluginOptions['expo-splash-screen'].image,
  pluginOptions['expo-splash-screen'].dark.image,
])('the image %s exists', (imagePath) => {
  expect(fs.existsSync(path.join(MOBILE_DIRECTORY, imagePath))).toBe(true);
});
