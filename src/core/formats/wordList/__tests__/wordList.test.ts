import {listWords, MAX_WORD_LIST_ROWS, readWordTable} from '..';

function parseWordList(text: string, columns = {}) {
  const table = readWordTable(text);
  return listWords(table, {...table.likelyColumns, ...columns});
}

async function readPairs(text: string, columns = {}) {
  const {words} = await parseWordList(text, columns);
  return words.map(({word, definition}) => [word, definition]);
}

async function readWords(text: string) {
  return (await readPairs(text)).map(([word]) => word);
}

const EXPECTED_PAIRS = [
  ['harbor', '港口'],
  ['set sail', '启航'],
];

describe('a list with a word header', () => {
  test.each([
    ['commas', 'word,definition\nharbor,港口\nset sail,启航'],
    [
      'upper case, semicolons and CRLF',
      'WORD;Definition\r\nharbor;港口\r\n;\r\nset sail;启航\r\n',
    ],
    ['tabs and CR', 'Word\tMeaning\rharbor\t港口\rset sail\t启航'],
    ['the definition first', '释义|单词\n港口|harbor\n启航|set sail'],
    ['full-width commas', '单词，解释\nharbor，港口\nset sail，启航'],
    ['spaces', '单词 释义\nharbor 港口\nset sail 启航'],
    [
      'the columns of Eudic',
      '#,单词,音标,解释,笔记\n1,harbor,英:/ˈhɑːbə/,港口,\n2,set sail,,启航,常用',
    ],
    ['a sep= line', 'sep=;\nword;definition\nharbor;港口\nset sail;启航'],
    [
      'a title above it',
      'Sea words,\n航海词汇,\n\nword,definition\nharbor,港口\nset sail,启航',
    ],
    [
      'the column names of Anki',
      '#separator:Pipe\n#columns:Back|Front\n港口|harbor\n启航|set sail',
    ],
    [
      'a second header further down',
      'word,definition\nharbor,港口\nword,definition\nset sail,启航',
    ],
    [
      'an unknown name for the definition',
      'word,level,zh\nharbor,B1,港口\nset sail,B2,启航',
    ],
    [
      'the XML of Youdao',
      '<wordbook><item><word>harbor</word><trans><![CDATA[港口]]></trans></item><item><word>set sail</word><trans>启航</trans></item></wordbook>',
    ],
  ])('needs no preview with %s', async (_name, text) => {
    expect(readWordTable(text).hasWordHeader).toBe(true);
    expect(await readPairs(text)).toEqual(EXPECTED_PAIRS);
  });

  test('needs no definition column', async () => {
    expect(await readPairs('word\nharbor')).toEqual([['harbor', '']]);
  });

  test('puts the part of speech before the definition', async () => {
    expect(await readPairs('单词,词性,释义\nharbor,n.,港口')).toEqual([
      ['harbor', 'n. 港口'],
    ]);
  });
});

