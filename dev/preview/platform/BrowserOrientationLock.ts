import {useEffect} from 'react';

import type {Orientation, OrientationLockProps} from '@core/platform';

type LockableOrientation = ScreenOrientation & {
  lock?(orientation: Orientation): Promise<void>;
};

/** A desktop browser refuses the lock: resize its window instead. */
export function BrowserOrientationLock({orientation}: OrientationLockProps) {
  useEffect(() => {
    const screenOrientation: LockableOrientation = window.screen.orientation;
    screenOrientation.lock?.(orientation).catch(() => {});
    return () => screenOrientation.unlock();
  }, [orientation]);
  return null;
}
