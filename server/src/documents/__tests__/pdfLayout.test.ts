import {layOutLines} from '../../../dev/testing/buildPdf';
import {parsePages, readSentenceTexts} from '../../../dev/testing/pdfFixture';

const LEFT_LINES = [
  'The ferry left the harbor at',
  'dawn, and the crew watched a',
];
const RIGHT_LINES = ['storm gather over the hills', 'until the rain hid them.'];
const SENTENCE = [...LEFT_LINES, ...RIGHT_LINES].join(' ');
const leftColumn = layOutLines(LEFT_LINES);
const rightColumn = layOutLines(RIGHT_LINES, {x: 260});

describe('reading order', () => {
  test('reads the left column first, whatever the drawing order', async () => {
    const rowByRow = [0, 1].flatMap(row => [leftColumn[row], rightColumn[row]]);
    expect(await readSentenceTexts(rowByRow)).toEqual([SENTENCE]);
    expect(await readSentenceTexts(rowByRow.toReversed())).toEqual([SENTENCE]);
  });

  test('reads three columns from left to right', async () => {
    const thirdColumn = layOutLines(
      ['Nobody on board said', 'a word after that.'],
      {x: 450},
    );
    expect(
      await readSentenceTexts([...thirdColumn, ...rightColumn, ...leftColumn]),
    ).toEqual([SENTENCE, 'Nobody on board said a word after that.']);
  });

  test('reads full-width text before and after the columns', async () => {
    const title = {text: 'A Crossing in Bad Weather', x: 120, y: 60, size: 18};
    const closing = {
      text: 'The ferry arrived two hours late that morning.',
      x: 72,
      y: 160,
    };
    expect(
      await readSentenceTexts([closing, ...rightColumn, ...leftColumn, title]),
    ).toEqual([title.text, SENTENCE, closing.text]);
  });

  test('reads a table row by row', async () => {
    expect(
      await readSentenceTexts([
        ...layOutLines(['Dover', 'Calais', 'Ostend']),
        ...layOutLines(['England', 'France', 'Belgium'], {x: 260}),
      ]),
    ).toEqual(['Dover England', 'Calais France', 'Ostend Belgium']);
  });

  test('continues a sentence past a footnote', async () => {
    const footnote = {text: 'The route closed later.', x: 72, y: 700, size: 8};
    expect(
      await readSentenceTexts([...leftColumn, footnote, ...rightColumn]),
    ).toEqual([SENTENCE, footnote.text]);
  });

  test('continues a sentence past a caption', async () => {
    const caption = {text: 'Figure 1: The route.', x: 260, y: 100};
    expect(
      await readSentenceTexts([
        ...leftColumn,
        caption,
        ...layOutLines(RIGHT_LINES, {x: 260, y: 140}),
      ]),
    ).toEqual([SENTENCE, caption.text]);
  });

  test('gives each sentence the page on which it starts', async () => {
    const {sentences} = await parsePages(
      leftColumn,
      layOutLines([RIGHT_LINES[0], `${RIGHT_LINES[1]} It`, 'was cold.']),
    );
    expect(sentences).toMatchObject([
      {text: SENTENCE, page: 1, paragraphIndex: 0},
      {text: 'It was cold.', page: 2, paragraphIndex: 0},
    ]);
  });
});

describe('paragraphs', () => {
  test('starts a paragraph at an indent', async () => {
    const {sentences} = await parsePages(
      layOutLines([
        'The ferry left at dawn.',
        'The sea was calm again.',
        '    Then the wind rose.',
      ]),
    );
    expect(sentences.map(sentence => sentence.paragraphIndex)).toEqual([
      0, 0, 1,
    ]);
  });

  test('joins double-spaced lines', async () => {
    const lines = [...LEFT_LINES, ...RIGHT_LINES].map((text, index) => ({
      text,
      x: 72,
      y: 100 + 24 * index,
    }));
    expect(await readSentenceTexts(lines)).toEqual([SENTENCE]);
  });

  test('marks a bold line above a paragraph as a heading', async () => {
    const {sentences} = await parsePages([
      {text: 'The Storm', x: 72, y: 80, isBold: true},
      ...layOutLines([...LEFT_LINES, ...RIGHT_LINES]),
    ]);
    expect(sentences.map(sentence => sentence.isHeading)).toEqual([
      true,
      false,
    ]);
  });
});

