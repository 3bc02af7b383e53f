import { configure } from '@testing-library/react-native';

// Babel transforms a lazy screen on its first import, while a `findBy` query is waiting.
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
