import {
  type PartOfSpeech,
  type PhraseKind,
  REGISTERS,
} from '@phrasetrail/corpus';
import Papa from 'papaparse';
import {z} from 'zod';

import {getHeadword, isValidPattern} from '../../extraction/matching/pattern';
import type {DataFile} from '../files';

const PARTS_OF_SPEECH = {
  noun: 'n',
  verb: 'v',
  adjective: 'adj',
  adverb: 'adv',
  preposition: 'prep',
} as const;

const kindSchema = z.enum(['phrasalVerb', 'idiom', 'expression', 'word']);
const cueListSchema = z
  .string()
  .regex(/^[a-z' -]*$/)
  .transform(text => text.split(' ').filter(Boolean));
const senseSchema = z.strictObject({
  level: z.coerce.number().int().min(1).max(6),
  register: z.enum(REGISTERS),
  zh: z.string().regex(/\p{Script=Han}/u),
  en: z.string().min(1),
  cues: cueListSchema,
});
const expressionRowSchema = senseSchema.extend({
  pattern: z.string().refine(isValidPattern, 'Invalid pattern syntax'),
  literalCues: cueListSchema,
});
const wordRowSchema = senseSchema.extend({
  word: z.string().regex(/^[a-z-]+$/),
  partOfSpeech: z.enum(['noun', 'verb', 'adjective', 'adverb', 'preposition']),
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

function parseRows<Row>({name, text}: DataFile, schema: z.ZodType<Row>): Row[] {
  const {data} = Papa.parse(text, {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
    // Quotation marks are ordinary characters.
    fastMode: true,
  });
  const result = z.array(schema).safeParse(data);
  if (!result.success) {
    throw new Error(`${name}: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function parseSenses(
  file: DataFile,
  kind: PhraseKind,
): [headword: string, sense: DataSense][] {
  if (kind === 'word') {
    return parseRows(file, wordRowSchema).map(({word, ...row}) => {
      const partOfSpeech = PARTS_OF_SPEECH[row.partOfSpeech];
      return [word, {...row, partOfSpeech, pattern: null, literalCues: []}];
    });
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
