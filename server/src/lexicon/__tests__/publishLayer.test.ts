import {mkdirSync, mkdtempSync, readdirSync, rmSync, utimesSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';

import {findBuildDirectory, getBuildDirectory} from '../files';
import {deleteOldLayers, publishLayer} from '../publishLayer';

let directory;
let layerDirectory;
const writeFiles = outputDirectory =>
  writeFile(join(outputDirectory, 'data'), '');

function createSubdirectory(name, modifiedAt) {
  mkdirSync(join(directory, name));
  utimesSync(join(directory, name), modifiedAt, modifiedAt);
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'phrasetrail-lexicon-'));
  layerDirectory = getBuildDirectory(directory);
  return () => rmSync(directory, {recursive: true});
});

it('skips a layer that is current', async () => {
  const build = vi.fn(writeFiles);
  await publishLayer(layerDirectory, build);
  await publishLayer(layerDirectory, build);
  expect(build).toHaveBeenCalledOnce();
});

it('hides a layer until it is complete', async () => {
  await publishLayer(layerDirectory, async outputDirectory => {
    await writeFiles(outputDirectory);
    expect(findBuildDirectory(directory)).toBeNull();
  });
  expect(findBuildDirectory(directory)).toBe(layerDirectory);
});

it('leaves no files after a failed build', async () => {
  await expect(
    publishLayer(layerDirectory, () => Promise.reject(new Error('ENOSPC'))),
  ).rejects.toThrow('ENOSPC');
  expect(readdirSync(directory)).toEqual([]);
});

it('keeps one of two concurrent builds', async () => {
  await Promise.all([
    publishLayer(layerDirectory, writeFiles),
    publishLayer(layerDirectory, writeFiles),
  ]);
  expect(readdirSync(directory)).toEqual([basename(layerDirectory)]);
});

it('keeps the two newest versions of a layer, and other directories', () => {
  ['uploads', 'layer-c', 'layer-a', 'layer-b'].forEach(createSubdirectory);
  deleteOldLayers(directory, 'layer-');
  expect(readdirSync(directory)).toEqual(['layer-a', 'layer-b', 'uploads']);
});

it('deletes an abandoned build but not a running one', () => {
  createSubdirectory('layer-a.partial-abandoned', 0);
  createSubdirectory('layer-a.partial-running', new Date());
  deleteOldLayers(directory, 'layer-');
  expect(readdirSync(directory)).toEqual(['layer-a.partial-running']);
});
