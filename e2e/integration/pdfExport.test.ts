import {exportPhrases} from '@core/export';
import {readFont} from '@dev/node/readFont';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {buildExportRequest} from '@dev/testing/export';

import {readPdf} from './support/pdfReading';

const PAGE_WIDTH = 595.28;
const MARGIN = 42;
const TOLERANCE = 0.3;
const LONG_DEFINITION = '节奏韵律和声'.repeat(50);

async function exportPdf(
  phrases,
  {sentences = undefined, format = 'book'} = {},
) {
  const database = await openTestDatabase();
  await seedSource(database, {
    sentences,
    phrases: phrases.map(phrase => ({state: 'saved', ...phrase})),
  });
  const readFontSpy = vi.fn(readFont);
  const file = await exportPhrases(
    {database, readFont: readFontSpy},
    buildExportRequest({format}),
  );
  return {...(await readPdf(file.bytes)), file, readFontSpy};
}

const exportDefinition = definitionZh =>
  exportPdf([{lemma: 'word', definitionZh}]);

const listOverflowingRuns = ({runs}) =>
  runs.filter(
    ({left, right, baseline}) =>
      left < MARGIN - TOLERANCE ||
      right > PAGE_WIDTH - MARGIN + TOLERANCE ||
      baseline < 30,
  );

describe.each(['book', 'selfTest'])('200 Phrases as a %s', format => {
  const phrases = [
    {lemma: 'rhythm', definitionZh: '/ˈrɪðəm/ 节奏；韵律'},
    {lemma: 'harmony', definitionZh: LONG_DEFINITION},
    ...Array.from({length: 198}, (_, index) => ({
      lemma: `word${index}x`,
      definitionZh: `n. 第${index}个${String.fromCodePoint(0x4e00 + index * 97)}`,
    })),
  ];
  let pdf;

  beforeAll(async () => {
    pdf = await exportPdf(phrases, {format});
  });

  test('text extraction returns every Phrase and its exact definition', () => {
    const text = pdf.text.replaceAll('\n', '');
    const expectedTexts = phrases.flatMap(({lemma, definitionZh}) => [
      lemma,
      definitionZh,
    ]);

    expect(expectedTexts.filter(expected => !text.includes(expected))).toEqual(
      [],
    );
  });

  test('every font is embedded', () => {
    expect(new Set(pdf.runs.map(run => run.font.missingFile))).toEqual(
      new Set([false]),
    );
  });

  test('no glyph is .notdef', () => {
    expect(pdf.glyphs.length).toBeGreaterThan(3000);
    expect(pdf.glyphs.filter(glyph => glyph.originalCharCode === 0)).toEqual(
      [],
    );
  });

  test('every visible glyph has an outline in its font', () => {
    expect(
      pdf.glyphs.filter(glyph => !glyph.isInFont && glyph.unicode !== ' '),
    ).toEqual([]);
  });

  test('no line crosses the page margin', () => {
    expect(listOverflowingRuns(pdf)).toEqual([]);
  });

  test('each page ends with its number', () => {
    expect(pdf.pages.map(page => page.runs.at(-1).text)).toEqual(
      Array.from({length: pdf.file.pageCount}, (_, index) => String(index + 1)),
    );
  });
});

describe('an entry of a self-test', () => {
  let runs;

  beforeAll(async () => {
    const phrase = {
      lemma: 'turn down',
      forms: ['turned ... down'],
      reading: 'tɜːrn daʊn',
      definitionZh: '拒绝；调低',
      meaningZh: '回绝',
    };
    ({runs} = await exportPdf([phrase], {
      sentences: ['She turned the offer down.'],
      format: 'selfTest',
    }));
  });

  const joinRuns = predicate =>
    runs
      .filter(predicate)
      .map(run => run.text)
      .join(' ');

  test('has its pronunciation and sentence left of the fold', () => {
    expect(joinRuns(run => run.right < PAGE_WIDTH / 2)).toContain(
      'turn down /tɜːrn daʊn/ She turned the offer down',
    );
  });

  test('has its definition and meaning right of the fold', () => {
    expect(joinRuns(run => run.left > PAGE_WIDTH / 2)).toMatch(
      /拒绝；调低 句中义： ?回绝/,
    );
  });

  test('marks only the words of a split Phrase', () => {
    expect(joinRuns(run => run.font.name.endsWith('Literata-SemiBold'))).toBe(
      'turned down',
    );
  });
});

test('no line starts with closing punctuation or ends with opening punctuation', async () => {
  const definition = Array.from(
    {length: 30},
    (_, index) => `${'字'.repeat(index % 7)}（注），“引文”。`,
  ).join('');

  const {text} = await exportDefinition(definition);

  expect(text.split('\n').length).toBeGreaterThan(15);
  expect(text).not.toMatch(/^[，。）”]|[（“]$/m);
});

test('a pronunciation moves to the next line whole', async () => {
  const reading = 'ˌɪntɚˌnæʃənələˈzeɪʃənz';

  const {text} = await exportPdf([{lemma: 'internationalizations', reading}]);

  expect(text).toContain(`\n/${reading}/`);
});

test('a word that is wider than a column is broken', async () => {
  const {runs} = await exportDefinition('w'.repeat(100));

  const wordRuns = runs.filter(run => run.text.startsWith('ww'));
  expect(wordRuns.map(run => run.text).join('')).toBe('w'.repeat(100));
  expect(Math.max(...wordRuns.map(run => run.right))).toBeLessThan(
    PAGE_WIDTH / 2,
  );
});

test('a definition that is longer than a page continues on the next', async () => {
  const pdf = await exportDefinition('长'.repeat(4000));

  expect(pdf.text.match(/长/g)).toHaveLength(4000);
  expect(listOverflowingRuns(pdf)).toEqual([]);
});

test('a character that no font has prints as one box and is reported', async () => {
  const {text, file} = await exportDefinition('甲👍🏽乙한丙');

  expect(text).toContain('甲□乙□丙');
  expect(file.missingCharacters).toEqual(['👍🏽', '한']);
});

test('invisible characters print as nothing, and styled letters as plain ones', async () => {
  const {text} = await exportDefinition('re\u00admark\u200bable\u0007 𝐛𝐨𝐥𝐝');

  expect(text).toContain('remarkable bold');
});

test('PDF syntax in a definition stays text', async () => {
  const definition = ') Tj ET \\ <00> ] endstream';

  expect((await exportDefinition(definition)).text).toContain(definition);
});

test('a definition with more characters than one font subset extracts exactly', async () => {
  const definition = String.fromCodePoint(
    ...Array.from({length: 700}, (_, index) => 0x4e00 + index),
  );

  const {text} = await exportDefinition(definition);

  expect(text.replace(/[^\u4e00-\u50bb]/g, '')).toContain(definition);
});

test('common characters do not load the font of rare ones', async () => {
  const {readFontSpy} = await exportDefinition('n. 节奏；“韵律”……');

  expect(readFontSpy).toHaveBeenCalledWith('NotoSansSC-Common.ttf');
  expect(readFontSpy).not.toHaveBeenCalledWith('NotoSansSC-Rare.ttf');
});
