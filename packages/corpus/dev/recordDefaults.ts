/** The fields that the record builders of the app's and the server's tests start from. */
import type {
  CardRecord,
  PhraseRecord,
  SentenceRecord,
  SourceRecord,
} from '../src';

export const SOURCE_DEFAULTS: Omit<SourceRecord, 'id'> = {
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
};

export const SENTENCE_DEFAULTS: Omit<
  SentenceRecord,
  'id' | 'sourceId' | 'text'
> = {
  sentenceIndex: 0,
  paragraphIndex: 0,
  isHeading: false,
  translation: null,
  startMs: null,
  endMs: null,
  audioPath: null,
  page: null,
  locator: null,
};

export const PHRASE_DEFAULTS: Omit<
  PhraseRecord,
  'id' | 'text' | 'lemma' | 'kind'
> = {
  reading: null,
  definitionZh: '',
  definitionEn: '',
  state: 'suggested',
  origin: 'auto',
  isFavorite: false,
  usefulness: 0,
  createdAt: 0,
  updatedAt: 0,
};

export const CARD_DEFAULTS: Omit<CardRecord, 'id' | 'phraseId'> = {
  mode: 'recall',
  context: null,
  isSuspended: false,
  isImported: false,
  savedDay: null,
  prioritizedAt: null,
  createdAt: 0,
};
