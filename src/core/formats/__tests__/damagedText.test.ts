import {buildSrt} from '@dev/testing/subtitles';

import {parseFile, parseText, readWordTable} from '..';

const colorText = text => `\x1B[1;31m${text}\x1B(B\x1B[m\x1B[K`;

describe('terminal color codes', () => {
  const sentence = `The ${colorText('tide')} came ${colorText('in')}.`;

  test.each([
    ['notes.txt', sentence],
    ['episode.srt', buildSrt([sentence])],
  ])('are removed from %s', async (fileName, content) => {
    const {sentences} = await parseFile(fileName, Buffer.from(content));
    expect(sentences).toMatchObject([{text: 'The tide came in.'}]);
  });

  test('are removed from pasted text', async () => {
    const {sentences} = await parseText(sentence);
    expect(sentences).toMatchObject([{text: 'The tide came in.'}]);
  });

  test('are removed from a word list', () => {
    const {rows} = readWordTable(`${colorText('tide')}\t潮水`);
    expect(rows).toEqual([['tide', '潮水']]);
  });
});

test.each([
  ['an invalid byte', [0xff]],
  ['a truncated character', [0xe6, 0xbd]],
])('%s inside a UTF-8 file leaves its Chinese intact', async (_, bytes) => {
  const content = Buffer.concat([
    Buffer.from('We set off at dawn.\n我们天亮出发了。\n\nThe tide '),
    Buffer.from(bytes),
    Buffer.from(' came in.\n'),
  ]);
  expect((await parseFile('notes.txt', content)).sentences).toMatchObject([
    {text: 'We set off at dawn.', translation: '我们天亮出发了。'},
    {text: 'The tide \uFFFD came in.'},
  ]);
});