describe('words', () => {
  test('joins a split word with a ligature and keeps the hyphen of a compound', async () => {
    expect(
      await readSentenceTexts(
        layOutLines([
          'It was a signiﬁ-',
          'cant step for a self-',
          'taught painter.',
        ]),
      ),
    ).toEqual(['It was a significant step for a self-taught painter.']);
  });

  test('joins a word that is split across pages', async () => {
    expect(
      await readSentenceTexts(
        layOutLines(['It was a signifi-']),
        layOutLines(['cant step.']),
      ),
    ).toEqual(['It was a significant step.']);
  });

  test("prefers the document's spelling to the lexicon's", async () => {
    expect(
      await readSentenceTexts(
        layOutLines(['If not to-morrow, then after to-', 'morrow.']),
      ),
    ).toEqual(['If not to-morrow, then after to-morrow.']);
  });

  test('omits a raised note reference', async () => {
    expect(
      await readSentenceTexts([
        {text: 'It rained.', x: 72, y: 100},
        {text: '7', x: 132, y: 96, size: 6},
        {text: 'We stayed.', x: 142, y: 100},
      ]),
    ).toEqual(['It rained.', 'We stayed.']);
  });

  test('combines a separately drawn accent with its letter', async () => {
    expect(await readSentenceTexts(layOutLines(['The caf´e closed.']))).toEqual(
      ['The café closed.'],
    );
  });

  test('attaches a drop cap to its word', async () => {
    expect(
      await readSentenceTexts([
        {text: 'T', x: 72, y: 112, size: 30},
        ...layOutLines(['he ferry left the', 'harbor at dawn.'], {x: 92}),
      ]),
    ).toEqual(['The ferry left the harbor at dawn.']);
  });

  test('omits a diagonal watermark', async () => {
    const watermark = {text: 'DRAFT', x: 100, y: 120, size: 40, angle: 45};
    expect(
      await readSentenceTexts([...leftColumn, watermark, ...rightColumn]),
    ).toEqual([SENTENCE]);
  });

  test('omits text whose font decodes to symbols', async () => {
    const label = {
      text: '!"#$% &\'()*+, -./0 !"#$%12',
      x: 72,
      y: 300,
      isBold: true,
    };
    expect(
      await readSentenceTexts([...leftColumn, ...rightColumn, label]),
    ).toEqual([SENTENCE]);
  });
});

describe('page margins', () => {
  const BODIES = ['It rained.', 'It snowed.', 'It hailed.', 'It cleared.'];
  const buildPages = createMargin =>
    BODIES.map((text, index) => [
      ...layOutLines([text]),
      {x: 72, ...createMargin(index + 1)},
    ]);

  test.each([
    ['a running header', () => ({text: 'A Year at Sea', y: 40})],
    [
      'alternating headers with page numbers',
      page => ({
        text: page % 2 ? `Weather ${page + 20}` : `${page + 20} A Year at Sea`,
        y: 40,
      }),
    ],
    ['page numbers', page => ({text: `Page ${page} of 4`, y: 750})],
    [
      'Roman page numbers',
      page => ({text: ['i', 'ii', 'iii', 'iv'][page - 1], y: 750}),
    ],
  ])('omits %s', async (_name, createMargin) => {
    expect(await readSentenceTexts(...buildPages(createMargin))).toEqual(
      BODIES,
    );
  });

  test('keeps numbered headings at the top of consecutive pages', async () => {
    const pages = buildPages(page => ({
      text: `Lesson ${page}`,
      y: 60,
      size: 16,
    }));
    expect(await readSentenceTexts(...pages)).toEqual(
      BODIES.flatMap((body, index) => [`Lesson ${index + 1}`, body]),
    );
  });
});
