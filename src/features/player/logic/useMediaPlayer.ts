import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useStore} from 'zustand';

import {usePlayableMedia} from '@features/sourceFile';
import {
  createMediaPlayer,
  type MediaPlayer,
  shiftInterval,
  subscribeToCheckpoints,
} from '@core/audio';
import {
  getSourceCoverPath,
  markSourceOpened,
  saveDuration,
  savePosition,
  type Source,
  type TimedSentence,
} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

import {findEpisodePlayer, registerEpisodePlayer} from './episodePlayers';

/** A finished Source starts again. */
function getResumePositionMs({position}: Source): number {
  return position && position.progress < 1 ? (position.timeMs ?? 0) : 0;
}

/** Gives `player` the Source's current file, and returns whether there is one. */
function useMediaFile(player: MediaPlayer, source: Source): boolean {
  const {files} = useServices().platform;
  const media = usePlayableMedia(source);
  useLayoutEffect(() => {
    const metadata = {
      title: source.title,
      artist: source.author ?? undefined,
      imageUri: source.isCoverCached
        ? files.getUri(getSourceCoverPath(source))
        : undefined,
    };
    player.setFile(
      'uri' in media ? {uri: media.uri, isHls: media.isHls, metadata} : null,
    );
  });
  return 'uri' in media;
}

/** Starts `player` once, and silences it under another screen. Only a playing episode outlives the screen. */
function useScreenLifecycle(player: MediaPlayer, hasFile: boolean): void {
  const isFocused = useIsFocused();
  const playsOnMountRef = useRef(hasFile);

  useEffect(() => {
    if (playsOnMountRef.current && !player.statusStore.getState().isOpen) {
      player.play();
    }
    return () => {
      player.setModes({isDictating: false});
      if (!(
        findEpisodePlayer(player.session) &&
        player.statusStore.getState().isPlaying
      )) {
        player.close();
      }
    };
  }, [player]);

  useEffect(() => {
    if (isFocused) {
      return;
    }
    // The navigator detaches the view of a covered screen, and the picture with it.
    if (player.session.hasPicture) {
      player.close();
    } else {
      player.pause();
    }
  }, [isFocused, player]);

  useEffect(() => {
    if (isFocused && hasFile) {
      player.open();
    }
  }, [hasFile, isFocused, player]);
}

function useSourceUpdates(
  player: MediaPlayer,
  sourceId: string,
  isLinked: boolean,
): void {
  const {database} = useAccount();
  const durationMs = useStore(player.statusStore, status => status.durationMs);
  const {mutate: markOpened} = useMutation({
    mutationFn: () => markSourceOpened(database, sourceId, Date.now()),
  });
  const {mutate: storeDuration} = useMutation({
    mutationFn: (seconds: number) => saveDuration(database, sourceId, seconds),
  });
  useEffect(() => {
    if (!isLinked) {
      markOpened();
    }
  }, [isLinked, markOpened]);
  useEffect(() => {
    if (durationMs) {
      storeDuration(durationMs / 1000);
    }
  }, [durationMs, storeDuration]);
}

/** With a `linkedSentenceId`, playback starts at that Sentence and the stored position stays as it is. */
export function useMediaPlayer(
  source: Source,
  sentences: TimedSentence[],
  linkedSentenceId: string | undefined,
) {
  const {playback, settings} = useServices();
  const {activityRecorder, database} = useAccount();
  const isLinked = linkedSentenceId !== undefined;
  const timeline = useMemo(
    () =>
      sentences.map(sentence =>
        shiftInterval(sentence, source.subtitleOffsetMs),
      ),
    [sentences, source.subtitleOffsetMs],
  );
  const {mutate: storePosition} = useMutation({
    mutationFn: (write: Promise<void>) => write,
  });

  function createPlayer(): MediaPlayer {
    const newPlayer = createMediaPlayer({
      playback,
      hasPicture: source.type === 'video',
      positionMs: getResumePositionMs(source),
      durationMs: source.durationSec ? source.durationSec * 1000 : null,
      getRate: () => settings.store.getState().playbackRate,
    });
    newPlayer.setTimeline(timeline);
    activityRecorder.trackSession(newPlayer.session, {sourceId: source.id});
    if (isLinked) {
      newPlayer.moveToSentence(
        sentences.findIndex(({id}) => id === linkedSentenceId),
      );
      return newPlayer;
    }
    // The write starts at once, because a sign-out closes the database next.
    subscribeToCheckpoints(newPlayer, position =>
      storePosition(savePosition(database, source.id, position, Date.now())),
    );
    if (source.type === 'podcast') {
      registerEpisodePlayer({sourceId: source.id, player: newPlayer});
    }
    return newPlayer;
  }

  const [player] = useState(() => {
    const episode = findEpisodePlayer(playback.store.getState().session);
    return !isLinked && episode?.sourceId === source.id
      ? episode.player
      : createPlayer();
  });
  useLayoutEffect(() => player.setTimeline(timeline), [player, timeline]);
  const hasFile = useMediaFile(player, source);
  useScreenLifecycle(player, hasFile);
  useSourceUpdates(player, source.id, isLinked);
  return {player, hasFile};
}
