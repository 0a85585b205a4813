import type {PartOfSpeech} from '@phrasetrail/corpus';

import {
  getNextWord,
  getPreviousWord,
  isFollowedByObject,
} from '../extraction/matching/grammar';
import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {
  createWordSet,
  isParticle,
  POSSESSIVES,
} from '../extraction/matching/wordClasses';
import type {UniversalTag} from '../extraction/tagging/tags';
import type {Construction} from './verbConstructions';

/** Scores are on the scale of the logarithm of a sense's frequency. */
const TAGGED_SCORE = 5;
/** High enough that one cue selects a sense of that part of speech. */
const CONFUSABLE_SCORE = 3;
/** Low enough that cues seldom select a sense of that part of speech. */
const UNLIKELY_SCORE = -3;
const IMPOSSIBLE_SCORE = -15;

const ARTICLES = createWordSet('a an the');

const PARTS_OF_SPEECH_BY_TAG: Partial<
  Record<UniversalTag, (PartOfSpeech | null)[]>
> = {
  NOUN: ['n'],
  PROPN: ['n'],
  VERB: ['v'],
  AUX: ['aux', 'v'],
  ADJ: ['adj'],
  ADV: ['adv'],
  PRON: ['pron'],
  DET: ['art', 'pron', 'adj'],
  ADP: ['prep', 'adv'],
  CCONJ: ['conj'],
  SCONJ: ['conj', 'pron'],
  NUM: ['num'],
  INTJ: ['interj'],
};

function listTaggedPartsOfSpeech(
  lemma: string,
  words: Word[],
  index: number,
  {grammarCues}: Construction,
): (PartOfSpeech | null)[] {
  const word = words[index];
  // The tagger reads "whale's" as a determiner, but its lemma is a noun.
  const isPossessive =
    word && word.key !== word.bareKey && word.key !== "let's";
  const tag =
    isPossessive && word.contentLemmas.includes(lemma) ? 'NOUN' : word?.tag;
  // The first word of a compound tells its part of speech only if it is a verb.
  const isTagReliable = tag === 'VERB' || !/[ -]/.test(lemma);
  const partsOfSpeech =
    (tag && isTagReliable && PARTS_OF_SPEECH_BY_TAG[tag]) || [];
  if (
    word?.tag === 'ADP' &&
    !isParticle(word.key) &&
    isFollowedByObject(words, index)
  ) {
    return ['prep'];
  }
  if (grammarCues.includes('<alone>')) {
    return [...partsOfSpeech, 'interj'];
  }
  // The tagger finds adjectives in "a pretty strong case" and in "add a constant".
  if (tag === 'ADJ' && grammarCues.includes('<adjective>')) {
    return [...partsOfSpeech, 'adv'];
  }
  return grammarCues.includes('<attributive>') && grammarCues.includes('<end>')
    ? [...partsOfSpeech, 'n']
    : partsOfSpeech;
}

/** The tagger often reads the verb of "the case hinges on it" or of "Copy data" as a noun. */
function isConfusableWithVerb(words: Word[], index: number): boolean {
  const word = words[index];
  const previous = getPreviousWord(words, index);
  const next = getNextWord(words, index);
  if (word?.tag !== 'NOUN' || !next || next.key === 'of') {
    return false;
  }
  return previous
    ? previous.tag === 'NOUN' && next.tag === 'ADP'
    : word.key === word.lemma && next.tag !== 'AUX';
}

/** After an article or a possessive, the tagger is seldom wrong about a noun. */
function isCertainNoun(words: Word[], index: number): boolean {
  const key = getPreviousWord(words, index)?.key ?? '';
  return (
    words[index]?.tag === 'NOUN' && (ARTICLES.has(key) || POSSESSIVES.has(key))
  );
}

/** Lists the parts of speech in which `word` is an inflection of `lemma`: "fringed" is no noun. */
function listInflectedPartsOfSpeech(
  lemma: string,
  word?: Word,
): (PartOfSpeech | null)[] {
  return (word?.analyses ?? []).flatMap(({tag, baseFormIndex}) =>
    word?.baseForms[baseFormIndex] === lemma
      ? (PARTS_OF_SPEECH_BY_TAG[tag] ?? [])
      : [],
  );
}

/** Returns a function that scores a part of speech for `lemma`, which starts at `index` in `words`. */
export function createPartOfSpeechScorer(
  lemma: string,
  words: Word[],
  index: number,
  construction: Construction,
) {
  const tagged = listTaggedPartsOfSpeech(lemma, words, index, construction);
  const inflected = listInflectedPartsOfSpeech(lemma, words[index]);

  return function scorePartOfSpeech(partOfSpeech: PartOfSpeech | null): number {
    if (inflected.length > 0 && !inflected.includes(partOfSpeech)) {
      return IMPOSSIBLE_SCORE;
    }
    if (tagged.includes(partOfSpeech)) {
      return TAGGED_SCORE;
    }
    if (partOfSpeech !== 'v') {
      return 0;
    }
    if (isCertainNoun(words, index)) {
      return UNLIKELY_SCORE;
    }
    return isConfusableWithVerb(words, index) ? CONFUSABLE_SCORE : 0;
  };
}
