import {useStore} from 'zustand';

import {isPlayerPaused, type PlaybackSession} from '@core/audio';
import {useServices} from '@core/services';

/** The platform's player while `session` is the current one. It fills its parent. */
export function PlaybackView({session}: {session: PlaybackSession}) {
  const {platform, playback} = useServices();
  const state = useStore(playback.store);

  if (state.session !== session || !state.source) {
    return null;
  }
  return (
    <platform.Video
      key={state.sessionCount}
      ref={playback.setVideoHandle}
      source={state.source}
      isPaused={isPlayerPaused(state)}
      rate={state.rate}
      repeats={state.repeats}
      playsInBackground={session.playsInBackground}
      {...playback.videoEvents}
    />
  );
}
