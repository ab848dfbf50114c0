// First, because afterEach hooks run in order and the testing library's hook unmounts the tree.
import './registerAccessibilityCheck';

import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { i18n } from '@/i18n/i18n';

import { installAppStateEmitter } from './appState';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

// jest-expo's mock leaves the bytes at zero, which would make every generated id equal.
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

configure({ asyncUtilTimeout: 10_000 });
installAppStateEmitter();

// An icon that loads its font on mount updates its state outside act().
beforeAll(() => Ionicons.loadFont());

beforeEach(async () => {
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
