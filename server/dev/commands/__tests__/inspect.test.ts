import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {SERVER_DIRECTORY} from '../../../src/paths';
import {buildMdx} from '../../testing/buildMdict';
import {buildPdf, layOutLines} from '../../testing/buildPdf';
import {synthesizeSpeech} from '../../testing/speechFiles';

const directory = mkdtempSync(join(tmpdir(), 'phrasetrail-inspect-'));
afterAll(() => rmSync(directory, {recursive: true}));

function inspectFile(fileName, bytes) {
  writeFileSync(join(directory, fileName), bytes);
  const {status, stdout} = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/commands/inspect.ts', fileName],
    {
      cwd: SERVER_DIRECTORY,
      env: {...process.env, INIT_CWD: directory},
      encoding: 'utf8',
    },
  );
  return {status, output: JSON.parse(stdout)};
}

test("prints the sentences of a PDF in the caller's directory", async () => {
  const text = 'The harbor was calm.';
  const bytes = await buildPdf({pages: [layOutLines([text])]});
  expect(inspectFile('阅读 100% #2.pdf', bytes).output).toEqual({
    title: '阅读 100% #2',
    sentences: [{text, translation: null, startMs: null, endMs: null, page: 1}],
  });
});

test('prints an error and exits with 1 for a damaged PDF', () => {
  expect(inspectFile('damaged.pdf', '%PDF-1.7')).toEqual({
    status: 1,
    output: {error: expect.stringMatching(/^damaged: /)},
  });
});

test('prints the timed sentences of an audio file', () => {
  const text = 'Good morning and welcome to the program.';
  const bytes = readFileSync(
    synthesizeSpeech(text, join(directory, 'speech.mp3')),
  );
  expect(inspectFile('Episode 1.MP3', bytes).output).toEqual({
    title: 'Episode 1',
    sentences: [
      {
        text,
        translation: null,
        startMs: expect.any(Number),
        endMs: expect.any(Number),
        page: null,
      },
    ],
  });
});

test('prints the name and entry count of a dictionary', () => {
  const {output} = inspectFile('a.mdx', buildMdx([['tide', '潮']]));
  expect(output).toEqual({name: 'Harbor Dictionary', entryCount: 1});
});
