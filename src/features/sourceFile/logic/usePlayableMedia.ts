import {useEffect, useState} from 'react';

import type {SourceSummary} from '@core/corpus';
import type {Connectivity} from '@core/platform';
import {useServices} from '@core/services';
import {getPlayableMedia, type PlayableMedia} from '@core/sourceFiles';

/** A subscription reports a known state at once. An unknown state counts as connected. */
function readIsConnected(connectivity: Connectivity): boolean {
  let isConnected = true;
  const unsubscribe = connectivity.subscribe(state => {
    isConnected = state;
  });
  unsubscribe();
  return isConnected;
}

export function usePlayableMedia(source: SourceSummary): PlayableMedia {
  const {platform} = useServices();
  const [isConnected, setIsConnected] = useState(() =>
    readIsConnected(platform.connectivity),
  );
  useEffect(() => platform.connectivity.subscribe(setIsConnected), [platform]);
  const media = getPlayableMedia(platform, source);
  return 'uri' in media && !media.isLocal && !isConnected
    ? {reason: 'offline'}
    : media;
}
