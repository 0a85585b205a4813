import type {
  PhraseRecord,
  SentenceRecord,
  SourceRecord,
  Span,
} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import {findPhraseByLemma} from '@core/corpus';
import {type Database, insertRecords, type Transaction} from '@core/db';
import type {LocalTime} from '@core/scheduler';

import {
  buildOccurrence,
  buildPhrase,
  buildSentence,
  buildSource,
} from './records';

type SentenceSeed = Partial<SentenceRecord> & {text: string};

interface PhraseSeed extends Partial<PhraseRecord> {
  lemma: string;
  /** The forms to find in the Sentences, as for `findSpans`. The default is the lemma. */
  forms?: string[];
  /** The meaning in context of each Occurrence. */
  meaningZh?: string | null;
  meaningEn?: string | null;
}

interface SourceSeed extends Partial<SourceRecord> {
  sentences?: (string | SentenceSeed)[];
  phrases?: PhraseSeed[];
}

/**
 * Returns the spans of the first whole-word match of `form` in `text`, or none.
 * `form` has only words, and "..." for a gap: "turned ... down".
 */
export function findSpans(text: string, form: string): Span[] {
  const spans: Span[] = [];
  for (const part of form.split(' ... ')) {
    const pattern = new RegExp(`\\b${part}\\b`, 'gi');
    pattern.lastIndex = spans.at(-1)?.[1] ?? 0;
    const match = pattern.exec(text);
    if (!match) {
      return [];
    }
    spans.push([match.index, pattern.lastIndex]);
  }
  return spans;
}

/** Returns the `context` for `savePhrase` of `form` in a seeded Sentence. */
export function buildContext(
  {id, text}: Pick<SentenceRecord, 'id' | 'text'>,
  form: string,
) {
  return {sentenceId: id, text, spans: findSpans(text, form)};
}

async function seedPhrase(
  transaction: Transaction,
  {forms, meaningZh = null, meaningEn = null, ...fields}: PhraseSeed,
  sentences: SentenceRecord[],
): Promise<PhraseRecord> {
  const storedPhrase = await findPhraseByLemma(transaction, fields.lemma);
  const phrase = storedPhrase ?? buildPhrase(fields);
  if (!storedPhrase) {
    await insertRecords(transaction, 'phrase', [phrase]);
  }
  const occurrences = sentences.flatMap(sentence =>
    (forms ?? [phrase.lemma])
      .map(form => findSpans(sentence.text, form))
      .filter(spans => spans.length > 0)
      .map(spans => ({
        ...buildOccurrence(phrase.id, sentence, spans),
        meaningZh,
        meaningEn,
      })),
  );
  await insertRecords(transaction, 'occurrence', occurrences);
  return phrase;
}

/** Stores a `ready` Source with suggested Phrases, as a sync leaves it: with no change-log rows. */
export function seedSource(
  database: Database,
  {
    sentences: sentenceSeeds = ['The harbor was calm.'],
    phrases: phraseSeeds = [],
    ...fields
  }: SourceSeed = {},
) {
  const seeds = sentenceSeeds.map(seed =>
    typeof seed === 'string' ? {text: seed} : seed,
  );
  const source = buildSource({
    sentenceCount: seeds.length,
    wordCount: seeds.flatMap(({text}) => tokenize(text)).length,
    ...fields,
  });
  const sentences = seeds.map((seed, sentenceIndex) =>
    buildSentence({sourceId: source.id, sentenceIndex, ...seed}),
  );
  return database.write(async transaction => {
    await insertRecords(transaction, 'source', [source]);
    await insertRecords(transaction, 'sentence', sentences);
    const phrases: PhraseRecord[] = [];
    for (const seed of phraseSeeds) {
      phrases.push(await seedPhrase(transaction, seed, sentences));
    }
    return {source, sentences, phrases};
  });
}

/** Resolves with the number of rows in `rowsSql`: a table name and an optional WHERE clause. */
export async function countRows(database: Database, rowsSql: string) {
  return (await database.selectAll(`SELECT 1 FROM ${rowsSql}`)).length;
}

/** Parses an ISO 8601 time with a whole-hour offset, such as 2027-03-10T07:30+08:00. */
export function parseLocalTime(isoTime: string): LocalTime {
  return {
    now: Date.parse(isoTime),
    utcOffsetMinutes: Number(isoTime.slice(-6, -3)) * 60,
  };
}
