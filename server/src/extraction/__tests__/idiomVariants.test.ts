import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createExtractor} from '../extractor';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {extractPhrases} = createExtractor(lexicon);
afterAll(() => lexicon.close());

const listLemmas = text => extractPhrases(text).map(({lemma}) => lemma);

it.each([
  ['ruffle feathers', 'a quantifier', 'She ruffled a lot of feathers.'],
  ['weather the storm', 'a plural object', 'We have weathered many storms.'],
  ["burn one's bridges", 'no determiner', 'Why risk burning bridges?'],
  ["lose one's head", 'a plural possessor', 'People lost their heads.'],
  [
    "whet someone's appetite",
    'its possessor after "of"',
    'It whetted the appetite of investors.',
  ],
  ['the coast is clear', 'a contraction', "Wait until the coast's clear."],
  [
    'throw down the gauntlet',
    'its particle in the passive',
    'The gauntlet has been thrown down.',
  ],
  ['carry weight', 'a cue', 'Her opinion carries weight.'],
  ['for a song', 'a cue', 'We bought it for a song.'],
])('finds "%s" with %s', (lemma, _variation, text) => {
  expect(listLemmas(text)).toContain(lemma);
});

it('requires a determiner that is not marked as variable', () => {
  expect(listLemmas('He kicked a few buckets.')).not.toContain(
    'kick the bucket',
  );
});

it('applies literal cues to a variant', () => {
  expect(listLemmas('The boat made a few waves.')).not.toContain('make waves');
});

it('requires the verb of a short simile', () => {
  expect(listLemmas('He ran about like a dog.')).not.toContain(
    'work like a dog',
  );
});

it('requires a verb that is marked with +', () => {
  expect(listLemmas('The taps run hot and cold.')).not.toContain(
    'blow hot and cold',
  );
});
