import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {getUsefulness} from '../usefulness';

const lexicon = openLexicon(LEXICON_DIRECTORY);
afterAll(() => lexicon.close());

const getScore = lemma => getUsefulness(lexicon, lemma, 'cet4');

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
  expect(getScore('up in the air')).toBeLessThan(getScore('out on a limb'));
});

test('a transparent phrasal verb ranks below an opaque one', () => {
  expect(getScore('type in')).toBeLessThan(getScore('rule out'));
});
