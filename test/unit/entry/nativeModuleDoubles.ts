// Doubles for the native modules that jest-expo does not provide. Import this file before the app.
import { NativeModules } from 'react-native';

for (const moduleName of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemDouble'));
jest.mock('expo-audio', () => jest.requireActual('../../support/expoRecorderDouble'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener: (listener) => listener({ isConnected: true, type: 'wifi' }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'cuemark', version: '1.0.0', extra: {} } },
}));

jest.mock('expo-contacts', () => jest.requireActual('../../support/expoContactsDouble'));
jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ ...jest.requireActual('expo-sharing'), getSharedPayloads: () => [] }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

jest.mock('react-native-ble-plx', () => ({
  BleManager: class {
    state = async () => 'PoweredOff';

    onStateChange(listener) {
      listener('PoweredOff');
      return { remove: jest.fn() };
    }
  },
}));

jest.mock('react-native/Libraries/PermissionsAndroid/NativePermissionsAndroid', () => ({
  __esModule: true,
  default: { checkPermission: async () => true, requestMultiplePermissions: async () => ({}) },
}));

jest.mock('../../../modules/audio-events', () => jest.requireActual('../../support/expoRecorderDouble'));
jest.mock('../../../modules/store-billing', () => ({
  storeBillingModule: {
    getPrices: async (...productIdLists) =>
      productIdLists.flat().map((productId) => ({ productId, displayPrice: '$9.99' })),
    getTransactions: async () => [],
    addListener: () => ({ remove: jest.fn() }),
  },
}));

// Without native layout, a list renders no rows. FlashList's own jestSetup refers to a removed export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
