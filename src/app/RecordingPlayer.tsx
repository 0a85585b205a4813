import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {useServices} from '@core/services';

function ignoreEvent(): void {}

/** Plays a dictionary's recording in a second player, so that an episode keeps its position. */
export function RecordingPlayer({uri}: {uri: string}) {
  const {t} = useTranslation('dictionaries');
  const {platform, pronouncer} = useServices();
  const source = useMemo(
    () => ({uri, range: {startMs: 0, endMs: null}, startPositionMs: 0}),
    [uri],
  );
  return (
    <platform.Video
      source={source}
      isPaused={false}
      rate={1}
      repeats={false}
      playsInBackground={false}
      sharesAudioFocus
      onLoad={ignoreEvent}
      onBufferingChange={ignoreEvent}
      onProgress={ignoreEvent}
      onAudioFocusChange={ignoreEvent}
      onEnd={pronouncer.stop}
      onAudioBecomingNoisy={pronouncer.stop}
      onPausedChange={isPaused => isPaused && pronouncer.stop()}
      onError={() => {
        void pronouncer.stop();
        showSnackbar({message: t('article.recordingFailed')});
      }}
    />
  );
}
