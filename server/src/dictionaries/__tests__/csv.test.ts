import {zipSync} from 'fflate';

import {MAX_TEXT_LENGTH} from '../limits';
import {convertFiles, getErrorCode} from './convertFiles';

const SENSES = {harbor: '港口, 避风港', tide: '潮汐'};
const CSV = 'word,definition\nharbor,"港口, 避风港"\ntide,潮汐\n';
const GBK_CSV = Buffer.from(
  'harbor,"\xb8\xdb\xbf\xda, \xb1\xdc\xb7\xe7\xb8\xdb"\r\ntide,\xb3\xb1\xcf\xab',
  'latin1',
);

const readSenses = async content =>
  (await convertFiles({'a.csv': content})).senses;

test.each([
  ['a byte order mark', `\ufeff${CSV}`],
  ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['GBK', GBK_CSV],
  ['CR line ends', CSV.replaceAll('\n', '\r')],
  ['tabs and no header', 'harbor\t港口, 避风港\ntide\t潮汐'],
  ['semicolons', 'sep=;\nWord;Meaning;\nharbor;港口, 避风港;\n;;\ntide;潮汐;'],
  ['unquoted commas', 'harbor,港口, 避风港\ntide,潮汐'],
  ['a title above the header', `My words,2026\n\n${CSV}`],
  ['Chinese headers', '#,解释,单词\n1,"港口, 避风港",harbor\n2,潮汐,tide'],
  ['row numbers', '1\tharbor\t港口, 避风港\n2\ttide\t潮汐'],
  ['the definitions first', '港口, 避风港\tharbor\n潮汐\ttide'],
  [
    "Anki's metadata",
    '#deck column:1\nSea\tharbor\t港口, 避风港\nSea\ttide\t潮汐',
  ],
])('reads a file with %s', async (_, content) => {
  expect(await readSenses(content)).toEqual(SENSES);
});

test('a first row that defines "word" is an entry', async () => {
  expect(await readSenses('word,单词\ntide,潮')).toEqual({
    word: '单词',
    tide: '潮',
  });
});

test('a quoted cell keeps its line breaks and quotes', async () => {
  expect(await readSenses('ebb,"退潮\r\n""衰退"""\r\ntide,潮')).toEqual({
    ebb: '退潮\n"衰退"',
    tide: '潮',
  });
});

test('a stray quote does not consume the following rows', async () => {
  expect(await readSenses('ebb\t"退潮\nsea\t海\ntide\t"潮" 汐')).toEqual({
    ebb: '"退潮',
    sea: '海',
    tide: '"潮" 汐',
  });
});

test('the translation of an ECDICT row is its sense', async () => {
  const {findEntries} = await convertFiles({
    'a.csv':
      'word,phonetic,definition,translation,bnc\ntide,taɪd,a flow,n. 潮\\nv. 涌,12',
  });
  expect(findEntries('tide')).toMatchObject([
    {
      reading: 'taɪd',
      sense: 'n. 潮\nv. 涌',
      html: expect.stringContaining('a flow'),
    },
  ]);
});

test('a column with an unknown name is in the article but not in the sense', async () => {
  const {findEntries} = await convertFiles({
    'a.csv': '#,word,definition,词根,bnc\n1,tide,潮,tid <time>,0',
  });
  expect(findEntries('tide')).toMatchObject([
    {
      sense: '潮',
      html: '<div>潮</div><div class="extra-columns"><div>词根: tid &lt;time&gt;</div></div>',
    },
  ]);
});

test('rows without a word or a definition count as skipped', async () => {
  expect(await convertFiles({'a.csv': `${CSV}quay,\n,码头\n`})).toMatchObject({
    entryCount: 2,
    skippedRowCount: 2,
  });
});

test("blank rows and Anki's settings do not count as skipped", async () => {
  const {skippedRowCount} = await convertFiles({
    'a.csv': '#html:true\nebb,退潮\n\n,\ntide,潮\n',
  });
  expect(skippedRowCount).toBe(0);
});

test('rows and characters survive chunk boundaries', async () => {
  const entries = Array.from({length: 3000}, (_, index) => [
    `w${index}`,
    `${'潮汐'.repeat(20)}\n${index}号`,
  ]);
  const csv = entries.map(([word, sense]) => `${word},"${sense}"`).join('\n');
  expect(await readSenses(csv.replaceAll('\n', '\r\n'))).toEqual(
    Object.fromEntries(entries),
  );
});

test.each([
  ['no content', 'noEntries', ''],
  ['only a header', 'noEntries', 'word,definition\n'],
  ['one column', 'missingDefinitions', 'harbor\ntide'],
  ['free-form lines', 'missingDefinitions', 'tide [taɪd] n. 潮, 潮汐'],
  [
    'the content of a workbook',
    'notText',
    zipSync({'sheet.xml': Buffer.from(CSV)}),
  ],
  ['an endless line', 'tooLarge', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
])('a file with %s is refused with %s', async (_, code, content) => {
  expect(await getErrorCode({'a.csv': content})).toBe(code);
});
