const { execFileSync } = require('node:child_process');
const { mkdtempSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const restrictedPhones = require('../build/restricted-phones');

const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: join(__dirname, '..'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://chat.example.org',
    },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const nameOf = ({ $ }) => $['android:name'].replace(/^android\.(permission|hardware)\./, '');

test('Android asks only for what the app uses', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove').map(nameOf);
  expect(asked.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('it installs on a phone with no camera, microphone or touch screen', () => {
  const optional = manifest['uses-feature'].filter(({ $ }) => $['android:required'] === 'false').map(nameOf);
  expect(optional).toEqual(expect.arrayContaining(['camera', 'camera.autofocus', 'microphone', 'touchscreen']));
});

test('Android backs nothing up, and has room for chats', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('a release trusts the user’s authorities and refuses plain HTTP', async () => {
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'kosher-android-'));
  const { mods } = restrictedPhones({ _internal: { projectRoot: __dirname } }, { plainHttpHost: null });
  await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });
  const written = readFileSync(join(platformProjectRoot, 'app/src/main/res/xml/network_security.xml'), 'utf8');
  rmSync(platformProjectRoot, { recursive: true });

  expect(application.$['android:networkSecurityConfig']).toBe('@xml/network_security');
  expect(written).toContain('<certificates src="user" />');
  expect(written).not.toContain('cleartextTrafficPermitted="true"');
});

test('every iOS prompt is in Hebrew and English, and there is no push entitlement', () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(prompts).toEqual(expect.arrayContaining(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription']));
  for (const key of prompts) {
    expect(ios.infoPlist[key]).toMatch(/^[א-ת]/);
    expect(config.locales.en.ios[key]).toMatch(/^[A-Z]/);
  }
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test('links of the app’s scheme and of its server open the app', () => {
  const targets = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $));
  expect(targets).toContainEqual({ 'android:scheme': 'koshersocial' });
  expect(targets).toContainEqual({ 'android:scheme': 'https', 'android:host': 'chat.example.org' });
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('koshersocial');
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:chat.example.org']);
});
