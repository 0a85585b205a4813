import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createExplainer} from '../explainer';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const explainer = createExplainer(lexicon);
afterAll(() => lexicon.close());

function explainText(text, context, options = {}) {
  return explainer.explainText({text, context, lang: 'zh', ...options});
}

it.each([
  ['spring', 'The spring in the lock broke.', /^弹簧$/],
  ['spring', 'We met last spring.', /^春天$/],
  ['spring', 'A steel spring in the old clock snapped.', /^弹簧$/],
  ['interest', 'The interest rate rose.', /^利息$/],
  ['flat', 'They took a furnished flat.', /^公寓$/],
  ['ring', 'No finger could coax a ring from the bell.', /^铃声$/],
  ['bank', 'We sat on the bank of the river.', /^河岸$/],
  ['bank', 'I put money in the bank.', /^银行$/],
  ['book', 'Please book a table.', /预订/],
  ['saw', 'I saw him.', /^看见/],
  ['saw', 'He cut wood with a saw.', /锯/],
])('explains "%s" in "%s"', async (text, context, expected) => {
  expect((await explainText(text, context)).contextMeaning).toMatch(expected);
});

it('explains in English', async () => {
  const explanation = await explainText('spring', 'We met last spring.', {
    lang: 'en',
  });
  expect(explanation.contextMeaning).toContain('season');
});

it('offers the other senses', async () => {
  const {senses} = await explainText('spring', 'We met last spring.');
  expect(senses.map(sense => sense.meaningZh)).toContain('弹簧');
});

it('explains the occurrence at the offset', async () => {
  const explanation = await explainText(
    'book',
    'I will book a room and read a book.',
    {offset: 30},
  );
  expect(explanation.senses[0].partOfSpeech).toBe('n');
});

it('explains the requested lemma', async () => {
  expect(
    (await explainText('saw', 'I saw him.', {lemma: 'saw'})).contextMeaning,
  ).toContain('锯');
});

it('explains an unlisted derivative by its parts', async () => {
  expect(
    (await explainText('pizzaless', 'A pizzaless party.')).definition,
  ).toMatch(/^pizza（.+-less（没有…的）$/);
});

it('has no explanation for an unknown word', async () => {
  expect(await explainText('blorp', 'A blorp.')).toBeNull();
});

it.each([
  ['took off', 'The plane took off.', /^起飞$/],
  ['took off', 'She took off her gloves.', /^脱下/],
  ['ran into', 'We ran into difficulties.', /^遇到/],
  ['put up', 'We put up a tent.', /^搭建$/],
  ['succumbed to', 'He succumbed to his injuries.', /^死于/],
  ['set aside', 'The court set aside the verdict.', /^撤销/],
])('explains the expression "%s" in "%s"', async (text, context, expected) => {
  expect((await explainText(text, context)).contextMeaning).toMatch(expected);
});

it('prefers a sense whose pattern matches to one with a cue', async () => {
  const {contextMeaning} = await explainText(
    'took it off',
    'On the plane he took it off.',
  );
  expect(contextMeaning).not.toContain('起飞');
});

describe('a word with two equally common senses', () => {
  function createSense(meaningZh, definition, cues) {
    const synset = {
      partOfSpeech: 'n',
      definition,
      keywords: '',
      relatedKeywords: '',
      complements: '',
    };
    return {synset, meaningZh, cues, tagCount: 0, share: null, level: null};
  }
  const senses = [
    createSense('蝙蝠', 'an animal', 'cave\tfly'),
    createSense('球棒', 'a club', 'ball'),
  ];
  const batExplainer = createExplainer({
    ...lexicon,
    findWordSenses: () => senses,
  });
  const explainBat = context =>
    batExplainer.explainText({text: 'bat', context, lang: 'zh'});

  it('gets both if the sentence does not decide', async () => {
    expect((await explainBat('What a bat!')).senses[0]).toMatchObject({
      meaningZh: '蝙蝠 / 球棒',
      meaningEn: 'an animal / a club',
    });
  });

  it('measures the distance of a cue in content words', async () => {
    const {contextMeaning} = await explainBat(
      'The ball hit a big bat that had been in a cave.',
    );
    expect(contextMeaning).toBe('蝙蝠');
  });

  it('gets one if the sentence has a cue', async () => {
    expect((await explainBat('A bat and a ball.')).contextMeaning).toBe('球棒');
  });
});
