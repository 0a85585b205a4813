import {OPAQUE_WORDS} from './rankingLists';

/** Shorter stems and parts match by chance: "ent" in "entity", "pet" in "carpet". */
const MIN_STEM_LENGTH = 4;
/** Enough for "un-predict-able" and "simpl-ifi-cation". */
const MAX_AFFIX_COUNT = 3;

/** Regular affixes, each with the texts that can replace it in the stem. */
const AFFIXES: [RegExp, string[]][] = [
  [/(ment|ful|less|ness|ly|like|worthy|hood|ship|ward)$/, ['']],
  [/i(ful|less|ness|ly|er|able|ous|al|cation)$/, ['y']],
  [/(ity|er|or|ion|ation|al|able|ive|ous|ance|ence)$/, ['', 'e']],
  [/(i[sz]e|ist|ism|ic|ify)$/, ['', 'e', 'y']],
  [/(ish|y|en|ed|ing)$/, ['', 'e']],
  [/(?<=(.))\1(er|y|ish|en|ed|ing|able)$/, ['']],
  [/(bility|bly)$/, ['ble']],
  [/(?<=[ae]n)c[ey]$/, ['t']],
  [/(?<=[st])ive$/, ['ion']],
  [/^(un|non|in|im|ir|il|dis|mis|re|pre|over|under)-?/, ['']],
  [/^(sub|super|anti|multi|inter|semi|micro|mini|mid)-?|^(co|ex)-/, ['']],
];

function listStems(word: string): string[] {
  return AFFIXES.filter(([affix]) => affix.test(word))
    .flatMap(([affix, texts]) => texts.map(text => word.replace(affix, text)))
    .filter(stem => stem.length >= MIN_STEM_LENGTH);
}

function listCompoundSplits(word: string): string[][] {
  if (word.includes('-')) {
    return [word.split('-')];
  }
  const splits: string[][] = [];
  const lastIndex = word.length - MIN_STEM_LENGTH;
  for (let index = MIN_STEM_LENGTH; index <= lastIndex; index++) {
    splits.push([word.slice(0, index), word.slice(index)]);
  }
  return splits;
}

/** Tells whether `word` is a regular derivative or a compound of known words: "complexity", "bookshelf". */
export function isFormedFromKnownWords(
  word: string,
  isKnown: (word: string) => boolean,
  maxAffixCount = MAX_AFFIX_COUNT,
): boolean {
  if (maxAffixCount === 0 || OPAQUE_WORDS.has(word)) {
    return false;
  }
  return (
    listStems(word).some(
      stem =>
        isKnown(stem) ||
        isFormedFromKnownWords(stem, isKnown, maxAffixCount - 1),
    ) || listCompoundSplits(word).some(parts => parts.every(isKnown))
  );
}
