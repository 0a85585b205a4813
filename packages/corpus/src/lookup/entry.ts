import {MAX_DEFINITION_LENGTH} from '../limits';
import type {PhraseKind, PhraseRecord} from '../records';

export const PARTS_OF_SPEECH = [
  'n',
  'v',
  'adj',
  'adv',
  'pron',
  'prep',
  'conj',
  'art',
  'num',
  'interj',
  'aux',
  'abbr',
] as const;

/** The abbreviation that dictionaries print, without its period. */
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export const REGISTERS = [
  'neutral',
  'informal',
  'formal',
  'literary',
  'slang',
] as const;

export type Register = (typeof REGISTERS)[number];

export interface SenseGroup {
  partOfSpeech: PartOfSpeech | null;
  /** The most common first. */
  glosses: string[];
}

export interface DictionaryEntry {
  /** A result of `createLemmaKey`. */
  lemma: string;
  /** The lemma as it is printed, such as "London". */
  headword: string;
  kind: PhraseKind;
  /** IPA, without slashes. */
  reading: string | null;
  sensesZh: SenseGroup[];
  sensesEn: SenseGroup[];
  /** Only the bundled dictionary has these two fields. */
  examTags?: string[];
  register?: Register | null;
}

/** One short sense, in the form that an Occurrence stores. */
export interface ContextMeaning {
  partOfSpeech: PartOfSpeech | null;
  meaningZh: string | null;
  meaningEn: string | null;
}

export type PhraseFields = Pick<
  PhraseRecord,
  'lemma' | 'kind' | 'reading' | 'definitionZh' | 'definitionEn'
>;

function formatDefinition(groups: SenseGroup[], separator: string): string {
  return groups
    .map(({partOfSpeech, glosses}) => {
      const label = partOfSpeech ? `${partOfSpeech}. ` : '';
      return label + glosses.join(separator);
    })
    .join('\n')
    .slice(0, MAX_DEFINITION_LENGTH);
}

/** Each definition has one line per part of speech, or is empty. */
export function createPhraseFields(entry: DictionaryEntry): PhraseFields {
  return {
    lemma: entry.lemma,
    kind: entry.kind,
    reading: entry.reading,
    definitionZh: formatDefinition(entry.sensesZh, '；'),
    definitionEn: formatDefinition(entry.sensesEn, '; '),
  };
}
