import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import type {VideoProps} from '@core/platform';

const PROGRESS_INTERVAL_MS = 50;
const STYLE = {width: '100%', height: '100%'};

function getElement(ref: RefObject<HTMLVideoElement | null>): HTMLVideoElement {
  if (!ref.current) {
    throw new Error('The video element is not mounted');
  }
  return ref.current;
}

/** A `video` element has no crop, so a timer ends the source's range. */
export function HtmlVideo({
  ref,
  source,
  isPaused,
  rate,
  repeats,
  ...events
}: VideoProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  // Other rejections are an interrupted start, or are also an `error` event.
  function playVideo(): void {
    getElement(videoRef)
      .play()
      .catch((error: DOMException) => {
        if (error.name === 'NotAllowedError') {
          events.onPausedChange(true);
        }
      });
  }

  /** The element pauses itself at the end of the file, and a phone's player resumes after a seek. */
  function seekVideo(positionMs: number): void {
    getElement(videoRef).currentTime = positionMs / 1000;
    if (!isPaused) {
      playVideo();
    }
  }

  function handleEnd(): void {
    if (repeats) {
      seekVideo(source.range.startMs);
    } else {
      getElement(videoRef).pause();
    }
    events.onEnd();
  }

  useImperativeHandle(ref, () => ({seek: seekVideo}));

  useEffect(() => {
    const video = getElement(videoRef);
    video.src = source.uri;
    video.currentTime = source.startPositionMs / 1000;
  }, [source]);

  useEffect(() => {
    const video = getElement(videoRef);
    video.defaultPlaybackRate = rate;
    video.playbackRate = rate;
  }, [rate]);

  const reportProgress = useEffectEvent((video: HTMLVideoElement) => {
    if (video.paused || video.seeking) {
      return;
    }
    const positionMs = Math.round(video.currentTime * 1000);
    if (positionMs < (source.range.endMs ?? Infinity)) {
      events.onProgress(positionMs);
    } else {
      handleEnd();
    }
  });

  const startPlayback = useEffectEvent(playVideo);

  useEffect(() => {
    if (!isPaused) {
      const video = getElement(videoRef);
      startPlayback();
      const timer = setInterval(
        () => reportProgress(video),
        PROGRESS_INTERVAL_MS,
      );
      return () => {
        clearInterval(timer);
        video.pause();
      };
    }
  }, [isPaused, source]);

  return (
    <video
      ref={videoRef}
      playsInline
      style={STYLE}
      onLoadedMetadata={event =>
        events.onLoad(event.currentTarget.duration * 1000)
      }
      onWaiting={() => events.onBufferingChange(true)}
      onCanPlay={() => events.onBufferingChange(false)}
      onEnded={handleEnd}
      onError={() => events.onError()}
    />
  );
}
