// jest-expo stands in for Expo's own native modules. These are the others, by their makers' mocks where they have one.
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-audio', () => require('./media-modules').audio());
jest.mock('expo-video', () => require('./media-modules').video());
jest.mock('react-native-compressor', () => require('./media-modules').compressor());
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('react-native-pdf', () => require('react-native').View);
jest.mock('react-native-webrtc', () => ({ RTCView: require('react-native').View, mediaDevices: {} }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true, status: 'undetermined' })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  dismissNotificationAsync: jest.fn(async () => undefined),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
}));
jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);
// An icon's glyph appears once its font has loaded, and would change a button's name in the middle of a test.
jest.mock('@expo/vector-icons/Ionicons', () => Object.assign(() => null, { font: {} }));
