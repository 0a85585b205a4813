import {
  derivePattern,
  isVerbPhrase,
  splitLemma,
  startsWithPreposition,
} from '../../extraction/matching/derivePattern';
import {
  ADVERBIAL_PARTICLES,
  DIRECTED_MOTION_VERBS,
  isContentWord,
  isParticle,
  isSlot,
  PREPOSITIONS,
} from '../../extraction/matching/wordClasses';
import {EXCLUDED_LEMMAS} from '../../extraction/wordLists';
import type {LexiconEntry, LexiconReader} from '../types';

/** A rarer verb selects its preposition ("dispose of"); a commoner one takes any ("shop at"). */
const MIN_PREPOSITIONAL_VERB_RANK = 2500;

/** The data files have the particle verbs of a commoner verb. The dictionaries add only rare ones: "want off", "live over". */
const MIN_UNLISTED_VERB_RANK = 1000;

/** A rarer noun makes a short phrase distinctive: "in the limelight". */
const MIN_DISTINCTIVE_RANK = 4000;
/** A noun phrase of commoner words only is free: "a good job". */
const MIN_SAYING_RANK = 800;
/** A longer phrase that starts with a noun is a saying. */
const MAX_COMPOUND_LENGTH = 4;

/** With these a particle is a direction ("walk in"), except where the data files say otherwise. */
const MOTION_VERBS = new Set([
  ...DIRECTED_MOTION_VERBS,
  ...'get drive move stay step travel look glance'.split(' '),
]);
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
  const rank = lexicon.findEntry(verb)?.frequencyRank ?? Infinity;
  const isListedVerb = rank < MIN_UNLISTED_VERB_RANK;
  if (ADVERBIAL_PARTICLES.has(complement)) {
    return isListedVerb && ASPECTUAL_PARTICLES.has(complement)
      ? null
      : `${verb}~ * ${complement}`;
  }
  if (rank >= MIN_PREPOSITIONAL_VERB_RANK) {
    // The dictionaries' "in" and "on" are nearly always prepositions: "originate in".
    const isSeparable = isParticle(complement) && !/^(in|on)$/.test(complement);
    return `${verb}~ ${isSeparable ? '* ' : ''}${complement}`;
  }
  if (isParticle(complement)) {
    return complement === 'about' || isListedVerb
      ? null
      : `${verb}~ * ${complement} <intr>`;
  }
  return PREPOSITIONS.has(complement) ? null : `${verb}~ ${complement}`;
}

/** Judges an entry that only ECDICT has, or a noun of WordNet: most of those are free combinations. */
function isIdiomatic(lexicon: LexiconReader, entry: LexiconEntry): boolean {
  const words = splitLemma(entry.lemma);
  const contentWords = words.filter(isContentWord);
  const isVerb = isVerbPhrase(lexicon, entry.lemma);
  if (words.length === 2) {
    return isVerb && ASPECTUAL_PARTICLES.has(words[1] ?? '');
  }
  const isFigurative = (word: string) => !isLiteral(lexicon, entry, word);
  const getRank = (word: string) =>
    lexicon.findEntry(lexicon.findBaseForms(word)[0] ?? word)?.frequencyRank ??
    0;
  if (
    !isVerb &&
    !startsWithPreposition(words) &&
    !/^(as|like)$/.test(words[0] ?? '')
  ) {
    const isPhrase =
      contentWords.length > 1 &&
      contentWords.length < words.length &&
      contentWords.some(word => getRank(word) >= MIN_SAYING_RANK);
    return (
      isPhrase &&
      (words.length > MAX_COMPOUND_LENGTH
        ? contentWords.some(isFigurative)
        : contentWords.every(isFigurative))
    );
  }
  // With three content words or slots, a chance combination is unlikely.
  if (contentWords.length + words.filter(isSlot).length >= 3) {
    return true;
  }
  // "be ready to" and "in the field" are too short to tell from ordinary grammar.
  const hasMinimumLength =
    words[0] === 'be' ? contentWords.length > 1 : isVerb || words.length > 3;
  const lastWordRank = getRank(words.at(-1) ?? '');
  return (
    (hasMinimumLength || lastWordRank >= MIN_DISTINCTIVE_RANK) &&
    words.slice(1).filter(isContentWord).some(isFigurative)
  );
}

/** Spells out the slots of "give sb. a lift" and "set ... free", and drops the "to" of an infinitive. */
export function getReadableLemma(lemma: string, isInWordNet: boolean): string {
  if (isInWordNet) {
    return lemma;
  }
  const words = splitLemma(lemma.replace(/\.{3,}/g, ' something '));
  const isInfinitive = words[0] === 'to' && isContentWord(words[1] ?? '');
  return words.slice(isInfinitive ? 1 : 0).join(' ');
}

/** Rules out most entries by their spelling, before any is read. */
export function canBeExpression(lemma: string, isInWordNet: boolean): boolean {
  const words = lemma.split(' ');
  const hasFunctionWord = !words.every(isContentWord);
  return (
    /^[a-z][a-z' ,-]*$/.test(
      lemma.replace(/(?<=sb|sth)\.|\.{3,}|[.!]$/g, ''),
    ) &&
    (isInWordNet ||
      words.length === 3 ||
      (words.length > 3 && hasFunctionWord) ||
      ASPECTUAL_PARTICLES.has(words[1] ?? ''))
  );
}

/** Returns the pattern of a multi-word entry, or null without evidence that it is an expression. */
export function findDictionaryPattern(
  lexicon: LexiconReader,
  entry: LexiconEntry,
): string | null {
  const words = splitLemma(entry.lemma);
  if (
    words.length < 2 ||
    EXCLUDED_LEMMAS.has(entry.lemma) ||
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
    return entry.collinsStars > 0 || isIdiomatic(lexicon, entry)
      ? derivePattern(lexicon, entry.lemma)
      : null;
  }
  // An adjective such as "turned on" takes no object.
  const condition = isParticle(words.at(-1) ?? '') ? '<intr>' : '!of';
  return `${words.join(' ')} ${condition}`;
}
