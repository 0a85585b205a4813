import {useEffect} from 'react';
import {AppState, View} from 'react-native';
import {useStore} from 'zustand';

import {PlaybackView} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useServices} from '@core/services';

/** Plays sessions without a picture. It is outside the navigator, which detaches the views of covered screens. */
export function PlaybackHost() {
  const {tw} = useTheme();
  const {playback} = useServices();
  const session = useStore(playback.store, state => state.session);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      playback.setInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, [playback]);

  if (!session || session.hasPicture) {
    return null;
  }
  return (
    <View aria-hidden style={tw`absolute size-0 overflow-hidden`}>
      <PlaybackView session={session} />
    </View>
  );
}
