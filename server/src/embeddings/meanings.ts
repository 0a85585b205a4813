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

/** A word has one meaning, like its GloVe vector. A phrase has one per sense, as their mean would match none. */
export function describeEntry(
  lexicon: Lexicon,
  entry: LexiconEntry,
): Meaning[] {
  const {lemma} = entry;
  const wordSenses = lexicon.findWordSenses(lemma);
  if (entry.kind !== 'word' && wordSenses.length > 1) {
    return wordSenses.slice(0, MAX_PHRASE_SENSE_COUNT).map(sense => ({
      lemma,
      senses: [describeSense(lemma, sense, 1)],
      glosses: weighGlosses([sense.meaningZh ?? '']),
    }));
  }
  const maxTagCount = Math.max(...wordSenses.map(({tagCount}) => tagCount));
  const senses = wordSenses
    .slice(0, MAX_WORD_SENSE_COUNT)
    .map((sense, index) => {
      const frequency = (sense.tagCount + 1) / (maxTagCount + 1);
      return describeSense(lemma, sense, Math.sqrt(frequency / (index + 1)));
    });
  return [{lemma, senses, glosses: weighEntryGlosses(entry)}];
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
