import {createContext, use} from 'react';

import type {MediaPlayer} from '@core/audio';
import type {TimedSentence} from '@core/corpus';

/** What the rows and the subtitles need. Playback does not change it. */
export interface PlayerContextValue {
  player: MediaPlayer;
  sourceId: string;
  sentences: TimedSentence[];
  subtitleOffsetMs: number;
  isTextHidden: boolean;
  saveSentence(sentence: TimedSentence): void;
}

export const PlayerContext = createContext<PlayerContextValue | null>(null);

export function usePlayerContext(): PlayerContextValue {
  const value = use(PlayerContext);
  if (!value) {
    throw new Error('usePlayerContext requires a PlayerContext ancestor');
  }
  return value;
}
