import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

import type {AudiobookPlayer, Cue} from '@core/audio';
import {savePosition, type Source} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

const BACKGROUND_SAVE_INTERVAL_MS = 30_000;

/**
 * Stores the spoken Sentence as the reading position when playback pauses or
 * stops, and at intervals in the background, where no page turn stores it.
 */
export function useListeningPosition(
  player: AudiobookPlayer,
  source: Source,
  isEnabled: boolean,
): void {
  const {database} = useAccount();
  const {playback} = useServices();
  const {mutate} = useMutation({
    mutationFn({sentenceIndex}: Cue) {
      const progress = (sentenceIndex + 1) / source.sentenceCount;
      const position = {sentenceIndex, charOffset: 0, progress};
      return savePosition(database, source.id, position, Date.now());
    },
  });
  const storeCue = useEffectEvent((cue: Cue | null) => {
    if (cue && isEnabled) {
      mutate(cue);
    }
  });

  useEffect(() => {
    let savedAt = Date.now();
    const unsubscribeFromCue = player.store.subscribe(({cue}) => {
      const isDue = Date.now() - savedAt >= BACKGROUND_SAVE_INTERVAL_MS;
      if (isDue && AppState.currentState === 'background') {
        savedAt = Date.now();
        storeCue(cue);
      }
    });
    // This listener precedes the player's, which clears the Cue of a closed session.
    const unsubscribeFromState = playback.store.subscribe((state, previous) => {
      if (previous.isPlaying && !state.isPlaying) {
        storeCue(player.store.getState().cue);
      }
    });
    return () => {
      unsubscribeFromCue();
      unsubscribeFromState();
      if (playback.store.getState().isPlaying) {
        storeCue(player.store.getState().cue);
      }
    };
  }, [playback, player]);
}
