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
  ...events
}: VideoProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      getElement(videoRef).currentTime = positionMs / 1000;
    },
  }));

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
      video.pause();
      events.onEnd();
    }
  });

  // Other rejections are an interrupted start, or are also an `error` event.
  const handlePlayRejection = useEffectEvent((error: DOMException) => {
    if (error.name === 'NotAllowedError') {
      events.onPausedChange(true);
    }
  });

  useEffect(() => {
    if (!isPaused) {
      const video = getElement(videoRef);
      video.play().catch(error => handlePlayRejection(error));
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
      onLoadedMetadata={() => events.onLoad()}
      onEnded={() => events.onEnd()}
      onError={() => events.onError()}
    />
  );
}
