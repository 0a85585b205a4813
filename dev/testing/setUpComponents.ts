import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import {configure} from '@testing-library/react-native';

// Screens use real SQLite and files, which exceed the default of 1 s on a busy machine.
configure({asyncUtilTimeout: 20_000});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The sheet's animation needs native layout. The library's mock lacks the close event.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  class BottomSheet extends libraryMock.default {
    forceClose() {
      this.props.onClose();
    }
  }
  return {...libraryMock, __esModule: true, default: BottomSheet};
});
