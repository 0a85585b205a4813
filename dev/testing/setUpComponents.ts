import '@shopify/flash-list/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import {cleanupAsync, configure} from '@testing-library/react-native';

// Screens use real SQLite and files, which exceed the default of 1 s on a busy machine.
configure({asyncUtilTimeout: 20_000});

// The library's own hook first yields to the event loop, where timers update the screens outside act().
afterEach(cleanupAsync);

// Each file starts at a fixed local noon, so no study day or daylight saving time ends in a test.
const getSystemTime = Date.now;
const clockOffsetMs = new Date('2026-06-15T12:00').getTime() - getSystemTime();
Date.now = () => getSystemTime() + clockOffsetMs;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest loads the CommonJS build, whose gesture callbacks Babel cannot turn into worklets.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => 'Swipeable',
);

// The sheet's animation needs native layout. The mock never reports that it has opened.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));
