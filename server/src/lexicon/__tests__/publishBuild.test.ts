import {mkdirSync, mkdtempSync, readdirSync, rmSync, utimesSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';

import {publishBuild} from '../ensureLexiconBuilt';
import {findBuildDirectory, getBuildDirectory} from '../files';

let directory;
const writeFiles = outputDirectory =>
  writeFile(join(outputDirectory, 'data'), '');

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'phrasetrail-lexicon-'));
  return () => rmSync(directory, {recursive: true});
});

it('skips a build that is current', async () => {
  const build = vi.fn(writeFiles);
  await publishBuild(directory, build);
  await publishBuild(directory, build);
  expect(build).toHaveBeenCalledOnce();
});

it('hides a build until it is complete', async () => {
  await publishBuild(directory, async outputDirectory => {
    await writeFiles(outputDirectory);
    expect(findBuildDirectory(directory)).toBeNull();
  });
  expect(findBuildDirectory(directory)).toBe(getBuildDirectory(directory));
});

it('leaves no files after a failed build', async () => {
  await expect(
    publishBuild(directory, () => Promise.reject(new Error('ENOSPC'))),
  ).rejects.toThrow('ENOSPC');
  expect(readdirSync(directory)).toEqual([]);
});

it('keeps one of two concurrent builds', async () => {
  await Promise.all([
    publishBuild(directory, writeFiles),
    publishBuild(directory, writeFiles),
  ]);
  expect(readdirSync(directory)).toEqual([
    basename(getBuildDirectory(directory)),
  ]);
});

it('deletes old builds and no other directory', async () => {
  for (const name of ['lexicon-build-0-00', 'uploads']) {
    mkdirSync(join(directory, name));
    utimesSync(join(directory, name), 0, 0);
  }
  await publishBuild(directory, writeFiles);
  expect(readdirSync(directory)).toEqual([
    basename(getBuildDirectory(directory)),
    'uploads',
  ]);
});
