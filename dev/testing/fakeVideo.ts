import {useImperativeHandle, useLayoutEffect} from 'react';

import type {VideoProps} from '@core/platform';

/** A Video that plays nothing. A test reads its `props` and calls the event handlers in them. */
export function createFakeVideo() {
  function FakeVideo(props: VideoProps) {
    const {ref, source, onLoad, onProgress} = props;
    useImperativeHandle(ref, () => ({seek: onProgress}));
    useLayoutEffect(() => onLoad(FakeVideo.durationMs), [onLoad, source]);
    useLayoutEffect(() => {
      FakeVideo.props = props;
      return () => {
        FakeVideo.props = null;
      };
    });
    return null;
  }
  /** Null while no player is mounted. */
  FakeVideo.props = null as VideoProps | null;
  FakeVideo.durationMs = 600_000;
  return FakeVideo;
}
