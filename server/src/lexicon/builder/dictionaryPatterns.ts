import {
  derivePattern,
  isVerbPhrase,
  splitLemma,
  startsWithPreposition,
} from '../../extraction/matching/derivePattern';
import {
  ADVERBIAL_PARTICLES,
  isContentWord,
  isParticle,
  isSlot,
  PREPOSITIONS,
} from '../../extraction/matching/wordClasses';
import {EXCLUDED_LEMMAS} from '../../extraction/wordLists';
import type {LexiconEntry, LexiconReader} from '../types';

/** A rarer verb selects its preposition ("dispose of"); a commoner one takes any ("shop at"). */
const MIN_PREPOSITIONAL_VERB_RANK = 2500;

/** With these a particle is a direction ("walk in"), except where the data files say otherwise. */
const MOTION_VERBS = new Set(
  'come go get walk run drive ride move climb jump stay'.split(' '),
);
const ASPECTUAL_PARTICLES = new Set(['up', 'out', 'off', 'down']);

function listGlosses(entry: LexiconEntry | null): string[] {
  return entry?.sensesZh.flatMap(group => group.glosses) ?? [];
}

/** "open the door" (开门) translates "door" (门), whereas "hit the sack" (睡觉) has no sack. */
function isLiteral(lexicon: LexiconReader, entry: LexiconEntry, word: string) {
  const translation = listGlosses(entry).join();
  return [word, ...lexicon.findBaseForms(word)]
    .flatMap(lemma => listGlosses(lexicon.findEntry(lemma)))
    .some(gloss => translation.includes(gloss.replace(/(?<=.)[的地]$/, '')));
}

function deriveTwoWordVerbPattern(
  lexicon: LexiconReader,
  [verb = '', complement = '']: string[],
): string | null {
  if (verb === 'be' || (MOTION_VERBS.has(verb) && isParticle(complement))) {
    return null;
  }
  if (ADVERBIAL_PARTICLES.has(complement)) {
    return `${verb}~ * ${complement}`;
  }
  const rank = lexicon.findEntry(verb)?.frequencyRank ?? Infinity;
  if (rank >= MIN_PREPOSITIONAL_VERB_RANK) {
    return `${verb}~ ${isParticle(complement) ? '* ' : ''}${complement}`;
  }
  if (isParticle(complement)) {
    return `${verb}~ * ${complement} <intr>`;
  }
  return PREPOSITIONS.has(complement) ? null : `${verb}~ ${complement}`;
}

/** Judges an entry that only ECDICT has: most of those are free combinations. */
function isIdiomatic(lexicon: LexiconReader, entry: LexiconEntry): boolean {
  const words = splitLemma(entry.lemma);
  const contentWords = words.filter(isContentWord);
  const isVerb = isVerbPhrase(lexicon, entry.lemma);
  if (words.length === 2) {
    return isVerb && ASPECTUAL_PARTICLES.has(words[1] ?? '');
  }
  // An infinitive such as "to ask sb for sth" repeats the entry without "to".
  if (words[0] === 'to' && isContentWord(words[1] ?? '')) {
    return false;
  }
  const isFigurative = (word: string) => !isLiteral(lexicon, entry, word);
  if (!isVerb && !startsWithPreposition(words) && words[0] !== 'as') {
    return (
      words.length > 3 &&
      contentWords.length > 1 &&
      contentWords.every(isFigurative)
    );
  }
  // With three content words or slots, a chance combination is unlikely.
  if (contentWords.length + words.filter(isSlot).length >= 3) {
    return true;
  }
  // "be ready to" and "in the field" are too short to tell from ordinary grammar.
  const isLongEnough =
    words[0] === 'be' ? contentWords.length > 1 : isVerb || words.length > 3;
  return (
    isLongEnough && words.slice(1).filter(isContentWord).some(isFigurative)
  );
}

/** Rules out most entries by their spelling, before any is read. */
export function canBeExpression(lemma: string, isInWordNet: boolean): boolean {
  const words = lemma.replace(/\b(sb|sth)\./g, '$1').split(' ');
  return (
    (isInWordNet ||
      words.length > 2 ||
      ASPECTUAL_PARTICLES.has(words[1] ?? '')) &&
    words.length > 1 &&
    !EXCLUDED_LEMMAS.has(lemma) &&
    words.every(word => /^[a-z][a-z'-]*,?$/.test(word))
  );
}

/** Returns the pattern of a multi-word entry, or null without evidence that it is an expression. */
export function findDictionaryPattern(
  lexicon: LexiconReader,
  entry: LexiconEntry,
): string | null {
  const words = splitLemma(entry.lemma);
  if (
    !words.some(isContentWord) ||
    !(entry.isInWordNet || isIdiomatic(lexicon, entry))
  ) {
    return null;
  }
  if (isVerbPhrase(lexicon, entry.lemma)) {
    return words.length === 2
      ? deriveTwoWordVerbPattern(lexicon, words)
      : derivePattern(lexicon, entry.lemma);
  }
  if (entry.sensesEn[0]?.partOfSpeech === 'n') {
    return entry.collinsStars > 0 ? derivePattern(lexicon, entry.lemma) : null;
  }
  // An adjective such as "turned on" takes no object.
  const condition = isParticle(words.at(-1) ?? '') ? '<intr>' : '!of';
  return `${words.join(' ')} ${condition}`;
}
