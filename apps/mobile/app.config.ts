import type { ExpoConfig } from 'expo/config';

const NAVY = '#070b18';
const APP_ID = process.env.APP_ID ?? 'org.koshersocial.app';
const server = process.env.EXPO_PUBLIC_SERVER_URL ? new URL(process.env.EXPO_PUBLIC_SERVER_URL) : null;
const linkedHost = server?.protocol === 'https:' ? server.hostname : null;

const HEBREW_PROMPTS = {
  NSCameraUsageDescription: 'המצלמה משמשת לשיחות וידאו, לשידורים חיים ולתמונות שאתם בוחרים לשלוח.',
  NSMicrophoneUsageDescription: 'המיקרופון משמש לשיחות, לשידורים חיים ולהודעות קוליות.',
  NSPhotoLibraryUsageDescription: 'הגישה לתמונות משמשת לצירוף תמונות וסרטונים שאתם בוחרים.',
  NSPhotoLibraryAddUsageDescription: 'הגישה משמשת לשמירת תמונות וסרטונים שאתם מורידים.',
  NSLocalNetworkUsageDescription: 'הרשת המקומית משמשת לחיבור ישיר בשיחות.',
};
const ENGLISH_PROMPTS: typeof HEBREW_PROMPTS = {
  NSCameraUsageDescription: 'The camera is used for video calls, live broadcasts and photos that you choose to send.',
  NSMicrophoneUsageDescription: 'The microphone is used for calls, live broadcasts and voice notes.',
  NSPhotoLibraryUsageDescription: 'Your library is used to attach the photos and videos that you choose.',
  NSPhotoLibraryAddUsageDescription: 'This is used to save the photos and videos that you download.',
  NSLocalNetworkUsageDescription: 'The local network is used to connect calls directly.',
};

const locale = (name: string, prompts: typeof HEBREW_PROMPTS) => ({
  ios: { CFBundleDisplayName: name, ...prompts },
  android: { app_name: name },
});

const android = (...names: string[]) => names.map((name) => `android.permission.${name}`);

export default {
  name: 'Kosher Social',
  slug: 'kosher-social',
  version: '0.1.0',
  scheme: 'koshersocial',
  icon: './assets/icon.png',
  backgroundColor: NAVY,
  userInterfaceStyle: 'automatic',
  locales: { he: locale('רשת כשרה', HEBREW_PROMPTS), en: locale('Kosher Social', ENGLISH_PROMPTS) },
  web: { output: 'single', lang: 'he' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkedHost ? [`applinks:${linkedHost}`] : undefined,
    infoPlist: { ...HEBREW_PROMPTS, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: NAVY },
    permissions: android('POST_NOTIFICATIONS'),
    // Libraries ask for these. Files come and go through the system's pickers, and there is no push vendor.
    blockedPermissions: [
      ...android('SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'),
      ...android('DOWNLOAD_WITHOUT_NOTIFICATION', 'RECEIVE_BOOT_COMPLETED'),
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: linkedHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkedHost }],
          },
        ]
      : undefined,
  },
  plugins: [
    ['./build/restricted-phones.js', { plainHttpHost: server?.protocol === 'http:' ? server.hostname : null }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: '#06b6d4' }],
    'expo-audio',
    'expo-image-picker',
    'expo-video',
    '@config-plugins/react-native-webrtc',
    '@react-native-community/datetimepicker',
  ],
} satisfies ExpoConfig;
