import {useEffect, useState} from 'react';

import type {SourceSummary} from '@core/corpus';
import {useServices} from '@core/services';
import {getPlayableMedia, type PlayableMedia} from '@core/sourceFiles';

export function usePlayableMedia(source: SourceSummary): PlayableMedia {
  const {platform} = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => platform.connectivity.subscribe(setIsConnected), [platform]);
  const media = getPlayableMedia(platform, source);
  return 'uri' in media && !media.isLocal && !isConnected
    ? {reason: 'offline'}
    : media;
}
