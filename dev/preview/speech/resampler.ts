import {SAMPLE_RATE} from '@phrasetrail/speech';

/** Mirrors Android's Resampler.kt, so that the preview's model hears what a phone's does. */
export function createResampler(onSample: (sample: number) => void) {
  let weightedSum = 0;
  let filledTicks = 0;

  return function addSample(sample: number, inputRate: number): void {
    let remainingTicks = SAMPLE_RATE;
    while (remainingTicks > 0) {
      const ticks = Math.min(remainingTicks, inputRate - filledTicks);
      weightedSum += sample * ticks;
      filledTicks += ticks;
      remainingTicks -= ticks;
      if (filledTicks === inputRate) {
        onSample(weightedSum / inputRate);
        weightedSum = 0;
        filledTicks = 0;
      }
    }
  };
}
