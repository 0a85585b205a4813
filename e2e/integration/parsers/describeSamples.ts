import fc from 'fast-check';
import {afterAll, expect, test} from 'vitest';

import {applyMutations, mutationsArbitrary} from './mutations';
import type {Sample} from './sample';
import {createSandbox} from './sandbox';

const RUN_COUNT = Number(process.env.PARSER_RUN_COUNT ?? 10);
const SEED = Number(process.env.PARSER_SEED ?? 1);
/** The sandbox limits each run instead. */
const NO_TIMEOUT = 0;

export function describeSamples(workerName: string, samples: Sample[]) {
  const sandbox = createSandbox(workerName);
  afterAll(sandbox.stopWorker);

  const parseContent = (sample: Sample, content: Buffer) =>
    sandbox.parseFiles(sample.parserName, sample.buildFiles(content));

  test.each(samples)('$name is valid before mutation', async sample => {
    expect(await parseContent(sample, sample.content)).toBeNull();
  });

  test.each(samples)(
    'a mutated $name gives a valid result or a product error',
    sample =>
      fc.assert(
        fc.asyncProperty(mutationsArbitrary, async mutations => {
          await parseContent(sample, applyMutations(sample.content, mutations));
        }),
        {
          seed: SEED + samples.indexOf(sample),
          numRuns: Math.ceil(RUN_COUNT * (sample.runRatio ?? 1)),
        },
      ),
    NO_TIMEOUT,
  );
}
