/**
 * The tagger's tags, each with its Universal POS tag. They follow the Penn
 * Treebank, with separate tags for articles, auxiliaries and contractions.
 */
const UNIVERSAL_TAGS = {
  BOUNDARY: 'PUNCT',
  COMMA: 'PUNCT',
  NN: 'NOUN',
  NNS: 'NOUN',
  NNP: 'PROPN',
  JJ: 'ADJ',
  RB: 'ADV',
  RP: 'ADP',
  IN: 'ADP',
  TO: 'PART',
  CS: 'SCONJ',
  CC: 'CCONJ',
  CD: 'NUM',
  UH: 'INTJ',
  ARTICLE: 'DET',
  DT: 'DET',
  PRP$: 'DET',
  PRP_SUBJECT: 'PRON',
  PRP_OBJECT: 'PRON',
  PRP_BE: 'PRON',
  PRP_HAVE: 'PRON',
  PRP_MD: 'PRON',
  PN: 'PRON',
  WH: 'SCONJ',
  MD: 'AUX',
  BE: 'AUX',
  HAVE: 'AUX',
  VB: 'VERB',
  VBZ: 'VERB',
  VBD: 'VERB',
  VBN: 'VERB',
  VBG: 'VERB',
} as const;

export type Tag = keyof typeof UNIVERSAL_TAGS;
export type UniversalTag = (typeof UNIVERSAL_TAGS)[Tag];

export const TAGS = Object.keys(UNIVERSAL_TAGS) as Tag[];

/** One way to read a word. Words with the same readings share these objects. */
export interface Analysis {
  /** The index in `TAGS`. */
  tagIndex: number;
  tag: UniversalTag;
  /** The lemma's index in the word's `baseForms`, or -1 for its `defaultLemma`. */
  baseFormIndex: number;
  /** The logarithm of how often the word is read this way. */
  score: number;
}

export function createAnalysis(
  tag: Tag,
  weight: number,
  baseFormIndex = -1,
): Analysis {
  return {
    tagIndex: TAGS.indexOf(tag),
    tag: UNIVERSAL_TAGS[tag],
    baseFormIndex,
    score: Math.log(weight),
  };
}

/** `separator` is the punctuation and digits between two words. */
export function getSeparatorTag(separator: string) {
  if (separator === ',') {
    return 'COMMA';
  }
  return /\d%?$/.test(separator) ? 'CD' : 'BOUNDARY';
}
