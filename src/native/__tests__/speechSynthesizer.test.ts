import {EventEmitter} from 'node:events';

import Tts from '@iternio/react-native-tts';
import {Platform} from 'react-native';

import {createSpeechSynthesizer} from '../speechSynthesizer';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('@iternio/react-native-tts', () => ({}));

let engineEvents;
let speech;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getSpokenTexts = () => Tts.speak.mock.calls.map(([text]) => text);

async function startSpeaking(text, voice = 'en-US') {
  const completion = speech.speak(text, voice);
  await flushPromises();
  return {completion};
}

beforeEach(() => {
  jest.useFakeTimers();
  Platform.OS = 'android';
  engineEvents = new EventEmitter();
  for (const method of [
    'getInitStatus',
    'setIgnoreSilentSwitch',
    'setDucking',
    'setDefaultLanguage',
    'speak',
    'stop',
  ]) {
    Tts[method] = jest.fn().mockResolvedValue(true);
  }
  Tts.addEventListener = (type, listener) => {
    engineEvents.on(type, listener);
    return {remove: () => engineEvents.off(type, listener)};
  };
  speech = createSpeechSynthesizer();
});

afterEach(() => jest.useRealTimers());

test('ignores the silent switch before the first utterance', async () => {
  await startSpeaking('trail');

  expect(Tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  expect(Tts.setIgnoreSilentSwitch.mock.invocationCallOrder[0]).toBeLessThan(
    Tts.speak.mock.invocationCallOrder[0],
  );
});

test('ducks the audio of other apps', async () => {
  await startSpeaking('trail');

  expect(Tts.setDucking).toHaveBeenCalledWith(true);
});

test('falls back to the American voice when the British one is missing', async () => {
  Tts.setDefaultLanguage.mockRejectedValueOnce({code: 'lang_missing_data'});

  await startSpeaking('trail', 'en-GB');

  expect(Tts.setDefaultLanguage.mock.calls).toEqual([['en-GB'], ['en-US']]);
  expect(getSpokenTexts()).toEqual(['trail']);
});

test('rejects when there is no English voice', async () => {
  Tts.setDefaultLanguage.mockRejectedValue({code: 'lang_not_supported'});

  await expect(speech.speak('trail', 'en-US')).rejects.toEqual({
    code: 'lang_not_supported',
  });
});

test('rejects when there is no engine', async () => {
  Tts.getInitStatus.mockRejectedValue({code: 'no_engine'});

  await expect(speech.speak('trail', 'en-US')).rejects.toEqual({
    code: 'no_engine',
  });
});

test('stops without an error when there is no engine', async () => {
  Tts.stop.mockRejectedValue({code: 'no_engine'});

  await expect(speech.stop()).resolves.toBeUndefined();
});

test('rejects when the engine refuses the text', async () => {
  Tts.speak.mockRejectedValue({code: 'invalid_request'});

  await expect(speech.speak('trail', 'en-US')).rejects.toEqual({
    code: 'invalid_request',
  });
});

test('rejects when synthesis fails', async () => {
  const {completion} = await startSpeaking('trail');

  engineEvents.emit('tts-error');

  await expect(completion).rejects.toThrow('tts-error');
});

test('subscribes only to events that iOS declares', async () => {
  Platform.OS = 'ios';

  await startSpeaking('trail');

  expect(engineEvents.eventNames()).toEqual(['tts-finish', 'tts-cancel']);
});

test('removes its listeners when the utterance finishes', async () => {
  const {completion} = await startSpeaking('trail');

  engineEvents.emit('tts-finish');
  await completion;

  expect(engineEvents.eventNames()).toEqual([]);
});

test('starts an utterance only after the previous one is canceled', async () => {
  await startSpeaking('first');
  await startSpeaking('second');
  expect(getSpokenTexts()).toEqual(['first']);

  engineEvents.emit('tts-cancel');
  await flushPromises();

  expect(getSpokenTexts()).toEqual(['first', 'second']);
});

test('speaks only the latest of concurrent requests', async () => {
  await Promise.all([startSpeaking('first'), startSpeaking('second')]);

  expect(getSpokenTexts()).toEqual(['second']);
});

test('speaks nothing when stopped during engine initialization', async () => {
  await Promise.all([speech.speak('trail', 'en-US'), speech.stop()]);

  expect(getSpokenTexts()).toEqual([]);
});

test('resolves a stopped utterance for which the engine sends no event', async () => {
  const {completion} = await startSpeaking('trail');

  await Promise.all([speech.stop(), jest.runAllTimersAsync()]);

  await expect(completion).resolves.toBeUndefined();
});
