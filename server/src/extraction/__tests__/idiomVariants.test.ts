import {createExtractorFixture} from '../../../dev/testing/extractorFixture';

const {listLemmas, close} = createExtractorFixture();
afterAll(close);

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
  ['off the cuff', 'hyphens', 'It was an off-the-cuff remark.'],
  ['low-hanging fruit', 'no hyphen', 'Start with the low hanging fruit.'],
  ['pull strings', 'a relative clause', 'Think of the strings he had pulled.'],
  [
    'pull the rug from under',
    '"have"',
    'He had the rug pulled from under him.',
  ],
  ['fall on deaf ears', '"upon"', 'The plea fell upon deaf ears.'],
  [
    "get on someone's nerves",
    'a plural possessive',
    "It got on the players' nerves.",
  ],
  ["make someone's blood boil", 'no possessor', 'It makes the blood boil.'],
  ['a slap in the face', 'a plural noun', 'These were slaps in the face.'],
  ['foot the bill', 'a price', 'Who will foot the $500 bill?'],
  ['strike a chord', 'two adjectives', 'It struck a deep and lasting chord.'],
  ["go to someone's head", 'an adverb', 'Fame went straight to his head.'],
  ['on the line', 'a cue and a later adverb', 'His job is on the line again.'],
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

it('requires a cue where an idiom marked <end> does not end its clause', () => {
  expect(listLemmas('Write it on the line below.')).not.toContain(
    'on the line',
  );
});

it('does not take a time before a relative clause for an object', () => {
  expect(listLemmas('Note the time he took.')).not.toContain("take one's time");
});
