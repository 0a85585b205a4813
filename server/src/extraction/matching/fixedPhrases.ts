import {MAX_ADVERBIAL_LENGTH, startsAdverbial} from './adverbials';
import {getNextWord, getNextWords, isFollowedByNumber} from './grammar';
import {getParticleType} from './particleType';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  ADVERBIAL_PARTICLES,
  CALENDAR_NOUNS,
  createWordSet,
  PHRASE_BOUNDARY_TAGS,
  TIME_NOUNS,
} from './wordClasses';

const PAIRED_PARTICLES = new Map([
  ['up', 'down'],
  ['in', 'out'],
  ['over', 'over'],
  ['back', 'forth'],
]);
/** The words that form a unit with each following particle: "the way out", "a heads up". */
const UNIT_HEADS_BY_PARTICLE = new Map([
  ['up', createWordSet('way thumbs heads trip flight')],
  ['down', createWordSet('way thumbs upside trip flight')],
  ['out', createWordSet('way inside night evening trip flight')],
  ['over', createWordSet('way world times trip flight')],
  ['on', createWordSet('head spot')],
  ['in', createWordSet('way')],
]);
/** The words that form an adverb with each preceding particle: "down south", "up close". */
const ADVERB_ENDS_BY_PARTICLE = new Map([
  ['up', createWordSet('north front close hill stream river')],
  ['down', createWordSet('south east town hill stream river')],
  ['out', createWordSet('east west front loud')],
  ['back', createWordSet('north south east west')],
]);
/** The words that form a modifier with a preceding "off": "off brand batteries". */
const OFF_COMPLEMENTS = createWordSet(
  'brand campus color duty guard limits peak road season shore site topic',
);
const AMBIGUOUS_MONTHS = createWordSet('March May');
const APPROXIMATORS = createWordSet('about around over');
const ESTIMATE_WORDS = createWordSet(
  'about around nearly almost half several twice',
);
const UNIT_NOUNS = createWordSet(
  'foot inch mile meter metre pound dollar percent dozen hundred thousand million third quarter',
);
/** Words that form a fixed phrase with a preceding "on". */
const ON_COMPLEMENTS = createWordSet(
  'average behalf board display earth fire foot here hold holiday line purpose sale schedule site there time top vacation',
);
/** Words that form a fixed phrase with a preceding "in" or "in the". */
const IN_COMPLEMENTS = createWordSet(
  'advance afternoon case common evening fact front future general half meantime middle morning order particular past person place private public time touch vain which',
);

/** Tells whether an amount follows `index`: "ten", "half", "an hour". */
export function precedesAmount(words: Word[], index: number): boolean {
  const [first, second] = getNextWords(words, index, 2);
  const unit = /^an?$/.test(first?.key ?? '') ? (second?.key ?? '') : '';
  return (
    isFollowedByNumber(words, index) ||
    ESTIMATE_WORDS.has(first?.key ?? '') ||
    TIME_NOUNS.has(unit) ||
    UNIT_NOUNS.has(unit)
  );
}

/** Accepts the first word of "down south" and "up close", but not of "up north of Boston" and "up close to midnight". */
function startsTwoWordAdverb(words: Word[], index: number): boolean {
  const adverbEnds = ADVERB_ENDS_BY_PARTICLE.get(words[index]?.key ?? '');
  const nextKey = getNextWord(words, index)?.key ?? '';
  if (!adverbEnds?.has(nextKey)) {
    return false;
  }
  const {key, tag} = getNextWord(words, index + 1) ?? {};
  return tag !== 'NOUN' && key !== (nextKey === 'close' ? 'to' : 'of');
}

