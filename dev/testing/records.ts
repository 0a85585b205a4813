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

/** Builders of valid records. Each takes the fields that matter to a test. */

export function buildSource(fields: Partial<SourceRecord> = {}): SourceRecord {
  return {
    id: createId(),
    folderId: null,
    type: 'text',
    title: 'Harbor Notes',
    status: 'ready',
    errorCode: null,
    sentenceCount: 0,
    wordCount: 0,
    sections: [{title: null, firstSentenceIndex: 0}],
    position: null,
    createdAt: 0,
    lastOpenedAt: null,
    author: null,
    uri: null,
    pageCount: null,
    file: null,
    cover: null,
    durationSec: null,
    subtitleOffsetMs: 0,
    isTranscriptOutdated: false,
    mediaLink: null,
    conversion: null,
    isFileUploaded: false,
    isCoverUploaded: false,
    ...fields,
  };
}

export function buildSentence(
  fields: Partial<SentenceRecord> & Pick<SentenceRecord, 'sourceId' | 'text'>,
): SentenceRecord {
  return {
    id: createId(),
    sentenceIndex: 0,
    paragraphIndex: 0,
    isHeading: false,
    translation: null,
    startMs: null,
    endMs: null,
    audioPath: null,
    page: null,
    locator: null,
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
    reading: null,
    definitionZh: '',
    definitionEn: '',
    state: 'suggested',
    origin: 'auto',
    isFavorite: false,
    usefulness: 0,
    createdAt: 0,
    updatedAt: 0,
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
    mode: 'recall',
    context: null,
    isSuspended: false,
    isImported: false,
    savedDay: null,
    prioritizedAt: null,
    createdAt: 0,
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
