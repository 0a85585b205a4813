import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {getParticleType} from '../matching/particleType';
import {parsePattern} from '../matching/pattern';
import {createSentenceAnalyzer} from '../matching/sentenceAnalyzer';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {analyzeSentence} = createSentenceAnalyzer(lexicon);
afterAll(() => lexicon.close());

it.each([
  ['give~ * up', 'They gave up.', 'particle'],
  ['take~ * over', 'They took over the firm.', 'particle'],
  ['give~ in <intr>', 'They gave in.', 'particle'],
  ['cash~ in on', 'They cashed in on it.', 'particle'],
  ['pick~ up the tab', 'They picked up the tab.', 'particle'],
  ['throw~ in the towel', 'They threw in the towel.', 'particle'],
  ['get~ along <particle>', 'They get along.', 'particle'],
  ['depend~ on', 'They depend on us.', 'preposition'],
  ['grow~ out of', 'They grew out of it.', 'preposition'],
  ['go~ off the rails', 'They went off the rails.', 'preposition'],
  ['get~ * off the ground', 'It got off the ground.', 'preposition'],
  ['sleep~ on it', 'They slept on it.', 'preposition'],
  ['put~ someone on trial', 'Get put on trial.', 'preposition'],
  ['live~ off <preposition>', 'They live off the land.', 'preposition'],
  ['call~ * back', 'They called back.', 'adverb'],
  ['sit~ around <intr>', 'They sat around.', 'adverb'],
  ['move~ in <intr> <adverb>', 'They moved in.', 'adverb'],
  ['go~ down in flames', 'They went down in flames.', 'adverb'],
  ['be~ up to someone', 'It is up to you.', 'adverb'],
  ['look~ after', 'They look after us.', null],
])('types the second word of "%s" in "%s" as %s', (source, text, expected) => {
  expect(getParticleType(parsePattern(source), analyzeSentence(text), 2)).toBe(
    expected,
  );
});

it('types an optional last word as a preposition', () => {
  const words = analyzeSentence('They cut back on salt.');
  expect(getParticleType(parsePattern('cut~ back (on)'), words, 3)).toBe(
    'preposition',
  );
});

it('types the stranded preposition of an idiom', () => {
  const words = analyzeSentence('I need a shoulder to cry on.');
  expect(getParticleType(parsePattern('a shoulder to cry on'), words, 6)).toBe(
    'preposition',
  );
});
