import type {PhraseKind} from '../records';
import type {
  DictionaryEntry,
  PartOfSpeech,
  Register,
  SenseGroup,
} from './entry';

/** Raise it when a released app could no longer read the core lexicon's tables. */
export const CORE_LEXICON_VERSION = 1;

/** An entry as the server's lexicon and the phone's core lexicon store it. */
export type EntryRow = {
  lemma: string;
  /** Null when it equals `lemma`. */
  headword: string | null;
  kind: PhraseKind;
  reading: string | null;
  senses_zh: string;
  senses_en: string;
  /** Tab-separated. */
  exam_tags?: string;
  register?: Register | null;
};

/** One line per group, with tabs between the part of speech and the glosses. */
function encodeSenses(groups: SenseGroup[]): string {
  return groups
    .map(({partOfSpeech, glosses}) => [partOfSpeech, ...glosses].join('\t'))
    .join('\n');
}

function decodeSenses(text: string): SenseGroup[] {
  return text
    .split('\n')
    .filter(Boolean)
    .map(line => {
      const [label, ...glosses] = line.split('\t');
      return {partOfSpeech: label ? (label as PartOfSpeech) : null, glosses};
    });
}

export function encodeEntryRow(entry: DictionaryEntry): EntryRow {
  return {
    lemma: entry.lemma,
    headword: entry.headword === entry.lemma ? null : entry.headword,
    kind: entry.kind,
    reading: entry.reading,
    senses_zh: encodeSenses(entry.sensesZh),
    senses_en: encodeSenses(entry.sensesEn),
  };
}

export function decodeEntryRow(row: EntryRow): DictionaryEntry {
  return {
    lemma: row.lemma,
    headword: row.headword ?? row.lemma,
    kind: row.kind,
    reading: row.reading,
    sensesZh: decodeSenses(row.senses_zh),
    sensesEn: decodeSenses(row.senses_en),
    examTags: row.exam_tags?.split('\t').filter(Boolean),
    register: row.register,
  };
}
