import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import Papa from 'papaparse';
import {z} from 'zod';

import {SERVER_DIRECTORY} from '../paths';

const EXPRESSIONS_DIRECTORY = join(SERVER_DIRECTORY, 'data/expressions');

const kindSchema = z.enum(['phrasalVerb', 'idiom', 'expression']);
const rowSchema = z.strictObject({
  pattern: z.string().min(1),
  zh: z.string().min(1),
  en: z.string().min(1),
});

export type ExpressionKind = z.infer<typeof kindSchema>;

export interface Expression {
  lemma: string;
  kind: ExpressionKind;
  patterns: string[];
  /** The commonest sense is first. */
  senses: {zh: string; en: string}[];
}

/** Keeps the first alternative of each word, and drops gaps, optional words and conditions. */
function getPatternLemma(pattern: string): string {
  return pattern
    .split(' ')
    .flatMap(element => /^[a-z][a-z'-]*/.exec(element) ?? [])
    .join(' ');
}

function readRows(fileName: string): z.infer<typeof rowSchema>[] {
  const text = readFileSync(join(EXPRESSIONS_DIRECTORY, fileName), 'utf8');
  const {data} = Papa.parse(text, {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
  });
  const result = z.array(rowSchema).safeParse(data);
  if (!result.success) {
    throw new Error(`${fileName}: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Reads the files KIND.tsv and KIND.TOPIC.tsv, in which each row is one sense. */
export function readExpressions(): Expression[] {
  const expressions = new Map<string, Expression>();
  const fileNames = readdirSync(EXPRESSIONS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.tsv'))
    .sort();
  for (const fileName of fileNames) {
    const kind = kindSchema.parse(fileName.split('.')[0]);
    for (const {pattern, zh, en} of readRows(fileName)) {
      const lemma = getPatternLemma(pattern);
      const {patterns = [], senses = []} = expressions.get(lemma) ?? {};
      expressions.set(lemma, {
        lemma,
        kind,
        patterns: [...new Set([...patterns, pattern])],
        senses: [...senses, {zh, en}],
      });
    }
  }
  return [...expressions.values()];
}
