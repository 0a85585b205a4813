import type {Lexicon, MultiWordEntry} from '../lexicon/types';
import type {Expression} from './expressionData';
import {findAnchor, findLexiconPattern} from './lexiconPatterns';
import {getNextWords, isName} from './matching/grammar';
import {matchPattern} from './matching/matchPattern';
import {
  getRequiredElements,
  parsePattern,
  type Pattern,
} from './matching/pattern';
import type {Word} from './matching/sentenceAnalyzer';
import {FUNCTION_WORDS} from './wordLists';

const MAX_ANCHOR_DISTANCE = 10;
const PRIORITIES = {dataFile: 2, wordNet: 1, ecdict: 0};

export interface WordMatch {
  lemma: string;
  wordIndexes: number[];
}

interface Candidate {
  lemma: string;
  /** Decides between overlapping matches of equal length. */
  priority: number;
  /** Undefined until first needed, and null for an entry that is not an expression. */
  pattern?: Pattern | null;
}

type RankedMatch = WordMatch & Pick<Candidate, 'priority'>;

/** Candidates by their first word, then by an anchor: a later word that every match has. */
type CandidateIndex = Map<string, Map<string, Candidate[]>>;

/** ECDICT's "give way to" and "catch one's eye" would displace the shorter matches of the data files. */
function isCoveredBy(lemmas: Set<string>, entry: MultiWordEntry): boolean {
  const {lemma, isInWordNet} = entry;
  const variant = lemma
    .replace(/ (to|of|with|for|in|on|at)$/, '')
    .replace(" one's ", " someone's ");
  return lemmas.has(lemma) || (!isInWordNet && lemmas.has(variant));
}

function createIndex(
  lexicon: Lexicon,
  expressions: Expression[],
): CandidateIndex {
  const index: CandidateIndex = new Map();

  function addCandidate(head: string, anchor: string, candidate: Candidate) {
    const candidatesByAnchor = index.get(head) ?? new Map();
    const candidates = candidatesByAnchor.get(anchor) ?? [];
    index.set(head, candidatesByAnchor.set(anchor, [...candidates, candidate]));
  }

  for (const {lemma, patterns} of expressions) {
    for (const pattern of patterns.map(parsePattern)) {
      const elements = getRequiredElements(pattern);
      const candidate = {lemma, priority: PRIORITIES.dataFile, pattern};
      for (const head of elements[0]?.keys ?? []) {
        elements
          .at(-1)
          ?.keys.forEach(key => addCandidate(head, key, candidate));
      }
    }
  }

  const dataFileLemmas = new Set(expressions.map(({lemma}) => lemma));
  for (const entry of lexicon.listMultiWordEntries()) {
    const {lemma, isInWordNet} = entry;
    const anchor = findAnchor(entry);
    if (anchor && !isCoveredBy(dataFileLemmas, entry)) {
      const priority = isInWordNet ? PRIORITIES.wordNet : PRIORITIES.ecdict;
      addCandidate(lemma.slice(0, lemma.indexOf(' ')), anchor, {
        lemma,
        priority,
      });
    }
  }
  return index;
}

function endsWithName(words: Word[], wordIndexes: number[]): boolean {
  const lastIndex = Math.max(...wordIndexes);
  return (
    !FUNCTION_WORDS.has(words[lastIndex]?.key ?? '') && isName(words, lastIndex)
  );
}

/** The longer match wins. */
function removeOverlaps(matches: RankedMatch[]): WordMatch[] {
  const usedIndexes = new Set<number>();
  return matches
    .sort(
      (left, right) =>
        right.wordIndexes.length - left.wordIndexes.length ||
        right.priority - left.priority,
    )
    .filter(({wordIndexes}) => {
      if (wordIndexes.some(index => usedIndexes.has(index))) {
        return false;
      }
      wordIndexes.forEach(index => usedIndexes.add(index));
      return true;
    });
}

/** Returns a function that finds the expressions of a sentence. No two share a word. */
export function createExpressionMatcher(
  lexicon: Lexicon,
  expressions: Expression[],
) {
  const candidateIndex = createIndex(lexicon, expressions);

  function getPattern(candidate: Candidate): Pattern | null {
    if (candidate.pattern === undefined) {
      const entry = lexicon.findEntry(candidate.lemma);
      const source = entry && findLexiconPattern(lexicon, entry);
      candidate.pattern = source ? parsePattern(source) : null;
    }
    return candidate.pattern;
  }

  function collectMatches(
    words: Word[],
    index: number,
    candidates: Candidate[] | undefined,
    matches: RankedMatch[],
  ) {
    if (!candidates) {
      return;
    }
    for (const candidate of candidates) {
      const pattern = getPattern(candidate);
      const wordIndexes = pattern && matchPattern(pattern, words, index);
      if (wordIndexes && !endsWithName(words, wordIndexes)) {
        const {lemma, priority} = candidate;
        matches.push({lemma, priority, wordIndexes});
      }
    }
  }

  return function matchExpressions(words: Word[]): WordMatch[] {
    const matches: RankedMatch[] = [];
    words.forEach((word, index) => {
      for (const head of word.forms) {
        const byAnchor = candidateIndex.get(head);
        if (!byAnchor) {
          continue;
        }
        for (const next of getNextWords(words, index, MAX_ANCHOR_DISTANCE)) {
          collectMatches(words, index, byAnchor.get(next.key), matches);
          if (next.lemma !== next.key) {
            collectMatches(words, index, byAnchor.get(next.lemma), matches);
          }
        }
      }
    });
    return removeOverlaps(matches);
  };
}
