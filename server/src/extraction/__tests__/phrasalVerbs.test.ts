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
  ['around digits', 'They laid 400 workers off.', 'lay off'],
  ['before a counted object', 'She put on 10 pounds.', 'put on'],
  ['before a date in digits', 'It will be shut down 6/1.', 'shut down'],
  ['before "the other day"', 'I turned it on the other day.', 'turn on'],
  ['before a vocative', 'come on man', 'come on'],
  ['after "back"', 'Now turn it back on.', 'turn on'],
  ['in a headline', 'Senate Leader Steps Down Amid Scandal', 'step down'],
  [
    'that is usually a noun',
    'The author points out that it fell.',
    'point out',
  ],
  ['as a gerund after "the"', 'They urged the setting up of a fund.', 'set up'],
  ['as an attribute', 'It is a messed up situation.', 'mess up'],
  ['with an inanimate subject', 'My insurance went up.', 'go up'],
  ['with "it" as its subject', 'It came out in 2009.', 'come out'],
  ['with a goal among its cues', 'We went out to dinner.', 'go out'],
  ['with two objects', 'She invested her savings in gold.', 'invest in'],
  ['with a cue as its object', 'I traded in my truck.', 'trade in'],
  ['with "back" before its adverb', 'He moved back in.', 'move in'],
  ['after a place as its subject', 'The store ran out.', 'run out'],
  ['before a place', 'Look it up at the library.', 'look up'],
  ['before an uncounted noun', 'We ran out of water.', 'run out of'],
  ['with a path as its object', 'They shut down the highway.', 'shut down'],
  ['before a counted noun', 'It took over two rivals.', 'take over'],
  ['before "the same day"', 'They squeezed me in the same day.', 'squeeze in'],
  ['after "way"', 'Turn it way up.', 'turn up'],
  ['with any object after it', 'They put in a skylight.', 'put in'],
  ['before an amount', 'Rates went up 50 basis points.', 'go up'],
  ['in an infinitive after "let"', 'Let the engine warm up.', 'warm up'],
  ['in a question', 'Why does my screen freeze up?', 'freeze up'],
  ['after a quantifier', 'Many end up homeless.', 'end up'],
  ['around a partitive', 'I threw most of it out.', 'throw out'],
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
  ['a noun before another noun', 'Start up costs are high.', 'start up'],
  ['a noun after "some"', 'We got some take out.', 'take out'],
  ['a plural without a subject', 'He is 2 points up.', 'point up'],
  ['the adverb "back"', 'The site is back up.', 'back up'],
  ['a limit in words', 'It can take up to an hour.', 'take up'],
  ['"out there"', 'There are better deals out there.', 'deal out'],
  ['a journey', 'We drove up to Boston.', 'drive up'],
  ['a delivery', 'I took him down to the vet.', 'take down'],
  ['a gaze', 'He looked up at her.', 'look up'],
  ['the motion of a person', 'The waiter came out.', 'come out'],
  ['a stranded preposition', 'The last trip we went on was bad.', 'go on'],
  ['a fixed phrase', 'I need a camera to take on vacation.', 'take on'],
  [
    'a preposition after a participle',
    'No action taken on the plan.',
    'take on',
  ],
  ['a preposition before a time noun', 'We are going on a day trip.', 'go on'],
  ['"in" before a duration', 'I will call in a few days.', 'call in'],
  ['"in" before a time of day', 'I called in the morning.', 'call in'],
  ['"over" before a duration', 'The repair took over a month.', 'take over'],
  ['a preposition without a cue', 'Mix in a large bowl.', 'mix in'],
  ['a preposition before a place', 'They settled in the hills.', 'settle in'],
  ['a preposition after "what"', 'What can I put on my resume?', 'put on'],
  ['the end of a fixed phrase', 'We found the way out.', 'find out'],
  ['a journey by vehicle', 'We took a cab out to the airport.', 'take out'],
  ['an adverb of place', 'I bought a cabin up there.', 'buy up'],
  ['a compound after a verb', 'I will send follow up questions.', 'follow up'],
  ['an adjective', 'Is it safe to leave dry food out?', 'dry out'],
  ['a change of posture', 'We sat down and waited.', 'sit down'],
  ['a rare sense of a common verb', 'He reached up.', 'reach up'],
  ['a preposition in an infinitive', 'I need fish to put in a pond.', 'put in'],
  ['a preposition before a gerund', 'We put the focus on hiring.', 'put on'],
  ['a preposition before a question', 'Take a view on how it ends.', 'take on'],
  ['"over" before a period', 'I will think over the weekend.', 'think over'],
  ['a modifier with "off"', 'They sell off brand batteries.', 'sell off'],
  ['"up to date"', 'We keep up to date records.', 'keep up'],
  ['a gaze without a goal', 'He looked up and smiled.', 'look up'],
  ['the place of an object', 'I called a shop up in Vermont.', 'call up'],
])('does not take %s for a phrasal verb', (_, text, lemma) => {
  expect(listLemmas(text)).not.toContain(lemma);
});

it('reads a word that is also a property of every object', () => {
  expect(listLemmas('Look up the constructor.')).toEqual([
    'look up',
    'constructor',
  ]);
});
