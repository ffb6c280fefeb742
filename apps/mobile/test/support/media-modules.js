// Stand-ins for the media libraries that publish no mock, written from their type declarations.
const methods = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn(async () => undefined)]));

function player(...names) {
  const listeners = new Set();
  return {
    ...methods('play', 'pause', ...names),
    addListener(event, listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (event, payload) => listeners.forEach((entry) => entry.event === event && entry.listener(payload)),
  };
}

exports.audio = () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  createAudioPlayer: jest.fn(() => player('seekTo', 'setPlaybackRate', 'remove', 'release')),
  setAudioModeAsync: jest.fn(async () => undefined),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
  useAudioRecorder: () => methods('prepareToRecordAsync', 'record', 'stop'),
});

exports.video = () => ({
  VideoView: require('react-native').View,
  useVideoPlayer: jest.fn(() => require('react').useMemo(() => player('replaceAsync'), [])),
});

exports.compressor = () => ({ Video: methods('compress', 'cancelCompression'), getVideoMetaData: jest.fn() });
