import {openContiguousAudio} from '../localAudio';

/** Each chunk has one second of the value 1. Resolves with the [value, durationMs] of each read. */
async function readChunks(chunkStartsMs, startMs = 0) {
  const chunks = chunkStartsMs.map(chunkStartMs => ({
    startMs: chunkStartMs,
    samples: new Float32Array(16_000).fill(1),
  }));
  const stream = {read: async () => chunks.shift() ?? null};
  const audio = await openContiguousAudio(
    {open: async () => stream},
    'audio',
    startMs,
  );
  const reads = [];
  let samples = await audio.readSamples();
  while (samples) {
    reads.push([samples[0], samples.length / 16]);
    samples = await audio.readSamples();
  }
  return reads.filter(([, durationMs]) => durationMs > 0);
}

test('drops the samples before the start position', async () => {
  expect(await readChunks([3000, 4000, 5000], 4250)).toEqual([
    [1, 750],
    [1, 1000],
  ]);
});

test('fills a late start with silence, one second at a time', async () => {
  expect(await readChunks([1500])).toEqual([
    [0, 1000],
    [0, 500],
    [1, 1000],
  ]);
});

test('fills a gap between chunks with silence', async () => {
  expect(await readChunks([0, 1300])).toEqual([
    [1, 1000],
    [0, 300],
    [1, 1000],
  ]);
});

test('ignores the rounding of timestamps', async () => {
  expect(await readChunks([1, 999])).toEqual([
    [1, 1000],
    [1, 1000],
  ]);
});
