import type {SentenceRecord} from '@phrasetrail/corpus';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useStore} from 'zustand';

import {usePronounce} from '@features/lookup';
import {usePlayableMedia} from '@features/sourceFile';
import {padClipRange, type PlaybackSession, shiftInterval} from '@core/audio';
import {getAudioFilePath, isMediaSource, type Source} from '@core/corpus';
import {useServices} from '@core/services';

export type ClipSentence = SentenceRecord & {
  startMs: number;
};

export function hasClip(
  source: Source,
  sentence: SentenceRecord,
): sentence is ClipSentence {
  return (
    (isMediaSource(source) || sentence.audioPath !== null) &&
    sentence.startMs !== null
  );
}

/** Returns null if the recording is out of reach or no longer matches the timings. */
function useClipFile(source: Source, {audioPath}: ClipSentence) {
  const {files} = useServices().platform;
  const media = usePlayableMedia(source);
  if (!('uri' in media) || source.areTimingsStale) {
    return null;
  }
  return audioPath === null
    ? {uri: media.uri, isHls: media.isHls}
    : {uri: files.getUri(getAudioFilePath(source.id, audioPath))};
}

/**
 * Plays the recording of `sentence` until the card or its screen is left.
 * Text-to-speech replaces audio that is not on the phone or fails to play.
 */
export function useClip(source: Source, sentence: ClipSentence) {
  const {playback, pronouncer} = useServices();
  const file = useClipFile(source, sentence);
  const timing = shiftInterval(sentence, source.subtitleOffsetMs);
  const pronounce = usePronounce();
  const [hasFailed, setHasFailed] = useState(false);
  const [session] = useState((): PlaybackSession => ({
    playsInBackground: false,
    hasPicture: source.type === 'video',
    onEnd: () => playback.stop(session),
    onError() {
      setHasFailed(true);
      void pronounce(sentence.text);
    },
  }));
  const isOpen = useStore(playback.store, state => state.session === session);
  const isClipPlaying = useStore(
    playback.store,
    state => state.session === session && state.isPlaying,
  );
  const isSpeaking = useStore(
    pronouncer.store,
    ({speakingText}) => speakingText === sentence.text,
  );
  const isAvailable = file !== null && !hasFailed;

  useFocusEffect(
    useCallback(() => () => playback.stop(session), [playback, session]),
  );

  return {
    isAvailable,
    startMs: timing.startMs,
    /** The session whose picture the card must show. */
    pictureSession: isOpen && session.hasPicture ? session : null,
    isPlaying: isAvailable ? isClipPlaying : isSpeaking,
    playClip(): void {
      if (isAvailable) {
        const range = padClipRange(timing);
        playback.start(session, {
          ...file,
          range,
          startPositionMs: range.startMs,
        });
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
