import {createTimeSlicer} from '@core/async';

import {readLines} from '../lines';
import {readParagraphs} from '../paragraphs';

const FIRST_LINES = [
  'The ferry left the harbor before dawn, and only',
  'Captain Reyes knew how long the trip would take.',
  'Most of the passengers slept on the upper deck',
  'until a cold rain drove them all down the stairs.',
];
const SECOND_LINES = [
  'By noon the island had come into view, green and',
  'very small.',
];
const PARAGRAPHS = [FIRST_LINES.join(' '), SECOND_LINES.join(' ')];
const WRAPPED_LINES = [...FIRST_LINES, '', ...SECOND_LINES];

async function getParagraphs(text: string): Promise<string[]> {
  const yieldIfDue = createTimeSlicer();
  const lines = await readLines(text, yieldIfDue);
  const paragraphs = await readParagraphs(lines, yieldIfDue);
  return paragraphs.map(paragraph => paragraph.text);
}

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
  ['CR', '\r'],
  ['trailing spaces', '  \n'],
  ['double spacing', '\n\n'],
])('reflows hard-wrapped text with %s', async (_name, lineEnding) => {
  expect(await getParagraphs(WRAPPED_LINES.join(lineEnding))).toEqual(
    PARAGRAPHS,
  );
});

test.each(['    ', '\t', '\u3000\u3000'])(
  'starts a paragraph at the indent %j',
  async indent => {
    const text = [FIRST_LINES, SECOND_LINES]
      .map(lines => indent + lines.join('\n'))
      .join('\n');
    expect(await getParagraphs(text)).toEqual(PARAGRAPHS);
  },
);

test('ends a wrapped paragraph at a short line', async () => {
  const text = [...SECOND_LINES, ...FIRST_LINES].join('\n');
  expect(await getParagraphs(text)).toEqual([PARAGRAPHS[1], PARAGRAPHS[0]]);
});

test.each([
  ['one paragraph a line', PARAGRAPHS],
  [
    'verse',
    [
      'The river runs below the quiet hill,',
      'The wooden mill wheel turns no more',
      'And all the fields are lying still.',
    ],
  ],
  [
    'a list',
    [
      'Before the trip, remember to pack',
      '- a warm coat for the upper deck',
      '- a map',
    ],
  ],
  ['a list of phrases', ['give in', 'take off', 'look after']],
  ['a glossary', ['abandon v. 放弃', 'abroad adv. 在国外']],
  ['a lowercase chat', ['are you coming to the party tonight', 'yeah']],
  [
    'bilingual text',
    ['We are almost at the top of the hill', '我们马上就要到山顶了'],
  ],
])('keeps the lines of %s', async (_name, lines) => {
  expect(await getParagraphs(lines.join('\n'))).toEqual(lines);
});

test('keeps the lines of verse inside wrapped prose', async () => {
  const verse = ['Row, boys, row,', 'and home we go.'];
  const text = [...WRAPPED_LINES, '', ...verse].join('\n');
  expect(await getParagraphs(text)).toEqual([...PARAGRAPHS, ...verse]);
});

test('resolves hyphens at line ends', async () => {
  const text = 'It was a signi\uFB01-\ncant step for a self-\ntaught painter.';
  expect(await getParagraphs(text)).toEqual([
    'It was a significant step for a self-taught painter.',
  ]);
});

test('spells a split word as the rest of the text does', async () => {
  const [paragraph] = await getParagraphs(
    'Join the co-\nop.\n\nThe co-op is new.',
  );
  expect(paragraph).toBe('Join the co-op.');
});

test('removes emphasis marks', async () => {
  expect(await getParagraphs('_I_ said “_not now_”, **twice**.')).toEqual([
    'I said “not now”, twice.',
  ]);
});

test('keeps underscores in names and blanks', async () => {
  const text = 'Set max_row_count to ____ or __.';
  expect(await getParagraphs(text)).toEqual([text]);
});

test('keeps every hyphen in text that breaks only in compounds', async () => {
  const text = `${'The co-op is a co-\nop.\n\n'.repeat(3)}An ash-\nbox.`;
  expect((await getParagraphs(text)).pop()).toBe('An ash-box.');
});

test('joins a word that is split at a soft hyphen', async () => {
  expect(await getParagraphs('The har\u00AD\nbor.')).toEqual(['The harbor.']);
});

test('reflows lines that end in invisible characters', async () => {
  expect(await getParagraphs(SECOND_LINES.join('\u200B\n'))).toEqual([
    PARAGRAPHS[1],
  ]);
});
