import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('../builders').createSequentialId }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => require('../fakeImageModules').imagePicker);
jest.mock('expo-image-manipulator', () => require('../fakeImageModules').imageManipulator);

// FlashList's own jestSetup makes the component undefined, so only its measurements are replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createLayout(900),
    measureFirstChildLayout: createLayout(900),
    measureItemLayout: createLayout(100),
  };
});

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});
