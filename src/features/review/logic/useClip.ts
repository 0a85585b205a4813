import type {SentenceRecord} from '@phrasetrail/corpus';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useStore} from 'zustand';

import {usePronounce} from '@features/lookup';
import {padClipRange, type PlaybackSession} from '@core/audio';
import {getAudioFilePath} from '@core/corpus';
import {useServices} from '@core/services';

export type ClipSentence = SentenceRecord & {
  audioPath: string;
  startMs: number;
};

export function hasClip(sentence: SentenceRecord): sentence is ClipSentence {
  return sentence.audioPath !== null && sentence.startMs !== null;
}

/**
 * Plays the audio of `sentence` until the card or its screen is left.
 * Text-to-speech replaces audio that is not on the phone or fails to play.
 */
export function useClip(sentence: ClipSentence, isCached: boolean) {
  const {playback, platform, pronouncer} = useServices();
  const pronounce = usePronounce();
  const [hasFailed, setHasFailed] = useState(false);
  const [session] = useState((): PlaybackSession => ({
    playsInBackground: false,
    onEnd: () => playback.stop(session),
    onError() {
      setHasFailed(true);
      void pronounce(sentence.text);
    },
  }));
  const isClipPlaying = useStore(
    playback.store,
    state => state.session === session && state.isPlaying,
  );
  const isSpeaking = useStore(
    pronouncer.store,
    ({speakingText}) => speakingText === sentence.text,
  );
  const isAvailable = isCached && !hasFailed;

  useFocusEffect(
    useCallback(() => () => playback.stop(session), [playback, session]),
  );

  return {
    isAvailable,
    isPlaying: isAvailable ? isClipPlaying : isSpeaking,
    playClip(): void {
      if (isAvailable) {
        const path = getAudioFilePath(sentence.sourceId, sentence.audioPath);
        const uri = platform.files.getUri(path);
        const range = padClipRange(sentence);
        playback.start(session, {uri, range, startPositionMs: range.startMs});
      } else {
        void pronounce(sentence.text);
      }
    },
    stopClip(): void {
      playback.stop(session);
      void pronouncer.stop();
    },
  };
}
