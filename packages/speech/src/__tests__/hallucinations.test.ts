import {
  createFakeSpeechRuntime,
  synthesizeFakeSpeech,
} from '@dev/testing/fakeSpeech';

import {decodeTokens} from '../decodeTokens';
import {endsInLoop, isPastAudioEnd} from '../hallucinations';
import {loadSpeechModel} from '../model';

function createAttention(steps) {
  return steps.map(step => new Float32Array(400).fill(1, step, step + 1));
}

describe('endsInLoop', () => {
  it('detects a phrase that repeats after other tokens', () => {
    expect(endsInLoop([9, 8, ...Array(4).fill([3, 4, 5, 6, 7]).flat()])).toBe(
      true,
    );
  });

  it('accepts a word that a speaker says five times', () => {
    expect(endsInLoop(Array(5).fill([3, 4]).flat())).toBe(false);
  });

  it('accepts a sentence that a teacher says three times', () => {
    expect(endsInLoop(Array(3).fill([3, 4, 5, 6, 7, 8]).flat())).toBe(false);
  });
});

describe('isPastAudioEnd', () => {
  it('detects an uncertain token whose attention moves back from the end', () => {
    expect(isPastAudioEnd(createAttention([300, 390, 320]), -2)).toBe(true);
  });

  it('accepts a certain token there', () => {
    expect(isPastAudioEnd(createAttention([300, 390, 320]), -0.1)).toBe(false);
  });

  it('accepts an uncertain last word', () => {
    expect(isPastAudioEnd(createAttention([300, 370, 390]), -2)).toBe(false);
  });

  it('accepts an uncertain word in the middle', () => {
    expect(isPastAudioEnd(createAttention([100, 200, 150]), -2)).toBe(false);
  });
});

it('rejects a decoding with more tokens than anyone can speak', async () => {
  const script = Array.from({length: 60}, (_, index) => `word${index}`);
  const model = await loadSpeechModel(createFakeSpeechRuntime(script));
  const samples = synthesizeFakeSpeech(script).filter(
    (_, index) => index % 10 === 0,
  );

  expect(await decodeTokens(model, samples, [])).toBeNull();
});