describe('a list without a word header', () => {
  test.each([
    ['two columns', 'harbor,港口\nset sail,启航'],
    ['Chinese in the first column', '港口\tharbor\n启航\tset sail'],
    [
      'numbers, readings and a constant tag',
      '1,sea,harbor,[ˈhɑːbə],港口\n2,sea,set sail,[set seɪl],启航',
    ],
    [
      'Anki metadata',
      '#separator:tab\n#guid column:1\n#deck column:2\nqXa\t航海\tharbor\t港口\nzPb\t海事\tset sail\t启航',
    ],
    [
      'HTML and sounds',
      '<b>harbor</b>[sound:a.mp3]\t<style>b{}</style><div>港口</div>\nset&nbsp;sail\t启航<img src="a.png">',
    ],
    [
      'readings on the front of cards',
      'harbor<br>/ˈhɑːbə/\t港口\nset sail [set seɪl]\t启航',
    ],
    [
      'a Markdown table',
      '```\n| **harbor** | 港口 |\n|---|---|\n| set sail | 启航 |',
    ],
    ['numbered lines', '1. harbor 港口\n2、set sail启航'],
    ['dashes and colons', '- harbor - 港口\n* set sail：启航'],
    [
      'aligned columns',
      'harbor     [ˈhɑːbə]    港口\nset sail   [set seɪl]  启航',
    ],
    [
      'definitions on their own lines',
      '1, harbor  [ˈhɑːbə]\n港口\n2, set sail\n启航',
    ],
    ['Chinese first in each line', '港口 harbor\n启航 set sail'],
    [
      'titles and headings',
      '航海词汇\nUnit 1\nH\nharbor 港口\nS\nset sail 启航',
    ],
  ])('gets its likely columns with %s', async (_name, text) => {
    expect(readWordTable(text).hasWordHeader).toBe(false);
    expect(await readPairs(text)).toEqual(EXPECTED_PAIRS);
  });

  test('skips an English title above entries with definitions', async () => {
    const text = `Sailing,\n${'tide,潮汐\n'.repeat(9)}`;

    expect(await readWords(text)).not.toContain('Sailing');
  });

  test('reads the columns that the learner chooses', async () => {
    expect(
      await readPairs('port\tharbor\t港口', {word: 1, definition: null}),
    ).toEqual([['harbor', '']]);
  });

  test.each([
    'front,前面',
    'explain,解释',
    'word,n. 词',
    'word,单词',
    'express,表达',
  ])('keeps the first row "%s"', async row => {
    expect(await readWords(`${row}\nharbor,港口`)).toHaveLength(2);
  });

  test('keeps "a", "I" and "word" in a list of words', async () => {
    expect(await readWords('a\nI\nword\nzoo')).toEqual([
      'a',
      'I',
      'word',
      'zoo',
    ]);
  });

  test.each([
    'harbor, set sail, tide',
    'harbor,port;set sail,leave;tide,sea level',
  ])('splits the single line "%s"', async text => {
    expect(await readWords(text)).toEqual(['harbor', 'set sail', 'tide']);
  });

  test.each([
    ['tide n.潮汐', 'tide', 'n.潮汐'],
    ['tide n. the rise of the sea', 'tide', 'n. the rise of the sea'],
    ['modern art 现代艺术', 'modern art', '现代艺术'],
    ['look after sb. 照顾某人', 'look after sb.', '照顾某人'],
    ['leeward(s) adv.向下风', 'leeward', 'adv.向下风'],
    ['harbor/harbour n.港口', 'harbor', 'n.港口'],
    ['sink (sank, sunk) v.下沉', 'sink', 'v.下沉'],
    ['harbour, harbor n.港口', 'harbour', 'n.港口'],
    ['aye, aye 遵命', 'aye, aye', '遵命'],
    ['stern 2 / stɜːn / n.船尾', 'stern', 'n.船尾'],
    ['quay kiː 码头', 'quay', 'kiː 码头'],
    ['and/or 和或', 'and/or', '和或'],
    ['bow (2) n.船头', 'bow', '(2) n.船头'],
    ['3D 三维', '3D', '三维'],
  ])('splits the line "%s"', async (line, word, definition) => {
    const [pair] = await readPairs(`${line}\nkeel 龙骨`);

    expect(pair).toEqual([word, definition]);
  });

  test.each(['sink v. go down, founder', 'sink (sank, sunk) 下沉'])(
    'takes no comma of "%s" for a separator',
    async line => {
      expect((await readPairs(`${line}\n${line}`))[0]).toEqual([
        'sink',
        expect.stringMatching(/^(v\. go down, founder|下沉)$/),
      ]);
    },
  );
});

describe('a definition', () => {
  test('keeps an unquoted delimiter', async () => {
    expect(await readPairs('harbor,a port, a haven\ntide,sea level')).toEqual([
      ['harbor', 'a port, a haven'],
      ['tide', 'sea level'],
    ]);
  });

  test.each([
    ['quotes', 'word,definition\ntide,"n. 潮汐\nv. 渡过"'],
    ['HTML', 'tide\tn. 潮汐<br>v. 渡过'],
    ['lines below the word', 'tide [taɪd]\nn. 潮汐\nv. 渡过'],
  ])('keeps the line breaks of %s', async (_name, text) => {
    expect(await readPairs(text)).toEqual([['tide', 'n. 潮汐\nv. 渡过']]);
  });

  test('keeps a label in angle brackets', async () => {
    expect(await readPairs('quay\t<formal> a dock')).toEqual([
      ['quay', '<formal> a dock'],
    ]);
  });

  test('with an unclosed quote leaves the next rows whole', async () => {
    expect(await readWords('word,definition\nharbor,"港口\ntide,潮汐')).toEqual(
      ['harbor', 'tide'],
    );
  });
});

test('each row without a word has a reason', async () => {
  const {skippedRows} = await parseWordList(
    `word,definition\nUnit 2,\n,港口\n${'a'.repeat(101)},长\ntide,潮汐`,
  );

  expect(skippedRows.map(row => row.reason)).toEqual([
    'heading',
    'noWord',
    'tooLong',
  ]);
});

test.each([
  ['an empty file', 'empty', ' \n'],
  ['a header alone', 'empty', 'word,definition\n'],
  ['a Chinese list', 'noEnglish', '港口\n潮汐'],
  ['a workbook', 'notText', `PK\x03\x04${'\0\x01'.repeat(50)}`],
  ['a web page', 'unsupportedFormat', '<html><body>tide</body></html>'],
  ['JSON', 'unsupportedFormat', '[{"word": "tide"}]'],
  ['too many rows', 'tooLarge', 'a\tb\n'.repeat(MAX_WORD_LIST_ROWS + 1)],
])('refuses %s as %s', (_name, code, text) => {
  expect(() => readWordTable(text)).toThrow(expect.objectContaining({code}));
});
