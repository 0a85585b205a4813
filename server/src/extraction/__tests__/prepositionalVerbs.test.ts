import {createExtractorFixture} from '../../../dev/testing/extractorFixture';

const {listLemmas, close} = createExtractorFixture();
afterAll(close);

it.each([
  ['in a passive without an object', 'The kids were seen to.', 'see to'],
  ['in a passive that is a state', 'It is related to the tax.', 'relate to'],
  ['after a contracted "has"', "She's bumped into a fan.", 'bump into'],
  ['before a noun', 'He stood up to the mayor.', 'stand up to'],
  ['before a gerund', 'It boils down to saving water.', 'boil down to'],
  ['that takes an infinitive', 'We set out to win.', 'set out to'],
])('finds a prepositional verb %s', (_, text, lemma) => {
  expect(listLemmas(text)).toContain(lemma);
});

it.each([
  ['the agent of a passive', 'We were stopped by a guard.', 'stop by'],
  ['the goal of a passive', 'He was taken to the cellar.', 'take to'],
  ['an infinitive of purpose', 'She stood up to leave.', 'stand up to'],
])('does not take %s for a prepositional verb', (_, text, lemma) => {
  expect(listLemmas(text)).not.toContain(lemma);
});
