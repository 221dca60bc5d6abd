require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({ ...require('react-native-reanimated/mock'), useReducedMotion: () => false }));
jest.mock('react-native-reanimated/mock', () => ({ ...jest.requireActual('react-native-reanimated/mock'), useReducedMotion: () => false }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));

jest.mock('@react-native-async-storage/async-storage', () => require('../doubles/async-storage'));
jest.mock('@react-native-community/netinfo', () => require('../doubles/system').netInfo);
jest.mock('expo-asset', () => require('../doubles/system').assets);
jest.mock('expo-audio', () => require('../doubles/expo-audio'));
jest.mock('expo-document-picker', () => require('../doubles/system').documentPicker);
jest.mock('expo-file-system', () => require('../doubles/expo-file-system'));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('expo-print', () => require('../doubles/expo-print'));
jest.mock('expo-sharing', () => require('../doubles/system').sharing);

// Every test starts on a new phone.
beforeEach(() => {
  require('../doubles/expo-file-system').disk.reset();
  require('../doubles/system').system.reset();
  require('../doubles/async-storage').storage.reset();
});

