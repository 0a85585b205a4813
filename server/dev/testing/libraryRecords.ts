import {createHash} from 'node:crypto';

import type {SentenceRecord, SourceRecord} from '@phrasetrail/corpus';
import {v7 as createId} from 'uuid';

import {
  SENTENCE_DEFAULTS,
  SOURCE_DEFAULTS,
} from '../../../packages/corpus/dev/recordDefaults';

/** The default is a Source that waits for extraction. */
export function buildSourceRecord(fields: Partial<SourceRecord>): SourceRecord {
  return {
    id: createId(),
    ...SOURCE_DEFAULTS,
    title: 'Untitled',
    status: 'queued',
    sections: [],
    ...fields,
  };
}

export function buildSentenceRecord(
  fields: Partial<SentenceRecord> & Pick<SentenceRecord, 'sourceId' | 'text'>,
): SentenceRecord {
  return {id: createId(), ...SENTENCE_DEFAULTS, ...fields};
}

export function describeFile(name: string, content: string | Uint8Array) {
  const sha256 = createHash('sha256').update(content).digest('hex');
  return {name, size: Buffer.byteLength(content), sha256};
}
