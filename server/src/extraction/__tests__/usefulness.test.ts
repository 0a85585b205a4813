import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {getUsefulness} from '../usefulness';

const lexicon = openLexicon(LEXICON_DIRECTORY);
afterAll(() => lexicon.close());

const getScore = (lemma, level = 'cet4') =>
  getUsefulness(lexicon, lemma, level);

test('an everyday word that the exam lists rank as hard is not suggested', () => {
  expect(getScore('update')).toBe(0);
});

test('a regular derivative of a known word ranks below a rarer opaque word', () => {
  expect(getScore('complexity')).toBeLessThan(getScore('intuition'));
});

test('a rare derivative stays a suggestion', () => {
  expect(getScore('unpunctual')).toBeGreaterThan(0);
});

test('an idiom with a literal reading ranks below another of its level', () => {
  expect(getScore('across the board')).toBeLessThan(getScore('rule of thumb'));
});

test('a transparent phrasal verb ranks below an opaque one', () => {
  expect(getScore('type in')).toBeLessThan(getScore('rule out'));
});

test('a word that every learner knows is not suggested at the lowest level', () => {
  expect(getScore('pizza', 'gaokao')).toBe(0);
});

test('a frequent word that CET-4 learners do not know is suggested', () => {
  expect(getScore('legitimate')).toBeGreaterThan(0);
});

test('a word that only looks like a variant of a known one is suggested', () => {
  expect(getScore('portly')).toBeGreaterThan(0);
});

test.each(['unpredictable', 'farmhouse', 'hallway', 'end up', 'at a glance'])(
  'the guessable "%s" ranks below a rare word',
  lemma => {
    expect(getScore(lemma)).toBeLessThan(getScore('obstreperous'));
  },
);

test('an opaque compound ranks above a rare word', () => {
  expect(getScore('loophole')).toBeGreaterThan(getScore('obstreperous'));
});

test('a derivative is guessable only at the levels that know its stem', () => {
  expect(getScore('manipulative', 'cet6')).toBeLessThan(
    getScore('manipulative', 'cet4'),
  );
});

test('a word with a common dated sense ranks below a rarer word', () => {
  expect(getScore('entail')).toBeLessThan(getScore('meticulous'));
});

test('an expression that is often literal ranks below another of its level', () => {
  expect(getScore('bring down')).toBeLessThan(getScore('rule out'));
});

test('an adverb has the weight of its adjective', () => {
  expect(getScore('disastrously')).toBeLessThan(getScore('obstreperous'));
});

test('a textbook word ranks below a rarer word', () => {
  expect(getScore('mechanism')).toBeLessThan(getScore('meticulous'));
});

test('a textbook word ranks above one that is often known', () => {
  expect(getScore('mechanism')).toBeGreaterThan(getScore('cozy'));
});

test('a textbook expression ranks below an idiom', () => {
  expect(getScore('account for')).toBeLessThan(getScore('rule of thumb'));
});

test('a dictionary expression with a hard word ranks above an often known word', () => {
  expect(getScore('on a platter')).toBeGreaterThan(getScore('cozy'));
});

test('a dictionary expression of basic words is suggested if it contains an idiom', () => {
  expect(getScore('have a sweet tooth')).toBeGreaterThan(0);
});
