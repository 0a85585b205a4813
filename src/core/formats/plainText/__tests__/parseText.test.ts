import {MAX_SENTENCES_PER_SOURCE} from '@phrasetrail/corpus';

import {MAX_TEXT_BYTES} from '../../limits';
import {parseText} from '../parseText';

const PROSE =
  'The ferry left the harbor before dawn, and nobody on board knew how long the trip would take.';

function parseParagraphs(...paragraphs: string[]) {
  return parseText(paragraphs.join('\n\n'));
}

test('a sentence with abbreviations is one Sentence', async () => {
  const text = 'Mr. Smith went to the U.S. today.';
  expect(await parseText(text)).toEqual({
    title: 'Mr. Smith went to the U.S. today',
    sections: [{title: null, firstSentenceIndex: 0}],
    sentences: [
      {
        paragraphIndex: 0,
        isHeading: false,
        text,
        translation: null,
        startMs: null,
        endMs: null,
        audioPath: null,
        page: null,
        locator: null,
      },
    ],
    wordCount: 8,
  });
});

describe('headings', () => {
  test.each([
    'Chapter 2',
    'CHAPTER XIV.',
    'Chapter Twenty-One: The Storm',
    'Lesson 3 A long trip',
    'IV. THE STORM',
    '12',
    'Epilogue',
    '第二章 风暴',
    '# The Storm',
  ])('%j starts a section', async heading => {
    const {sections} = await parseParagraphs(PROSE, heading, PROSE);
    expect(sections[1]).toEqual({
      title: heading.replace('# ', ''),
      firstSentenceIndex: 1,
    });
  });

  test.each([
    'Chapter 3 explains it all.',
    'Part one of the plan failed.',
    'Book A Room Now',
    'Weather at sea',
  ])('%j starts no section', async line => {
    expect((await parseParagraphs(PROSE, line, PROSE)).sections).toHaveLength(
      1,
    );
  });

  test('a short unpunctuated line above prose is a heading', async () => {
    const {sentences} = await parseParagraphs(PROSE, 'Weather at sea', PROSE);
    expect(sentences.map(({isHeading}) => isHeading)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('a quoted signature is no heading', async () => {
    const {sentences} = await parseParagraphs(PROSE, '“ANA REYES”', PROSE);
    expect(sentences[1].isHeading).toBe(false);
  });

  test.each([
    ['the first chapter', []],
    ['an untitled preface', [PROSE]],
  ])(
    'a table of contents above %s creates no chapters',
    async (_name, preface) => {
      const {sections} = await parseParagraphs(
        'Contents',
        'Chapter 1\nChapter 2\nChapter 3\nEpilogue',
        ...preface,
        'Chapter 1',
        PROSE,
        'Chapter 2',
        PROSE,
      );
      expect(sections.map(({title}) => title)).toEqual([
        'Contents',
        'Chapter 1',
        'Chapter 2',
      ]);
    },
  );
});

describe('Project Gutenberg', () => {
  const BOOK = [
    'Title: The Ferry\n       and Other Stories',
    '*** START OF THE PROJECT GUTENBERG EBOOK THE FERRY ***',
    'Produced by Ana Reyes and\nher friends',
    '[Illustration]',
    'We left--at last.',
    '*** END OF THE PROJECT GUTENBERG EBOOK THE FERRY ***',
    'The license follows.',
  ];

  test('only the text of the book is kept', async () => {
    const {sentences} = await parseParagraphs(...BOOK);
    expect(sentences.map(({text}) => text)).toEqual(['We left—at last.']);
  });

  test('the title comes from the header', async () => {
    expect((await parseParagraphs(...BOOK)).title).toBe(
      'The Ferry and Other Stories',
    );
  });
});

describe('title', () => {
  test.each([
    [
      'is a heading on the first line',
      `The Ferry\n${PROSE}`,
      'a.txt',
      'The Ferry',
    ],
    ['is otherwise the file name', PROSE, '六级 100% #2.txt', '六级 100% #2'],
    ['is not a chapter heading', `Chapter 1\n\n${PROSE}`, 'Ferry.txt', 'Ferry'],
    [
      'is not the first item of a list',
      'Apple\nPear\nPlum',
      'Fruit.txt',
      'Fruit',
    ],
    [
      'is the first words of pasted text',
      PROSE,
      undefined,
      'The ferry left the harbor before dawn, and…',
    ],
  ])('%s', async (_name, text, fileName, expected) => {
    expect((await parseText(text, {fileName})).title).toBe(expected);
  });
});

describe('errors', () => {
  test.each([
    ['invisible text', 'empty', ' \n\u200B\n'],
    ['Chinese text', 'noEnglish', '别放弃，我们快到了。'],
    [
      'a Chinese book with one Latin word',
      'noEnglish',
      `TXT${'我们快到了。'.repeat(100)}`,
    ],
    ['text over the size limit', 'tooLarge', 'a'.repeat(MAX_TEXT_BYTES + 1)],
  ])('rejects %s as %s', async (_name, code, text) => {
    await expect(parseText(text)).rejects.toMatchObject({code});
  });

  test('rejects text over the sentence limit', async () => {
    await expect(
      parseText('Go! '.repeat(MAX_SENTENCES_PER_SOURCE + 1)),
    ).rejects.toMatchObject({code: 'tooManySentences'});
  });
});
