import { configure } from '@testing-library/react-native';

// Babel transforms a lazy screen on its first import, while a `findBy` query is waiting.
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The bottom sheet passes dependency arrays on every platform, and the test renderer has no native handles.
const SHEET_WARNING_PATTERN =
  /Dependencies should only be used on the web|scrollable node handle/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!SHEET_WARNING_PATTERN.test(values[0])) printWarning(...values);
};

// The whole app runs on real timers, which may fire between two steps of a test.
const TIMER_UPDATE_PATTERN = /not wrapped in act/;
const loggedErrors = [];
console.error = (...values) => {
  if (!TIMER_UPDATE_PATTERN.test(values[0])) loggedErrors.push(values);
};
afterEach(() => expect(loggedErrors.splice(0)).toEqual([]));
