import type {PropsWithChildren} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {useServices} from '@core/services';

import {CrashScreen} from './CrashScreen';

/** A reset mounts `children` again, with new navigation and queries. The account and its jobs stay open. */
export function CrashBoundary({children}: PropsWithChildren) {
  const {platform, playback} = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => {
        platform.crashReporter.captureError(error);
        playback.stop(playback.store.getState().session);
      }}
    >
      {children}
    </ErrorBoundary>
  );
}
