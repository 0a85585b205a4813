import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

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
