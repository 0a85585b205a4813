import {useEffect} from 'react';
import {AppState, View} from 'react-native';
import {useStore} from 'zustand';

import {PlaybackView} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useServices} from '@core/services';

import {RecordingPlayer} from './RecordingPlayer';

/** Plays recordings and sessions without a picture. It is outside the navigator, which detaches the views of covered screens. */
export function PlaybackHost() {
  const {tw} = useTheme();
  const {playback, pronouncer} = useServices();
  const session = useStore(playback.store, state => state.session);
  const recording = useStore(pronouncer.store, state => state.recording);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      playback.setInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, [playback]);

  return (
    <View aria-hidden style={tw`absolute size-0 overflow-hidden`}>
      {session && !session.hasPicture && <PlaybackView session={session} />}
      {recording && <RecordingPlayer key={recording.id} uri={recording.uri} />}
    </View>
  );
}
