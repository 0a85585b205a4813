import {createPlayback, createPronouncer, isPlayerPaused} from '..';

const SOURCE = {
  uri: 'file:///episode.mp3',
  range: {startMs: 10_000, endMs: 60_000},
  startPositionMs: 42_000,
};

function createSession() {
  return {playsInBackground: true, onEnd: jest.fn(), onError: jest.fn()};
}

/** An utterance of this pronouncer lasts until it is stopped. */
function startPlayback() {
  const pronouncer = createPronouncer(
    {speak: () => new Promise(() => {}), stop: async () => undefined},
    () => 'en-US',
  );
  const playback = createPlayback(pronouncer);
  const session = createSession();
  const seek = jest.fn();
  playback.setVideoHandle({seek});
  playback.start(session, SOURCE);
  playback.videoEvents.onLoad();
  return {
    playback,
    pronouncer,
    session,
    seek,
    events: playback.videoEvents,
    isAudible: () => !isPlayerPaused(playback.store.getState()),
    getPositionMs: () => playback.positionStore.getState().positionMs,
  };
}

describe('one sound at a time', () => {
  test('the player is silent for the duration of a recording', async () => {
    const {pronouncer, isAudible} = startPlayback();

    pronouncer.playRecording('file:///harbor.mp3');
    expect(isAudible()).toBe(false);

    await pronouncer.stop();
    expect(isAudible()).toBe(true);
  });

  test('the player is silent for the duration of an utterance', async () => {
    const {pronouncer, isAudible} = startPlayback();

    void pronouncer.speak('harbor');
    expect(isAudible()).toBe(false);

    await pronouncer.stop();
    expect(isAudible()).toBe(true);
  });

  test('a new session stops an utterance before it sounds', async () => {
    const {playback, pronouncer, isAudible} = startPlayback();
    void pronouncer.speak('harbor');

    playback.start(createSession(), SOURCE);
    expect(isAudible()).toBe(false);

    await new Promise(setImmediate);
    expect(isAudible()).toBe(true);
  });

  test('a lookup stays silent after its utterance and resumes at the same position', async () => {
    const {playback, pronouncer, isAudible, getPositionMs} = startPlayback();
    const endSuspension = playback.suspend();
    void pronouncer.speak('harbor');
    await pronouncer.stop();
    expect(isAudible()).toBe(false);

    endSuspension();

    expect([isAudible(), getPositionMs()]).toEqual([true, 42_000]);
  });

  test('a lookup does not resume a paused player', () => {
    const {playback, isAudible} = startPlayback();
    playback.pause();

    playback.suspend()();

    expect(isAudible()).toBe(false);
  });

  test('a replaced session cannot stop its successor', () => {
    const {playback, session, isAudible} = startPlayback();
    playback.start(createSession(), SOURCE);

    playback.stop(session);

    expect(isAudible()).toBe(true);
  });
});

describe('interruptions', () => {
  test('playback pauses on a loss of audio focus and resumes on its return', () => {
    const {events, isAudible} = startPlayback();

    events.onAudioFocusChange(false);
    expect(isAudible()).toBe(false);

    events.onAudioFocusChange(true);
    expect(isAudible()).toBe(true);
  });

  test('the return of audio focus does not resume a paused player', () => {
    const {playback, events, isAudible} = startPlayback();
    playback.pause();

    events.onAudioFocusChange(false);
    events.onAudioFocusChange(true);

    expect(isAudible()).toBe(false);
  });

  test('playback stays paused if headphones are unplugged during a call', () => {
    const {playback, events} = startPlayback();

    events.onAudioFocusChange(false);
    events.onAudioBecomingNoisy();
    events.onAudioFocusChange(true);

    expect(playback.store.getState().isPlaying).toBe(false);
  });

  test('a pause on the lock screen changes the play button', () => {
    const {playback, events} = startPlayback();

    events.onPausedChange(true);

    expect(playback.store.getState().isPlaying).toBe(false);
  });

  test('an error closes the session and notifies its owner', () => {
    const {playback, events, session} = startPlayback();

    events.onError();

    expect(playback.store.getState().session).toBeNull();
    expect(session.onError).toHaveBeenCalledTimes(1);
  });
});

describe('position', () => {
  test('progress does not notify the subscribers of the state', () => {
    const {playback, events, getPositionMs} = startPlayback();
    const listener = jest.fn();
    playback.store.subscribe(listener);

    events.onProgress(42_100);

    expect(getPositionMs()).toBe(42_100);
    expect(listener).not.toHaveBeenCalled();
  });

  test('progress from before a seek is ignored', () => {
    const {playback, events, getPositionMs} = startPlayback();

    playback.seek(20_000);
    events.onProgress(42_100);

    expect(getPositionMs()).toBe(20_000);
  });

  test('progress is accepted after a period without events', () => {
    const {playback, events, getPositionMs} = startPlayback();

    playback.seek(20_000);
    [50_000, 50_100, 50_200, 50_300].forEach(events.onProgress);

    expect(getPositionMs()).toBe(50_300);
  });

  test('a seek is clamped to the range', () => {
    const {playback, seek} = startPlayback();

    playback.seek(0);

    expect(seek).toHaveBeenCalledWith(10_000);
  });

  test('a seek waits until the source has loaded', () => {
    const {playback, events, seek} = startPlayback();
    playback.loadSource({...SOURCE, uri: 'file:///next.mp3'});

    playback.seek(20_000);
    expect(seek).not.toHaveBeenCalled();

    events.onLoad();
    expect(seek).toHaveBeenCalledWith(20_000);
  });
});
