import { configure } from '@testing-library/react-native';
import { deniedPermissions } from './mediaModules';

for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

configure({ asyncUtilTimeout: 30_000 });
process.env.GIFTED_CHAT_NO_NOTICE = '1';

// Server snapshots update the app at any time, which React would report as updates outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => deniedPermissions.clear());

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-audio', () => jest.requireActual('./mediaModules').audioModule);
jest.mock('expo-video', () => jest.requireActual('./mediaModules').videoModule);
jest.mock('expo-document-picker', () => jest.requireActual('./mediaModules').documentPickerModule);
jest.mock('expo-image-manipulator', () => jest.requireActual('./mediaModules').imageManipulatorModule);
jest.mock('expo-image-picker', () => jest.requireActual('./mediaModules').imagePickerModule);
