import {
  type PartOfSpeech,
  type PhraseKind,
  REGISTERS,
} from '@phrasetrail/corpus';
import {z} from 'zod';

import {getHeadword, isValidPattern} from '../../extraction/matching/pattern';
import type {DataFile} from '../files';
import {
  chineseGlossSchema,
  cueListSchema,
  parseRows,
  partOfSpeechNameSchema,
} from './dataRows';

const kindSchema = z.enum(['phrasalVerb', 'idiom', 'expression', 'word']);
const senseSchema = z.strictObject({
  level: z.coerce.number().int().min(1).max(6),
  register: z.enum(REGISTERS),
  zh: chineseGlossSchema,
  en: z.string().min(1),
  cues: cueListSchema,
  secondary: z.enum(['clear', 'cued']).optional(),
});
const expressionRowSchema = senseSchema.extend({
  pattern: z.string().refine(isValidPattern, 'Invalid pattern syntax'),
  literalCues: cueListSchema,
});
const wordRowSchema = senseSchema.extend({
  word: z.string().regex(/^[a-z-]+$/),
  partOfSpeech: partOfSpeechNameSchema,
});

export interface DataSense extends z.infer<typeof senseSchema> {
  partOfSpeech: PartOfSpeech | null;
  /** Null for a word. */
  pattern: string | null;
  literalCues: string[];
}

export interface DataEntry {
  lemma: string;
  headword: string;
  kind: PhraseKind;
  /** The commonest sense is first. */
  senses: DataSense[];
}

function parseSenses(
  file: DataFile,
  kind: PhraseKind,
): [headword: string, sense: DataSense][] {
  if (kind === 'word') {
    return parseRows(file, wordRowSchema).map(({word, ...row}) => [
      word,
      {...row, pattern: null, literalCues: []},
    ]);
  }
  const partOfSpeech = kind === 'phrasalVerb' ? 'v' : null;
  return parseRows(file, expressionRowSchema).map(row => [
    getHeadword(row.pattern),
    {...row, partOfSpeech, pattern: row.pattern.toLowerCase()},
  ]);
}

/** Parses files named KIND.TOPIC.tsv, in which each row is one sense. */
export function parseDataEntries(files: DataFile[]): DataEntry[] {
  const entries = new Map<string, DataEntry>();
  for (const file of files) {
    const kind = kindSchema.parse(file.name.split('.')[0]);
    for (const [headword, sense] of parseSenses(file, kind)) {
      const lemma = headword.toLowerCase();
      const entry = entries.get(lemma) ?? {lemma, headword, kind, senses: []};
      entry.senses.push(sense);
      entries.set(lemma, entry);
    }
  }
  return [...entries.values()];
}
