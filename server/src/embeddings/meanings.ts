import type {Lexicon, LexiconEntry, WordSense} from '../lexicon/types';
import {listGlossStems} from './glosses';
import type {Term} from './types';

export interface Sense {
  /** 1 for the most frequent sense. */
  weight: number;
  synonyms: string[];
  definition: string;
  /** The words of the synsets that this one links to. */
  relatedWords: string[];
}

/** What an embedding is computed from. */
export interface Meaning {
  lemma: string;
  /** Set if this is one sense of a phrase. */
  senseIndex?: number;
  senses: Sense[];
  /** The weight of each Chinese gloss stem, at most 1. */
  glosses: Map<string, number>;
}

const MAX_WORD_SENSE_COUNT = 8;
const MAX_PHRASE_SENSE_COUNT = 3;
const MAX_GLOSS_COUNT = 12;
/** The loss of weight with each position in a list of glosses. */
const GLOSS_DECAY = 0.25;

function weighGlosses(lines: string[]): Map<string, number> {
  const glosses = new Map<string, number>();
  for (const [lineIndex, line] of lines.entries()) {
    const stems = listGlossStems(line).slice(0, MAX_GLOSS_COUNT);
    for (const [index, stem] of stems.entries()) {
      const weight = 1 / (1 + GLOSS_DECAY * (index + 2 * lineIndex));
      glosses.set(stem, Math.max(weight, glosses.get(stem) ?? 0));
    }
  }
  return glosses;
}

export function weighEntryGlosses(entry: LexiconEntry): Map<string, number> {
  return weighGlosses(entry.sensesZh.map(({glosses}) => glosses.join(';')));
}

function describeSense(
  lemma: string,
  {synset}: WordSense,
  weight: number,
): Sense {
  const synonyms = synset.lemmas.filter(synonym => synonym !== lemma);
  return {
    weight,
    synonyms,
    definition: synset.definition,
    relatedWords: synset.relatedKeywords.split('\t'),
  };
}

function describeWord(entry: LexiconEntry, wordSenses: WordSense[]): Meaning {
  const {lemma} = entry;
  const maxTagCount = Math.max(...wordSenses.map(({tagCount}) => tagCount));
  const senses = wordSenses
    .slice(0, MAX_WORD_SENSE_COUNT)
    .map((sense, index) => {
      const frequency = (sense.tagCount + 1) / (maxTagCount + 1);
      return describeSense(lemma, sense, Math.sqrt(frequency / (index + 1)));
    });
  return {lemma, senses, glosses: weighEntryGlosses(entry)};
}

/** Joins `sense` with the first of `wordNetSenses` that shares a keyword, which adds synonyms. */
function describePhraseSense(
  lemma: string,
  sense: WordSense,
  wordNetSenses: WordSense[],
): Meaning {
  const keywords = sense.synset.keywords
    .split('\t')
    .filter(keyword => !lemma.includes(keyword));
  const match = wordNetSenses.find(({synset}) =>
    synset.keywords.split('\t').some(keyword => keywords.includes(keyword)),
  );
  const senses = match && sense.level !== null ? [sense, match] : [sense];
  return {
    lemma,
    senses: senses.map(part => describeSense(lemma, part, 1)),
    glosses: weighGlosses([sense.meaningZh ?? '']),
  };
}

/** A word has one meaning, like its GloVe vector. A phrase has one per sense, as their mean would match none. */
export function describeEntry(
  lexicon: Lexicon,
  entry: LexiconEntry,
): Meaning[] {
  const senses = lexicon.findWordSenses(entry.lemma);
  const wordNetSenses = senses.filter(({level}) => level === null);
  const dataSenses = senses.filter(({level}) => level !== null);
  if (entry.kind === 'word' || senses.length === 0) {
    return [
      describeWord(
        entry,
        wordNetSenses.length > 0 ? wordNetSenses : dataSenses,
      ),
    ];
  }
  return (dataSenses.length > 0 ? dataSenses : wordNetSenses)
    .slice(0, MAX_PHRASE_SENSE_COUNT)
    .map((sense, senseIndex) => ({
      ...describePhraseSense(entry.lemma, sense, wordNetSenses),
      senseIndex,
    }));
}

/** Returns the entry of `lemma`, or of its base form if it is only an inflection. */
export function findBaseEntry(lexicon: Lexicon, lemma: string) {
  const [baseForm = lemma] = lexicon.findBaseForms(lemma);
  return lexicon.findEntry(lemma) ?? lexicon.findEntry(baseForm);
}

export function describeTerm(lexicon: Lexicon, term: Term): Meaning[] {
  const entry = findBaseEntry(lexicon, term.lemma);
  return entry
    ? describeEntry(lexicon, entry)
    : [
        {
          lemma: term.lemma,
          senses: [
            {
              weight: 1,
              synonyms: [],
              definition: term.definitionEn,
              relatedWords: [],
            },
          ],
          glosses: weighGlosses([term.definitionZh]),
        },
      ];
}
