import {MAX_SENTENCE_LENGTH} from '@phrasetrail/corpus';

import {buildSrt, parseSentences, parseTexts} from '@dev/testing/subtitles';

describe('joining and splitting', () => {
  test('joins the cues of one sentence', async () => {
    const content = buildSrt([
      [1000, 2500, 'I never thought we would run'],
      [2600, 4000, 'out of\ncoffee.'],
      [4200, 5000, 'Did you?'],
    ]);
    expect(await parseSentences(content)).toMatchObject([
      {
        text: 'I never thought we would run out of coffee.',
        startMs: 1000,
        endMs: 4000,
      },
      {text: 'Did you?', startMs: 4200, endMs: 5000},
    ]);
  });

  test('divides the time of a cue among its sentences', async () => {
    expect(
      await parseSentences(buildSrt([[0, 1800, 'Come in. Sit down.']])),
    ).toMatchObject([
      {startMs: 0, endMs: 800},
      {startMs: 900, endMs: 1800},
    ]);
  });

  test('an abbreviation or a name at a cue boundary does not end the sentence', async () => {
    expect(
      await parseTexts(
        buildSrt(['We met Mr.', 'Lee and', 'his son in', 'Paris.']),
      ),
    ).toEqual(['We met Mr. Lee and his son in Paris.']);
  });

  test.each([
    ['an interruption', 'But if you--', 'But if you--'],
    ['a sung line', '♪ Row the boat ♪', 'Row the boat'],
  ])('%s ends its sentence', async (_name, cue, expected) => {
    expect(await parseTexts(buildSrt([cue, 'Stop.']))).toEqual([
      expected,
      'Stop.',
    ]);
  });

  test('joins captions that are all capitals', async () => {
    expect(
      await parseTexts(buildSrt(['WE WALKED', 'ALL THE WAY', 'BACK HOME.'])),
    ).toEqual(['WE WALKED ALL THE WAY BACK HOME.']);
  });

  test('splits unpunctuated speech at a pause', async () => {
    const content = buildSrt([
      [0, 900, 'we waited'],
      [900, 2000, 'all day'],
      [3000, 4000, 'nobody came'],
    ]);
    expect(await parseTexts(content)).toEqual([
      'we waited all day',
      'nobody came',
    ]);
  });

  test('splits long unpunctuated speech before a conjunction', async () => {
    const content = buildSrt([
      'we walked along the river for',
      'most of the afternoon but the',
      'ferry had already left the pier',
      'an hour before us',
    ]);
    expect(await parseTexts(content)).toEqual([
      'we walked along the river for most of the afternoon',
      'but the ferry had already left the pier an hour before us',
    ]);
  });

  test('no sentence exceeds the length limit', async () => {
    const texts = await parseTexts(
      buildSrt([`${'a'.repeat(150)} `.repeat(19)]),
    );
    expect(Math.max(...texts.map(text => text.length))).toBeLessThanOrEqual(
      MAX_SENTENCE_LENGTH,
    );
  });

  test('a new speaker and a long pause each start a paragraph', async () => {
    const sentences = await parseSentences(
      buildSrt([
        'ANN: Hello.',
        'Come in.',
        'BO: Thanks.',
        [20_000, 21_000, 'Nice house.'],
      ]),
    );
    expect(sentences.map(sentence => sentence.paragraphIndex)).toEqual([
      0, 0, 1, 2,
    ]);
  });

  test('a monologue without pauses still has paragraphs', async () => {
    const sentences = await parseSentences(
      buildSrt(Array(40).fill('The tide came in over the rocks.')),
    );
    expect(sentences.at(-1).paragraphIndex).toBe(2);
  });
});

describe('repeats', () => {
  test('rolling captions lose their repeated lines', async () => {
    const cues = buildSrt([
      [0, 2000, 'we<00:00:00.500><c> set</c><c> off</c>'],
      [2000, 2010, 'we set off'],
      [2010, 4000, 'we set off\nbefore dawn'],
      [4000, 6000, 'before dawn\nand got lost'],
    ]);
    expect(await parseTexts(`WEBVTT\n\n${cues.replaceAll(',', '.')}`)).toEqual([
      'we set off before dawn and got lost',
    ]);
  });

  test('captions that grow word by word are read once', async () => {
    expect(await parseTexts(buildSrt(['we', 'we set', 'we set off']))).toEqual([
      'we set off',
    ]);
  });

  test('ordinary subtitles keep a line that is spoken twice', async () => {
    expect(await parseTexts(buildSrt(['Run!', 'Run!']))).toEqual([
      'Run!',
      'Run!',
    ]);
  });
});

describe('cleaning', () => {
  test.each([
    [
      'styling',
      ['{\\an8}<font color="red"><i>Come</i></font>&nbsp;in.', 'Thanks.'],
    ],
    ['voice tags', ['<v Ann>Come in.</v><v.loud Bo>Thanks.']],
    ['speaker names', ['Ann Lee: Come in.', 'Bo:\nThanks.']],
    [
      'qualified speaker names',
      ['MAN (on phone): Come in.', 'BO [V.O.]: Thanks.'],
    ],
    [
      'a description on two lines',
      ['(speaking\nin French)', 'Come in.', 'Thanks.'],
    ],
    ['continuation marks', ['Come...', '...in.', 'Thanks.']],
    ['dialogue dashes', ['- Come in. - Thanks.']],
    ['turn markers', ['&gt;&gt; Come in. &gt;&gt; Thanks.']],
    [
      'sound descriptions',
      ['[door\nopens] Come in. (laughs)', '(softly) Thanks.', '♪♪'],
    ],
    [
      'credits',
      [
        'Come in.',
        'Thanks.',
        'Synced and corrected by\nsomeone',
        'www.example.com',
      ],
    ],
  ])('removes %s', async (_name, cues) => {
    expect(await parseTexts(buildSrt(cues))).toEqual(['Come in.', 'Thanks.']);
  });

  test.each([
    'If x < y and y > z, stop.',
    'Read items[0] and call f(x).',
    'My aunt (the older one) came.',
    'Remember: Keep left.',
    '-5 is colder.',
  ])('keeps %s', async text => {
    expect(await parseTexts(buildSrt([text, text]))).toEqual([text, text]);
  });
});
