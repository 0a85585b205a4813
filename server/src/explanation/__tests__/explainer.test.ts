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
