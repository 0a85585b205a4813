import {memoize} from '../../lexicon/memoize';
import {
  isContentWord,
  isParticle,
  POSSESSIVES,
  REFLEXIVES,
} from './wordClasses';

export interface WordElement {
  type: 'word';
  /** The words that match as written. */
  keys: string[];
  /** The words that also match in any inflection. */
  lemmas: string[];
  isContentWord: boolean;
  /** Whether a noun with 's matches too. */
  isPossessive: boolean;
  isOptional: boolean;
}

/** Words that the expression surrounds but does not include. */
export interface GapElement {
  type: 'object' | 'possessor' | 'auxiliary';
  isOptional: boolean;
}

export type Element = WordElement | GapElement;

/** The function of a verb's second word: "take over", "depend on" and "move in". */
const PARTICLE_TYPES = ['particle', 'preposition', 'adverb'] as const;
export type ParticleType = (typeof PARTICLE_TYPES)[number];

export interface Pattern {
  elements: Element[];
  contentWordCount: number;
  startsWithVerb: boolean;
  isPassive: boolean;
  allowsModifiers: boolean;
  /** Whether it ends with a particle that can follow the verb's object. */
  isSeparable: boolean;
  /** Overrides the default of `getParticleType`. */
  markedParticleType: ParticleType | null;
  mustStartClause: boolean;
  mustEndClause: boolean;
  isIntransitive: boolean;
  forbiddenNextWords: string[];
  /** Whether the words are usually literal, so that a match needs one of the sense's cues. */
  needsCue: boolean;
  /** Whether a subject that is not a person counts as a cue: "the report came out". */
  acceptsInanimateSubject: boolean;
  /** Whether an object after the particle counts as a cue: "put in a furnace". */
  acceptsFollowingObject: boolean;
  /** Whether the sense is a free combination, which is explained but not suggested. */
  isFree: boolean;
}

const ALTERNATIVES = "[A-Za-z][A-Za-z'-]*[~+]?(?:\\|[A-Za-z][A-Za-z'-]*[~+]?)*";
const PART = new RegExp(
  `^(?:!?${ALTERNATIVES}|\\(${ALTERNATIVES}\\)|\\*|<(?:intr|start|end|cue|inanimate|transitive|free|${PARTICLE_TYPES.join('|')})>)$`,
);

export function isValidPattern(source: string): boolean {
  return source.split(' ').every(part => PART.test(part));
}

/** Keeps the first alternative of each word, and drops gaps, optional words and conditions. */
export function getHeadword(source: string): string {
  return source
    .split(' ')
    .flatMap(part => /^[a-z][a-z'-]*/i.exec(part) ?? [])
    .join(' ');
}

/** Makes each spelling of each word of `source` an alternative. */
export function addSpellings(
  source: string,
  listSpellings: (word: string) => string[],
): string {
  return source.replace(/([a-z'-]+)([~+]?)/g, (_, word: string, mark: string) =>
    listSpellings(word)
      .map(spelling => spelling + mark)
      .join('|'),
  );
}

function listKeys(alternative: string): string[] {
  switch (alternative) {
    case "one's":
      return [...POSSESSIVES];
    case 'oneself':
      return [...REFLEXIVES];
    case 'a':
    case 'an':
      return ['a', 'an'];
    case 'around':
    case 'round':
      return ['around', 'round'];
    default:
      return [alternative.replace(/[~+]$/, '')];
  }
}

/** Most elements recur in many patterns. */
const parseElement = memoize((source): Element => {
  switch (source) {
    case '*':
      return {type: 'object', isOptional: true};
    case 'someone':
    case 'something':
      return {type: 'object', isOptional: false};
    case "someone's":
      return {type: 'possessor', isOptional: false};
    case '<passive>':
      return {type: 'auxiliary', isOptional: false};
  }
  const alternatives = source.replace(/[()]/g, '').split('|');
  const keys = alternatives.flatMap(listKeys);
  return {
    type: 'word',
    keys,
    lemmas: alternatives.filter(text => /[~+]$/.test(text)).flatMap(listKeys),
    isContentWord: isContentWord(keys[0] ?? ''),
    isPossessive: alternatives.includes("one's"),
    isOptional: source.startsWith('('),
  };
});

/** docs/extraction.md describes the syntax. The lexicon stores the results, so a change to them needs a new `BUILD_VERSION`. */
export function parsePattern(source: string): Pattern {
  const parts = source.split(' ');
  const elementSources = parts.filter(
    part => part === '<passive>' || !/^[<!]/.test(part),
  );
  const elements = elementSources.map(parseElement);
  const startsWithVerb = elementSources[0]?.endsWith('~') ?? false;
  const contentWordCount = getRequiredElements({elements}).filter(
    element => element.isContentWord,
  ).length;
  const markedParticleType =
    PARTICLE_TYPES.find(type => parts.includes(`<${type}>`)) ?? null;
  return {
    elements,
    contentWordCount,
    startsWithVerb,
    isPassive: parts.includes('<passive>'),
    allowsModifiers:
      startsWithVerb || (contentWordCount > 1 && elements.length > 2),
    needsCue:
      parts.includes('<cue>') ||
      parts.includes('<inanimate>') ||
      parts.includes('<transitive>'),
    acceptsFollowingObject: parts.includes('<transitive>'),
    acceptsInanimateSubject: parts.includes('<inanimate>'),
    isFree: parts.includes('<free>'),
    isSeparable:
      elements.length === 3 &&
      elements[1]?.type === 'object' &&
      elements[2]?.type === 'word' &&
      isParticle(elements[2].keys[0] ?? '') &&
      markedParticleType !== 'preposition',
    markedParticleType,
    mustStartClause: parts.includes('<start>'),
    mustEndClause: parts.includes('<end>'),
    isIntransitive: parts.includes('<intr>'),
    forbiddenNextWords: parts
      .filter(part => part.startsWith('!'))
      .flatMap(part => part.slice(1).split('|')),
  };
}

/** Returns the word elements that every match contains. */
export function getRequiredElements(
  pattern: Pick<Pattern, 'elements'>,
): WordElement[] {
  return pattern.elements.filter(
    (element): element is WordElement =>
      element.type === 'word' && !element.isOptional,
  );
}

/** Returns the alternatives of the longest content word, which stands in for the rarest. */
export function selectAnchors(elements: WordElement[]): string[] {
  const getScore = (element: WordElement) =>
    element.isContentWord ? (element.keys[0]?.length ?? 0) : 0;
  return (
    elements.toSorted((left, right) => getScore(left) - getScore(right)).at(-1)
      ?.keys ?? []
  );
}
