import {buildSrt, parseSentences} from '@dev/testing/subtitles';

test.each([
  [
    'lines in either order',
    ['打开 Excel 吧。\nOpen Excel.', 'Save it.\n保存。'],
  ],
  [
    'one line with a separator',
    ['Open Excel.|打开 Excel 吧。', 'Save it. / 保存。'],
  ],
  [
    'one line without a separator',
    ['打开 Excel 吧。Open Excel.', 'Save it. 保存。'],
  ],
  [
    'one cue for both sentences',
    ['打开 Excel 吧。保存。\nOpen Excel. Save it.'],
  ],
  [
    'lines with speaker labels',
    [
      '老师：打开 Excel 吧。\nTEACHER: Open Excel.',
      '老师：保存。\nTEACHER: Save it.',
    ],
  ],
  ['a dialogue', ['-打开 Excel 吧。 -保存。\n- Open Excel.\n- Save it.']],
  [
    'separate cues with slightly different times',
    [
      [0, 2000, 'Open Excel.'],
      [2000, 4000, 'Save it.'],
      [100, 2150, '打开 Excel 吧。'],
      [2150, 3900, '保存。'],
    ],
  ],
  [
    'a file with Chinese credits',
    [
      '翻译：小林 tiger\nQQ 12345',
      '打开 Excel 吧。\nOpen Excel.',
      '保存。\nSave it.',
    ],
  ],
])('pairs English and Chinese in %s', async (_name, cues) => {
  expect(await parseSentences(buildSrt(cues))).toMatchObject([
    {text: 'Open Excel.', translation: '打开 Excel 吧。'},
    {text: 'Save it.', translation: '保存。'},
  ]);
});

test('joins the translations of joined cues', async () => {
  const content = buildSrt([
    '如果下雨，\nIf it rains,',
    '我们就留下。\nwe stay.',
  ]);
  expect(await parseSentences(content)).toMatchObject([
    {text: 'If it rains, we stay.', translation: '如果下雨，我们就留下。'},
  ]);
});

test('an untranslated name on the Chinese line is not spoken twice', async () => {
  const sentences = await parseSentences(
    buildSrt(['等等\nWait.', '回来\nCome back.', 'Nora\nNora!']),
  );
  expect(sentences[2]).toMatchObject({text: 'Nora!', translation: 'Nora'});
});

test('English that quotes Chinese stays whole', async () => {
  const sentences = await parseSentences(
    buildSrt(['Listen.', 'In Beijing they say 你好']),
  );
  expect(sentences[1]).toMatchObject({
    text: 'In Beijing they say 你好',
    translation: null,
  });
});

test('a Chinese explanation of an English word is a sentence of its own', async () => {
  const sentences = await parseSentences(
    buildSrt(['harbor', '和 port 的意思相近']),
  );
  expect(sentences[1].text).toBe('和 port 的意思相近');
});

test('a separate cue with more Latin words than Chinese is still the translation', async () => {
  const content = buildSrt([
    [0, 900, 'Use Google Maps.'],
    [0, 900, '用 Google Maps'],
  ]);
  expect(await parseSentences(content)).toMatchObject([
    {text: 'Use Google Maps.', translation: '用 Google Maps'},
  ]);
});
