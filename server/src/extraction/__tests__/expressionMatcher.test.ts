import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createExtractor} from '../extractor';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {analyzeSentence, createLemmaMatcher, extractPhrases} =
  createExtractor(lexicon);
afterAll(() => lexicon.close());

const listLemmas = text => extractPhrases(text).map(({lemma}) => lemma);
const matchSavedLemma = (lemma, text) =>
  createLemmaMatcher([{lemma, origin: 'manual'}]).matchLemmas(
    analyzeSentence(text),
  );

describe.each([
  ['run into', 'I ran into an old friend.', 'He ran into the room.'],
  ['run into', 'I ran into Tom in the street.', 'He ran into the old garden.'],
  ['look up', 'Look it up.', 'Look up the street.'],
  ['look into', 'We will look into it.', 'She looked into his eyes.'],
  ['sit on', 'She sits on the committee.', 'She sat on the suitcase.'],
  ['work at', 'You must work at a marriage.', 'I work at a bakery.'],
  ['go into', 'I cannot go into detail.', 'We went into the barn.'],
  [
    'a bed of roses',
    'Life is no bed of roses.',
    'The garden had a bed of roses.',
  ],
  ['north of', 'It costs north of a million.', 'We drove north of the city.'],
  ['give notice', 'I gave notice today.', 'She gave notice of the meeting.'],
  [
    'show notes',
    'It is in the show notes.',
    'The show notes that prices rose.',
  ],
  ['home run', 'He hit two home runs.', 'She came home running.'],
  ['kind of', 'It is kind of cold.', 'I hate this kind of music.'],
  [
    'go to town',
    'They went to town with the decorations.',
    'I must go to town.',
  ],
  [
    'under the table',
    'He paid them under the table.',
    'The cat is under the table.',
  ],
  [
    'beggar belief',
    'The cost beggars belief.',
    'The scene beggars description.',
  ],
  ['take to', 'She took to him at once.', 'How long does it take to cook?'],
])('"%s"', (lemma, idiomaticText, literalText) => {
  it(`is found in "${idiomaticText}"`, () => {
    expect(listLemmas(idiomaticText)).toContain(lemma);
  });

  it(`is not found in "${literalText}"`, () => {
    expect(listLemmas(literalText)).not.toContain(lemma);
  });
});

it.each([
  ['a passive idiom', 'The ice was finally broken.', 'break the ice'],
  ['a passive without its slot', 'I was talked into it.', 'talk someone into'],
  ['a modifier', 'They buried the political hatchet.', 'bury the hatchet'],
  ['two modifiers', 'Keep a very close eye on it.', 'keep an eye on'],
  ['a shifted particle', 'He rolled his sleeves up.', "roll up one's sleeves"],
  ['an omitted object', 'They turned a blind eye.', 'turn a blind eye'],
  ['a comma', 'So far, so good.', 'so far so good'],
  ['scare quotes', 'Dad hit the “roof”.', 'hit the roof'],
  [
    'a British spelling',
    'She passed with flying colours.',
    'with flying colors',
  ],
  [
    'a slot of a dictionary entry',
    'They treat us like dirt.',
    'treat someone like dirt',
  ],
  ['a plural with its own senses', 'The odds are poor.', 'odds'],
])('matches %s', (_, text, expected) => {
  expect(listLemmas(text)).toContain(expected);
});

it('lists no numerals', () => {
  expect(listLemmas('It was eighty-seven, twentieth or two-thirds.')).toEqual(
    [],
  );
});

it('finds a saved expression once although several senses match', () => {
  expect(matchSavedLemma('run into', 'I ran into trouble.')).toHaveLength(1);
});

it('does not find a saved expression in a literal use', () => {
  expect(matchSavedLemma('run into', 'I ran into the kitchen.')).toEqual([]);
});
