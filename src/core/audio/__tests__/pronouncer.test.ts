import {createFakeSpeechSynthesizer} from '@dev/testing/platformFakes';

import {createPronouncer} from '..';

test('of two requests in quick succession only the second is spoken', async () => {
  const speech = createFakeSpeechSynthesizer();
  const pronouncer = createPronouncer(speech, () => 'en-GB');

  await Promise.all([pronouncer.speak('first'), pronouncer.speak('second')]);

  expect(speech.utterances).toEqual([{text: 'second', voice: 'en-GB'}]);
});

test('a missing speech engine is reported without a rejection', async () => {
  const speech = {
    speak: () => Promise.reject(new Error('no_engine')),
    stop: async () => undefined,
  };
  const pronouncer = createPronouncer(speech, () => 'en-US');

  await pronouncer.speak('word');

  expect(pronouncer.store.getState()).toEqual({
    speakingText: null,
    recording: null,
    isUnavailable: true,
  });
});

test('a recording stops the current utterance', () => {
  const speech = {speak: () => new Promise(() => {}), stop: jest.fn()};
  const pronouncer = createPronouncer(speech, () => 'en-US');
  void pronouncer.speak('harbor');
  speech.stop.mockClear();

  pronouncer.playRecording('file:///harbor.mp3');

  expect(speech.stop).toHaveBeenCalledTimes(1);
});

test.each(['speak', 'stop'])('%s ends the current recording', async method => {
  const speech = createFakeSpeechSynthesizer();
  const pronouncer = createPronouncer(speech, () => 'en-US');
  pronouncer.playRecording('file:///harbor.mp3');

  await pronouncer[method]('harbor');

  expect(pronouncer.store.getState().recording).toBeNull();
});
