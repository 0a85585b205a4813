import type {SourceRecord} from '@phrasetrail/corpus';
import {v7 as createId} from 'uuid';

export function buildSourceRecord(fields: Partial<SourceRecord>): SourceRecord {
  return {
    id: createId(),
    folderId: null,
    type: 'text',
    title: 'Untitled',
    status: 'queued',
    errorCode: null,
    sentenceCount: 0,
    wordCount: 0,
    sections: [],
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
