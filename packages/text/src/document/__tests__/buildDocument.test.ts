import {buildDocument} from '../buildDocument';

const OPTIONS = {
  maxSentenceCount: 10_000,
  maxSentenceLength: 100,
  maxSectionCount: 20,
  maxTitleLength: 50,
  yieldIfDue: async () => {},
};

/** A string stands for a paragraph. */
function buildContent(items, overrides = {}) {
  const blocks = items.map(item =>
    typeof item === 'string' ? {kind: 'paragraph', text: item} : item,
  );
  return buildDocument(blocks, {...OPTIONS, ...overrides});
}

function createHeading(text: string, kind = 'heading') {
  return {kind, text};
}

describe('sentences', () => {
  test('sentences of one block share a paragraph index', async () => {
    const {sentences} = await buildContent([
      'We left. It rained.',
      'We came back.',
    ]);
    expect(sentences.map(({paragraphIndex}) => paragraphIndex)).toEqual([
      0, 0, 1,
    ]);
  });

  test('a heading is one sentence', async () => {
    const {sentences} = await buildContent([createHeading('Stop! Thief')]);
    expect(sentences).toMatchObject([{text: 'Stop! Thief', isHeading: true}]);
  });

  test('a sentence over the length limit is split between words', async () => {
    const {sentences} = await buildContent(['on and on and on it went'], {
      maxSentenceLength: 15,
    });
    expect(sentences.map(({text}) => text)).toEqual([
      'on and on and',
      'on it went',
    ]);
  });

  test('only English words are counted', async () => {
    expect((await buildContent(['It is well-known.', '好 42'])).wordCount).toBe(
      3,
    );
  });

  test('too many sentences give null', async () => {
    expect(
      await buildContent(['Go. Go. Go.'], {maxSentenceCount: 2}),
    ).toBeNull();
  });

  test('one very long paragraph is split in several steps', async () => {
    const yieldIfDue = jest.fn();
    await buildContent(['The cat walked outside. '.repeat(8000).trim()], {
      yieldIfDue,
    });
    expect(yieldIfDue.mock.calls.length).toBeGreaterThan(5);
  });
});

describe('sections', () => {
  test.each([
    [
      'a heading starts a section',
      ['Go.', createHeading('Two'), 'Go.'],
      [
        [null, 0],
        ['Two', 1],
      ],
    ],
    [
      'a subheading starts no section',
      ['Go.', createHeading('Tips', 'subheading'), 'Go.'],
      [[null, 0]],
    ],
    [
      'consecutive headings start one section',
      [createHeading('Part 1'), createHeading('One'), 'Go.'],
      [['One', 0]],
    ],
    [
      'a subheading extends the title',
      [createHeading('One'), createHeading('Rain', 'subheading'), 'Go.'],
      [['One: Rain', 0]],
    ],
    [
      'a final heading starts no empty section',
      ['Go.', createHeading('End')],
      [[null, 0]],
    ],
    [
      'a long chapter continues at a paragraph start',
      [createHeading('One'), ...Array(167).fill('Go. Go. Go.')],
      [
        ['One', 0],
        [null, 250],
      ],
    ],
    [
      'a very long paragraph is divided evenly',
      ['Go. '.repeat(900).trim()],
      [
        [null, 0],
        [null, 300],
        [null, 600],
      ],
    ],
  ])('%s', async (_name, items, expected) => {
    const {sections} = await buildContent(items);
    expect(
      sections.map(({title, firstSentenceIndex}) => [
        title,
        firstSentenceIndex,
      ]),
    ).toEqual(expected);
  });

  test('the section count stays within its limit', async () => {
    const items = Array.from({length: 30}, () => [
      createHeading('Day'),
      'Go.',
    ]).flat();
    const {sections} = await buildContent(items);
    expect(sections.length).toBeLessThanOrEqual(OPTIONS.maxSectionCount);
  });
});

describe('translations', () => {
  const PAIRS = [
    ['Hang in there.', '别放弃。'],
    ['We are almost at the top of the hill.', '我们马上就要到山顶了。'],
  ];
  const [[english1, chinese1], [english2, chinese2]] = PAIRS;

  async function buildPairs(paragraphs: string[]) {
    const {sentences} = await buildContent(paragraphs);
    return sentences.map(({text, translation}) => [text, translation]);
  }

  test.each([
    ['below each sentence', [english1, chinese1, english2, chinese2]],
    ['above each sentence', [chinese1, english1, chinese2, english2]],
    ['on the same line', [english1 + chinese1, english2 + chinese2]],
    ['as a paragraph', [`${english1} ${english2}`, chinese1 + chinese2]],
  ])('pairs Chinese %s', async (_name, paragraphs) => {
    expect(await buildPairs(paragraphs)).toEqual(PAIRS);
  });

  test('a Chinese title does not shift the pairs', async () => {
    expect(await buildPairs(['每日英语', ...PAIRS.flat()])).toEqual([
      ['每日英语', null],
      ...PAIRS,
    ]);
  });

  test.each([
    ['the sentence counts differ', ['We ate. We left.', '我们吃完就走了。']],
    [
      'the lengths do not match',
      ['Go.', '下面这篇文章选自一本非常有名的小说，请仔细阅读。'],
    ],
    [
      'all Chinese follows all English',
      ['Sit down.', 'Stand up.', '坐下。', '起立。'],
    ],
  ])('keeps Chinese as text when %s', async (_name, paragraphs) => {
    const texts = (await buildPairs(paragraphs)).map(([text]) => text);
    expect(texts.join(' ')).toBe(paragraphs.join(' '));
  });
});