/** Accepts the first word of "up to ten", "up and down", "out there", "back on" and "down south". */
export function startsFixedAdverb(
  pattern: Pattern,
  words: Word[],
  index: number,
): boolean {
  const particle = words[index]?.key ?? '';
  const next = getNextWord(words, index);
  const afterNext = getNextWord(words, index + 1);
  switch (next?.key) {
    case undefined:
      return false;
    case 'to':
      return (
        particle === 'up' &&
        (precedesAmount(words, index + 1) ||
          /^(date|speed|par|code)$/.test(afterNext?.key ?? ''))
      );
    case 'and':
      return (
        PAIRED_PARTICLES.get(particle) === (afterNext?.key ?? '') ||
        (particle === 'up' &&
          afterNext?.key === 'running' &&
          words[index - 1]?.tag !== 'VERB')
      );
    case 'there':
      return (
        particle === 'out' && pattern.isSeparable && afterNext?.tag !== 'AUX'
      );
    case 'on':
      return (
        particle === 'back' &&
        pattern.isSeparable &&
        (!afterNext || PHRASE_BOUNDARY_TAGS.has(afterNext.tag))
      );
    default:
      return (
        (particle === 'back' && ADVERBIAL_PARTICLES.has(next?.key ?? '')) ||
        (particle === 'off' && OFF_COMPLEMENTS.has(next?.key ?? '')) ||
        startsTwoWordAdverb(words, index)
      );
  }
}

/** Accepts the first word of "about twenty" and "over an hour", but not of "over two firms" after a transitive verb. */
export function startsEstimate(
  pattern: Pattern,
  words: Word[],
  index: number,
): boolean {
  if (
    !APPROXIMATORS.has(words[index]?.key ?? '') ||
    !precedesAmount(words, index)
  ) {
    return false;
  }
  const unit = getNextWords(words, index, 2).at(-1)?.lemma ?? '';
  return pattern.isIntransitive || TIME_NOUNS.has(unit) || UNIT_NOUNS.has(unit);
}

/** Accepts the first word of "in 1999", "on Monday", "in a few days", "over the weekend" and "on vacation". */
export function startsFixedPhrase(
  pattern: Pattern,
  words: Word[],
  index: number,
): boolean {
  const {key: particle = '', separator = ''} = words[index] ?? {};
  const nextWords = getNextWords(words, index, MAX_ADVERBIAL_LENGTH);
  const {key = '', tag} = nextWords[0] ?? {};
  const [complement, afterComplement] = nextWords.slice(key === 'the' ? 1 : 0);
  const isPrepositional =
    getParticleType(pattern, words, index) === 'preposition';
  // A counted noun can be the object: "took on 20 workers".
  const isCountedObject =
    (particle === 'on' || pattern.needsCue) &&
    (tag === 'NUM' || (tag === 'NOUN' && key.endsWith('s')));
  return (
    (/^\d/.test(separator) && !isCountedObject) ||
    (/^[$£]/.test(separator) && APPROXIMATORS.has(particle)) ||
    CALENDAR_NOUNS.has(key) ||
    AMBIGUOUS_MONTHS.has(nextWords[0]?.text ?? '') ||
    (particle === 'over' &&
      key === 'the' &&
      nextWords.slice(1, 4).some(({lemma}) => TIME_NOUNS.has(lemma)) &&
      (complement?.tag !== 'NOUN' || TIME_NOUNS.has(complement.lemma))) ||
    (particle === 'on' &&
      pattern.isSeparable &&
      ON_COMPLEMENTS.has(key) &&
      nextWords[1]?.tag !== 'NOUN') ||
    (particle === 'in' &&
      IN_COMPLEMENTS.has(complement?.key ?? '') &&
      afterComplement?.tag !== 'NOUN' &&
      !isPrepositional) ||
    (particle === 'in' &&
      (/^an?$/.test(key) || (tag === 'NUM' && nextWords[1]?.key !== 'by')) &&
      startsAdverbial(nextWords))
  );
}

/** Accepts the last word of "find the way out" and "give it a thumbs up", but not of "turn it way up". */
export function endsFixedPhrase(words: Word[], index: number): boolean {
  const head = words[index - 1]?.key ?? '';
  if (!UNIT_HEADS_BY_PARTICLE.get(words[index]?.key ?? '')?.has(head)) {
    return false;
  }
  return (
    head !== 'way' ||
    (words[index - 3]?.key !== 'all' &&
      /^(DET|ADJ)$/.test(words[index - 2]?.tag ?? ''))
  );
}
