import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createExtractor} from '../extractor';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {extractPhrases} = createExtractor(lexicon);
afterAll(() => lexicon.close());

const listLemmas = text => extractPhrases(text).map(({lemma}) => lemma);

it.each([
  ['before a day', 'The match was called off last Sunday.', 'call off'],
  ['before a duration', 'It was shut down three weeks ago.', 'shut down'],
  ['before a run-on clause', 'i took it off it was too tight', 'take off'],
  ['around two objects', 'I will pick you and Sam up at five.', 'pick up'],
  ['after a demonstrative subject', 'That cleared things up.', 'clear up'],
  ['with a path among its cues', 'Police sealed off the street.', 'seal off'],
  ['with a cue after "out of"', 'We checked out of the hotel.', 'check out'],
  ['under its own particle', 'I typed out the notes.', 'type out'],
  ['after "helped"', 'She helped clean up.', 'clean up'],
  ['after a chat pronoun', 'make sure u clean it out', 'clean out'],
  ['in the past of "lie"', 'She lay down on the sofa.', 'lie down'],
  ['in the present of "lay"', 'They lay down strict rules.', 'lay down'],
])('finds a phrasal verb %s', (_, text, expected) => {
  expect(listLemmas(text)).toContain(expected);
});

it.each([
  ['a noun after an adjective', 'Just a quick follow up.', 'follow up'],
  ['a noun as the subject', 'Check out is at eleven.', 'check out'],
  ['a noun as the object', 'We ordered take out.', 'take out'],
  ['a noun after a price', 'There is a $50 set up fee.', 'set up'],
  ['a plural after "be"', 'There were signs up everywhere.', 'sign up'],
  ['a compound in the object', 'He drives an old pick up truck.', 'drive up'],
  ['an upper limit', 'It may take up to six weeks.', 'take up'],
  ['an estimate', 'We sat about twenty minutes.', 'sit around'],
  ['opposite directions', 'He looked up and down.', 'look up'],
  ['a compass direction', 'They work up north.', 'work up'],
  ['the path of a motion', 'Tears ran down her neck.', 'run down'],
  ['the origin of a motion', 'He passed out of the room.', 'pass out'],
  ['the goal of a motion', 'He passed out into the night.', 'pass out'],
  ['a preposition', 'The book goes on sale in May.', 'go on'],
])('does not take %s for a phrasal verb', (_, text, lemma) => {
  expect(listLemmas(text)).not.toContain(lemma);
});

it('reads a word that is also a property of every object', () => {
  expect(listLemmas('Look up the constructor.')).toEqual([
    'look up',
    'constructor',
  ]);
});
