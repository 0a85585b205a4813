import Papa from 'papaparse';
import {z} from 'zod';

import type {DataFile} from '../files';
import {GRAMMAR_CUES, TOPIC_CUES} from '../grammarCues';

const PARTS_OF_SPEECH = {
  noun: 'n',
  verb: 'v',
  adjective: 'adj',
  adverb: 'adv',
  preposition: 'prep',
  interjection: 'interj',
} as const;

export const partOfSpeechNameSchema = z
  .enum(['noun', 'verb', 'adjective', 'adverb', 'preposition', 'interjection'])
  .transform(name => PARTS_OF_SPEECH[name]);

export const chineseGlossSchema = z.string().regex(/\p{Script=Han}/u);

export const cueListSchema = z
  .string()
  .transform(text => text.split(' ').filter(Boolean))
  .pipe(
    z.array(
      z.union([
        z.string().regex(/^([a-z'-]+|[a-z'+-]*_[a-z'+-]*)$/),
        z.enum([...GRAMMAR_CUES, ...TOPIC_CUES]),
      ]),
    ),
  );

export function parseRows<Row>(
  {name, text}: DataFile,
  schema: z.ZodType<Row>,
): Row[] {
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
