// Stand-ins for the native code that every screen needs: the library's own, where it has one.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

if (require('react-native').Platform.OS === 'ios') {
  jest.doMock('react-native/Libraries/Modal/Modal', () => ({
    __esModule: true,
    default: require('./ios-presenting').Modal,
  }));
  jest.doMock('@/lib/device/stray-modals', () => require('./ios-presenting'));

  // Hermes cuts a zone's name at its sign there, so "GMT+2" reads as "GMT".
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.formatToParts = function cut(date) {
    return formatToParts
      .call(this, date)
      .map((part) => (part.type === 'timeZoneName' ? { ...part, value: part.value.split(/[+-]/)[0] } : part));
  };
}

// Its source, as Metro takes. Compiled, its worklets capture all of react-native and load every module in it.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// FlashList's own set-up file names an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  };
});

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-secure-store', () => {
  const { device } = require('./device');
  const keychain = new Map();
  const AFTER_FIRST_UNLOCK = 0;
  return {
    AFTER_FIRST_UNLOCK,
    async getItemAsync(key) {
      const item = keychain.get(key);
      if (item && device.isLocked && !item.opensWhileLocked)
        throw new Error('User interaction is not allowed');
      return item?.value ?? null;
    },
    // As on iOS, writing over an item changes only its value.
    async setItemAsync(key, value, { keychainAccessible } = {}) {
      const opensWhileLocked = keychainAccessible === AFTER_FIRST_UNLOCK;
      keychain.set(key, { opensWhileLocked, ...keychain.get(key), value });
    },
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

// Android's date and time dialogs, which the person dismisses.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({
    open: jest.fn(async () => ({ action: 'dismissedAction' })),
    dismiss: jest.fn(async () => true),
  }));
}

// The drawer's use of a deprecated API, and a scroll view that has no native side here.
const EXPECTED_WARNINGS = /InteractionManager has been deprecated|animatedRef is not initialized/;
const { warn } = console;
console.warn = (message, ...rest) => void (EXPECTED_WARNINGS.test(message) || warn(message, ...rest));
