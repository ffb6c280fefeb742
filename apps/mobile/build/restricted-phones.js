// A config plugin for phones that lack hardware or sit behind a filter. See docs/phone-builds.md.
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// Android takes a permission to mean that its hardware is required, unless told otherwise.
const OPTIONAL_HARDWARE = [
  'camera',
  'camera.any',
  'camera.autofocus',
  'camera.front',
  'microphone',
  'bluetooth',
  'wifi',
  'touchscreen',
  'faketouch',
];
// The default of 6 MB would fill with a few thousand cached messages.
const CHAT_STORE_MB = 512;

/** Filters re-sign TLS with an authority that the user installs, which Android does not trust by default. */
const networkSecurity = ({ plainHttpHost, debug }) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${debug}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
  ${plainHttpHost ? `<domain-config cleartextTrafficPermitted="true"><domain>${plainHttpHost}</domain></domain-config>` : ''}
</network-security-config>
`;

const withNetworkSecurity = (config, { plainHttpHost }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const variant of ['main', 'debug']) {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(
          join(folder, 'network_security.xml'),
          networkSecurity({ plainHttpHost, debug: variant === 'debug' }),
        );
      }
      return mod;
    },
  ]);

const withManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:networkSecurityConfig'] =
      '@xml/network_security';
    mod.modResults.manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return mod;
  });

const withRoomForChats = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CHAT_STORE_MB),
    );
    return mod;
  });

/** Notifications are local. Mods run last to first, so this plugin is listed before expo-notifications. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config, options) =>
  withPlugins(config, [[withNetworkSecurity, options], withManifest, withRoomForChats, withoutPush]);
