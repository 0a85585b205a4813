import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createSentenceAnalyzer} from '../matching/sentenceAnalyzer';
import {TAGS} from '../tagging/tags';
import {readTable} from '../wordLists';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {analyzeSentence} = createSentenceAnalyzer(lexicon);
afterAll(() => lexicon.close());

it.each([
  ['saw', 'I saw him.', 'VERB', 'see'],
  ['saw', 'He bought a saw.', 'NOUN', 'saw'],
  ['leaves', 'She leaves at noon.', 'VERB', 'leave'],
  ['leaves', 'The leaves are red.', 'NOUN', 'leaf'],
  ['means', 'It means nothing.', 'VERB', 'mean'],
  ['means', 'This means that we lose.', 'VERB', 'mean'],
  ['means', 'By this means he escaped.', 'NOUN', 'means'],
  ['works', 'This works well.', 'VERB', 'work'],
  ['average', 'It is the average of the two.', 'NOUN', 'average'],
  ['mean', 'What does this mean?', 'VERB', 'mean'],
  ['take', 'How long does the algorithm take?', 'VERB', 'take'],
  ['left', 'The storm left thousands homeless.', 'VERB', 'leave'],
  ['like', "It's not like we had a choice.", 'ADP', 'like'],
  ['queer', 'How queer everybody looks!', 'ADJ', 'queer'],
  ['lunging', 'The dog kept lunging at us.', 'VERB', 'lunge'],
  ['resented', 'She resented the question.', 'VERB', 'resent'],
  ['traveled', 'She traveled far.', 'VERB', 'travel'],
  ['emails', 'He emails me every day.', 'VERB', 'email'],
  ['marks', 'We saw the claw-like marks of a rake.', 'NOUN', 'mark'],
  ['diffuse', 'The smoke did not diffuse at all.', 'VERB', 'diffuse'],
  ['have', 'I would not have come.', 'AUX', 'have'],
  ['rattle', 'The lid began to jump and rattle.', 'VERB', 'rattle'],
  ['sure', 'I am sure you agree.', 'ADJ', 'sure'],
  ['half', 'It had been half an hour.', 'ADJ', 'half'],
  ['lay', 'They lay the table at six.', 'VERB', 'lay'],
  ['lay', 'They lay on the grass.', 'VERB', 'lie'],
  ['overlay', 'We overlay the two maps.', 'VERB', 'overlay'],
  ['routed', 'The switch routed the call.', 'VERB', 'route'],
  ['lenses', 'Both lenses are clean.', 'NOUN', 'lens'],
  ['cookies', 'She baked cookies.', 'NOUN', 'cookie'],
  ['throughout', 'It rained throughout the night.', 'ADP', 'throughout'],
  ['past', 'A bus went past the house.', 'ADP', 'past'],
  ['past', 'Forget the past.', 'NOUN', 'past'],
  ['matters', 'Pick the part that matters.', 'VERB', 'matter'],
  ['trying', 'The wait was very trying to us.', 'ADJ', 'trying'],
  ['excited', 'We are so excited about the trip.', 'ADJ', 'excited'],
  ['like', "I don't quite like my room.", 'VERB', 'like'],
  ['like', 'So like we had no choice.', 'ADP', 'like'],
  ['right', 'All right.', 'ADJ', 'right'],
  ['London', 'London is large.', 'PROPN', 'london'],
  [
    're\u00admark\u00adable',
    'A re\u00admark\u00adable day.',
    'ADJ',
    'remarkable',
  ],
])('reads "%s" in "%s" as the %s "%s"', (wordText, text, tag, lemma) => {
  expect(
    analyzeSentence(text).find(word => word.text === wordText),
  ).toMatchObject({tag, lemma});
});

it('has transition scores in the order of its tags', () => {
  expect(readTable('tagTransitions.tsv')[0].slice(1)).toEqual(TAGS);
});

it('knows every tag of the closed-class words', () => {
  expect(TAGS).toEqual(
    expect.arrayContaining(
      readTable('closedClassWords.tsv').map(([tag]) => tag),
    ),
  );
});
