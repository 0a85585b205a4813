import {useStore} from 'zustand';

import {getRepeatInterval, hasOverlap, shiftInterval} from '@core/audio';

import {usePlayerContext} from './playerContext';

type RepeatRole = 'first' | 'inner' | 'last' | 'only';

/** Returns the position of the Sentence at `index` among those of A-B repeat, or null if it is outside. */
export function useRepeatRole(index: number): RepeatRole | null {
  const {player, sentences, subtitleOffsetMs} = usePlayerContext();
  return useStore(player.listeningStore, state => {
    const repeat = getRepeatInterval(state);
    function isRepeated(sentenceIndex: number): boolean {
      const sentence = sentences[sentenceIndex];
      return repeat && sentence
        ? hasOverlap(repeat, shiftInterval(sentence, subtitleOffsetMs))
        : false;
    }
    if (!isRepeated(index)) {
      return null;
    }
    if (isRepeated(index - 1)) {
      return isRepeated(index + 1) ? 'inner' : 'last';
    }
    return isRepeated(index + 1) ? 'first' : 'only';
  });
}
