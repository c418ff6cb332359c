import 'react-native-gesture-handler/jestSetup';
import { AppState } from 'react-native';
import { addAppStateListener } from './phone';

// Hermes lacks these, so code that needs them must fail here too.
for (const name of [
  'DisplayNames',
  'RelativeTimeFormat',
  'Segmenter',
  'PluralRules',
  'ListFormat',
]) {
  delete Intl[name];
}

// react-native-modal would cause this one in every test file that opens a sheet.
const { warn } = console;
console.warn = (...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) warn(...parts);
};

globalThis.fetch = globalThis.outside.fetch;
Object.assign(AppState, { currentState: 'active', addEventListener: addAppStateListener });

jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => require('./phone').netInfoModule,
);

// The router's test helper would swap Reanimated for a mock that lacks half of it.
jest.mock('expo-router/build/testing-library/mocks', () => ({}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `foundervideo://${path}`,
  resolveScheme: () => 'foundervideo',
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));

// Android's pickers look for their native dialogs as they are imported.
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`,
    () => ({
      open: () => new Promise(() => {}),
      dismiss: async () => true,
    }),
  );
}

// Nothing is laid out under jest, so lists are told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ ...screen(), height: 80 }),
  };
});
