import type {
  ActivityRecord,
  CardRecord,
  OccurrenceRecord,
  PhraseRecord,
  ReviewLogRecord,
  SentenceRecord,
  SourceRecord,
  Span,
} from '@phrasetrail/corpus';

import {createId} from '@core/db';

import {
  CARD_DEFAULTS,
  PHRASE_DEFAULTS,
  SENTENCE_DEFAULTS,
  SOURCE_DEFAULTS,
} from '../../packages/corpus/dev/recordDefaults';

/** Builders of valid records. Each takes the fields that matter to a test. */

export function buildSource(fields: Partial<SourceRecord> = {}): SourceRecord {
  return {
    id: createId(),
    ...SOURCE_DEFAULTS,
    ...fields,
  };
}

export function buildSentence(
  fields: Partial<SentenceRecord> & Pick<SentenceRecord, 'sourceId' | 'text'>,
): SentenceRecord {
  return {
    id: createId(),
    ...SENTENCE_DEFAULTS,
    ...fields,
  };
}

/** The default is an extracted suggestion. */
export function buildPhrase(
  fields: Partial<PhraseRecord> & Pick<PhraseRecord, 'lemma'>,
): PhraseRecord {
  return {
    id: createId(),
    text: fields.lemma,
    kind: fields.lemma.includes(' ') ? 'phrasalVerb' : 'word',
    ...PHRASE_DEFAULTS,
    ...fields,
  };
}

export function buildOccurrence(
  phraseId: string,
  sentence: SentenceRecord,
  spans: Span[],
): OccurrenceRecord {
  return {
    id: createId(),
    phraseId,
    sentenceId: sentence.id,
    sourceId: sentence.sourceId,
    charStart: spans[0]?.[0] ?? 0,
    spans,
    meaningZh: null,
    meaningEn: null,
  };
}

export function buildCard(
  fields: Partial<CardRecord> & Pick<CardRecord, 'phraseId'>,
): CardRecord {
  return {
    id: createId(),
    ...CARD_DEFAULTS,
    ...fields,
  };
}

export function buildReviewLog(
  fields: Partial<ReviewLogRecord> & Pick<ReviewLogRecord, 'cardId'>,
): ReviewLogRecord {
  return {
    id: createId(),
    grade: 3,
    reviewedAt: 0,
    studyDay: 0,
    durationMs: 4000,
    ...fields,
  };
}

export function buildActivity(fields: Partial<ActivityRecord>): ActivityRecord {
  return {
    id: createId(),
    sourceId: createId(),
    studyDay: 0,
    readingMs: 0,
    listeningMs: 0,
    seenRanges: [],
    ...fields,
  };
}
