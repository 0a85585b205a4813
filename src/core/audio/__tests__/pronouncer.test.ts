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
