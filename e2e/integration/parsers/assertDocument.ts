import assert from 'node:assert/strict';

import type {DocumentContent} from '@phrasetrail/text';

import {RECORD_SCHEMAS} from '../../../server/src/sync/recordSchemas';

/** Control characters and lone surrogates. */
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

const sourceFieldsSchema = RECORD_SCHEMAS.source.partial();
const sentenceSchema = RECORD_SCHEMAS.sentence.omit({
  id: true,
  sourceId: true,
  sentenceIndex: true,
});

export function assertPrintable(name: string, text?: string | null): void {
  const match = UNPRINTABLE_CHARACTER.exec(text ?? '');
  assert(!match, `${name} has the character ${JSON.stringify(match?.[0])}`);
}

/** Throws unless sync accepts `fields` as part of a Source. */
export function assertSourceFields(fields: object): void {
  const {title, author} = sourceFieldsSchema.parse(fields);
  assertPrintable('title', title);
  assertPrintable('author', author);
}

export function assertDocument({
  sentences,
  sections,
  wordCount,
}: DocumentContent): void {
  assertSourceFields({sections, wordCount, sentenceCount: sentences.length});
  for (const sentence of sentences) {
    const {text, translation, startMs, endMs} = sentenceSchema.parse(sentence);
    assert(text.trim() !== '', 'text is blank');
    assertPrintable('text', text);
    assertPrintable('translation', translation);
    assert((startMs ?? 0) <= (endMs ?? Infinity), 'endMs precedes startMs');
  }
  const starts = sections.map(section => section.firstSentenceIndex);
  assert(
    sentences.length === 0 || starts[0] === 0,
    'No section starts at sentence 0',
  );
  assert(
    starts.every(
      (start, index) => start <= (starts[index + 1] ?? sentences.length),
    ),
    'The sections are out of order',
  );
}
