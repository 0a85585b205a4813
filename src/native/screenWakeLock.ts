import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type {ScreenWakeLock} from '@core/platform';

export const screenWakeLock: ScreenWakeLock = {
  acquire: activateKeepAwake,
  release: deactivateKeepAwake,
};
