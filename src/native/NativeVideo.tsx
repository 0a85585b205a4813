import {useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Video, {type ReactVideoSource, type VideoRef} from 'react-native-video';

import type {VideoProps, VideoSource} from '@core/platform';

import {createPauseDetector} from './pauseDetector';

const PROGRESS_INTERVAL_MS = 100;

/** Inside a crop, Android seeks from the start of the crop and iOS from the start of the file. */
function getSeekPositionMs({range}: VideoSource, positionMs: number): number {
  return Platform.OS === 'android' ? positionMs - range.startMs : positionMs;
}

function convertSource(source: VideoSource): ReactVideoSource {
  return {
    uri: source.uri,
    type: source.isHls ? 'm3u8' : undefined,
    cropStart: source.range.startMs,
    cropEnd: source.range.endMs ?? undefined,
    startPosition: getSeekPositionMs(source, source.startPositionMs),
    metadata: source.metadata,
  };
}

/**
 * Android applies no prop changes in the background, but runs commands. Only
 * the initial source and pause state are props, because a command is lost
 * before the native view exists.
 */
export function NativeVideo({
  ref,
  source,
  isPaused,
  rate,
  repeats,
  playsInBackground,
  sharesAudioFocus,
  ...events
}: VideoProps) {
  const videoRef = useRef<VideoRef>(null);
  const appliedSourceRef = useRef(source);
  const isPlayingRef = useRef(false);
  const [hasNativeView, setHasNativeView] = useState(false);
  const [pauseDetector] = useState(createPauseDetector);
  const [initialProps] = useState(() => ({
    source: convertSource(source),
    paused: isPaused,
  }));

  // A change of the rate starts a paused player on iOS.
  const [appliedRate, setAppliedRate] = useState(rate);
  if (rate !== appliedRate && !(isPaused && Platform.OS === 'ios')) {
    setAppliedRate(rate);
  }

  useLayoutEffect(() => {
    if (hasNativeView && source !== appliedSourceRef.current) {
      appliedSourceRef.current = source;
      pauseDetector.recordSeek();
      videoRef.current?.setSource(convertSource(source));
    }
  }, [hasNativeView, pauseDetector, source]);

  useLayoutEffect(() => {
    if (hasNativeView) {
      pauseDetector.recordCommand(isPaused);
      if (isPaused) {
        videoRef.current?.pause();
      } else {
        videoRef.current?.resume();
      }
    }
  }, [hasNativeView, isPaused, pauseDetector]);

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      pauseDetector.recordSeek();
      videoRef.current?.seek(getSeekPositionMs(source, positionMs) / 1000);
    },
  }));

  function reportPauseState(): void {
    if (pauseDetector.recordState(!isPlayingRef.current) === 'external') {
      events.onPausedChange(!isPlayingRef.current);
    }
  }

  return (
    <Video
      ref={videoRef}
      {...initialProps}
      style={StyleSheet.absoluteFill}
      rate={appliedRate}
      repeat={repeats}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      playInBackground={playsInBackground}
      disableFocus={sharesAudioFocus}
      showNotificationControls={playsInBackground}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoadStart={() => setHasNativeView(true)}
      onLoad={({duration}) => events.onLoad(duration * 1000)}
      onBuffer={({isBuffering}) => events.onBufferingChange(isBuffering)}
      // Both platforms count progress from the start of the crop.
      onProgress={({currentTime}) =>
        events.onProgress(source.range.startMs + Math.round(currentTime * 1000))
      }
      onEnd={events.onEnd}
      onError={events.onError}
      onPlaybackStateChanged={({isPlaying}) => {
        isPlayingRef.current = isPlaying;
        if (Platform.OS === 'ios') {
          reportPauseState();
        }
      }}
      // Android also stops playing to buffer. This event follows only a pause or a resume.
      onReadyForDisplay={
        Platform.OS === 'android' ? reportPauseState : undefined
      }
      onAudioFocusChanged={({hasAudioFocus}) =>
        events.onAudioFocusChange(hasAudioFocus)
      }
      onAudioBecomingNoisy={events.onAudioBecomingNoisy}
    />
  );
}
