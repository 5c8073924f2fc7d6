// Stand-ins for native code alone; everything above it is the app's own and runs for real.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});
jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues };
});
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-audio', () => jest.requireActual('./phone-audio').expoAudio);
jest.mock('@siteed/audio-studio', () => ({
  AudioStudioModule: jest.requireActual('./phone-audio').recorder,
}));
jest.mock('expo-key-event/build/ExpoKeyEventModule', () => {
  const keys = Object.assign(new (jest.requireActual('./emitter').Emitter)(), {
    startListening: () => (keys.hasFocus = true),
    stopListening: () => (keys.hasFocus = false),
  });
  return keys;
});
jest.mock('expo-video', () => {
  const player = Object.assign(new (jest.requireActual('./emitter').Emitter)(), {
    status: 'idle',
    play() {},
  });
  return { useVideoPlayer: () => player, VideoView: jest.requireActual('react-native').View };
});

// What FlashList's own jestSetup does, which in 2.0.2 also replaces the list with nothing.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(64),
  };
});

// Phones have no Buffer. Seeing Node's, the package would trust Expo's UTF-8-only TextDecoder.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
