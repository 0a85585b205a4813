import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';

import {NativeVideo} from '../NativeVideo';

jest.mock('react-native-video', () => 'Video');

const SOURCE = {
  uri: 'file:///one.mp3',
  range: {startMs: 10_000, endMs: 20_000},
  startPositionMs: 12_000,
};

afterEach(() => jest.restoreAllMocks());

function renderPlayingVideo(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const commands = {
    seek: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
    setSource: jest.fn(),
  };
  const props = {
    ref: createRef(),
    source: SOURCE,
    isPaused: false,
    rate: 1,
    playsInBackground: true,
    onProgress: jest.fn(),
    onPausedChange: jest.fn(),
  };
  render(<NativeVideo {...props} />, {createNodeMock: () => commands});

  function emitEvent(name, event?) {
    act(() => screen.root.props[name]?.(event));
  }
  function emitPlayState(isPlaying) {
    emitEvent('onPlaybackStateChanged', {isPlaying});
    emitEvent('onReadyForDisplay');
  }
  function updateProps(changes) {
    screen.rerender(<NativeVideo {...props} {...changes} />);
  }
  emitEvent('onLoadStart');
  emitPlayState(true);
  return {props, commands, emitEvent, emitPlayState, updateProps};
}

test.each([
  ['ios', 14],
  ['android', 4],
])('on %s, a seek to 14 s in a crop from 10 s is to %d s', (os, expected) => {
  const {props, commands} = renderPlayingVideo(os);

  props.ref.current.seek(14_000);

  expect(commands.seek).toHaveBeenCalledWith(expected);
});

describe.each(['ios', 'android'])('on %s', os => {
  test('progress counts from the start of the file', () => {
    const {props, emitEvent} = renderPlayingVideo(os);

    emitEvent('onProgress', {currentTime: 2.5});

    expect(props.onProgress).toHaveBeenCalledWith(12_500);
  });

  test('a new source is loaded by a command and not by a prop', () => {
    const {commands, updateProps} = renderPlayingVideo(os);

    updateProps({source: {...SOURCE, uri: 'file:///two.mp3'}});

    expect(commands.setSource.mock.calls).toMatchObject([
      [{uri: 'file:///two.mp3', cropStart: 10_000, cropEnd: 20_000}],
    ]);
    expect(screen.root.props.source.uri).toBe(SOURCE.uri);
  });

  test('a pause and a resume on the lock screen are reported', () => {
    const {props, emitPlayState, updateProps} = renderPlayingVideo(os);

    emitPlayState(false);
    updateProps({isPaused: true});
    emitPlayState(true);

    expect(props.onPausedChange.mock.calls).toEqual([[true], [false]]);
  });

  test('the late events of a quick pause and resume are not reported', () => {
    const {props, emitPlayState, updateProps} = renderPlayingVideo(os);

    updateProps({isPaused: true});
    updateProps({isPaused: false});
    emitPlayState(false);
    emitPlayState(true);

    expect(props.onPausedChange).not.toHaveBeenCalled();
  });
});

test('buffering on Android is not reported as a pause', () => {
  const {props, emitEvent} = renderPlayingVideo('android');

  emitEvent('onPlaybackStateChanged', {isPlaying: false});

  expect(props.onPausedChange).not.toHaveBeenCalled();
});

test('a seek on iOS is not reported as a pause', () => {
  const {props, emitPlayState} = renderPlayingVideo('ios');

  props.ref.current.seek(14_000);
  emitPlayState(false);

  expect(props.onPausedChange).not.toHaveBeenCalled();
});

test('a paused player on iOS receives a new rate only when it resumes', () => {
  const {updateProps} = renderPlayingVideo('ios');

  updateProps({isPaused: true, rate: 2});
  expect(screen.root.props.rate).toBe(1);

  updateProps({isPaused: false, rate: 2});
  expect(screen.root.props.rate).toBe(2);
});
