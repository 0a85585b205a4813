import {isParticle, POSSESSIVES, REFLEXIVES} from './wordClasses';

export interface WordElement {
  type: 'word';
  /** The words that match as written. */
  keys: string[];
  /** The words that also match in any inflection. */
  lemmas: string[];
  isOptional: boolean;
}

/** Words that the expression surrounds but does not include. */
export interface GapElement {
  type: 'object' | 'possessor';
  isOptional: boolean;
}

type Element = WordElement | GapElement;

export interface Pattern {
  elements: Element[];
  startsWithVerb: boolean;
  /** Whether it ends with a particle that can follow the verb's object. */
  isSeparable: boolean;
  mustStartClause: boolean;
  mustEndClause: boolean;
  isIntransitive: boolean;
  forbiddenNextWords: string[];
}

function parseElement(source: string): Element {
  const word = {type: 'word' as const, lemmas: [], isOptional: false};
  switch (source) {
    case '*':
      return {type: 'object', isOptional: true};
    case 'someone':
    case 'something':
      return {type: 'object', isOptional: false};
    case "someone's":
      return {type: 'possessor', isOptional: false};
    case "one's":
      return {...word, keys: [...POSSESSIVES]};
    case 'oneself':
      return {...word, keys: [...REFLEXIVES]};
  }
  const alternatives = source.replace(/[()]/g, '').split('|');
  const removeMark = (alternative: string) => alternative.replace(/[~+]$/, '');
  return {
    type: 'word',
    keys: alternatives.map(removeMark),
    lemmas: alternatives.filter(text => /[~+]$/.test(text)).map(removeMark),
    isOptional: source.startsWith('('),
  };
}

/** docs/extraction.md describes the syntax. */
export function parsePattern(source: string): Pattern {
  const parts = source.split(' ');
  const elementSources = parts.filter(part => !/^[<!]/.test(part));
  const elements = elementSources.map(parseElement);
  return {
    elements,
    startsWithVerb: elementSources[0]?.endsWith('~') ?? false,
    isSeparable:
      elements.length === 3 &&
      elements[1]?.type === 'object' &&
      (elementSources[2] ?? '').split('|').every(isParticle),
    mustStartClause: parts.includes('<start>'),
    mustEndClause: parts.includes('<end>'),
    isIntransitive: parts.includes('<intr>'),
    forbiddenNextWords: parts
      .filter(part => part.startsWith('!'))
      .flatMap(part => part.slice(1).split('|')),
  };
}

/** Returns the word elements that every match contains. */
export function getRequiredElements(pattern: Pattern): WordElement[] {
  return pattern.elements.filter(
    (element): element is WordElement =>
      element.type === 'word' && !element.isOptional,
  );
}
