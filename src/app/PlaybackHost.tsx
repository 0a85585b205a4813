import {View} from 'react-native';
import {useStore} from 'zustand';

import {useTheme} from '@ui/theme';
import {isPlayerPaused} from '@core/audio';
import {useServices} from '@core/services';

/** The app's one player. It is outside the navigator, which detaches the views of covered screens. */
export function PlaybackHost() {
  const {tw} = useTheme();
  const {platform, playback} = useServices();
  const state = useStore(playback.store);

  if (!state.session || !state.source) {
    return null;
  }
  return (
    <View aria-hidden style={tw`absolute size-0 overflow-hidden`}>
      <platform.Video
        key={state.sessionCount}
        ref={playback.setVideoHandle}
        source={state.source}
        isPaused={isPlayerPaused(state)}
        rate={state.rate}
        playsInBackground={state.session.playsInBackground}
        {...playback.videoEvents}
      />
    </View>
  );
}
