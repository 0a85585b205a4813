import {execFileSync} from 'node:child_process';

import {SERVER_DIRECTORY} from '../../../src/paths';

test('prints one JSON line for each input line, blank lines included', () => {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'dev/commands/extract.ts'],
    {
      cwd: SERVER_DIRECTORY,
      input: 'Give it up.\r\n\r\nA cat',
      encoding: 'utf8',
    },
  );
  expect(output.split('\n')).toEqual([
    '{"phrases":[{"lemma":"give up","spans":[[0,4],[8,10]]}]}',
    '{"phrases":[]}',
    '{"phrases":[{"lemma":"cat","spans":[[2,5]]}]}',
    '',
  ]);
});
