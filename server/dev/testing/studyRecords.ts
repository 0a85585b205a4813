import type {CardRecord, PhraseRecord} from '@phrasetrail/corpus';
import {v7 as createId} from 'uuid';

export function buildPhraseRecord(
  lemma: string,
  fields: Partial<PhraseRecord>,
): PhraseRecord {
  return {
    id: createId(),
    text: lemma,
    lemma,
    kind: 'word',
    reading: null,
    definitionZh: '',
    definitionEn: '',
    state: 'saved',
    origin: 'manual',
    isFavorite: false,
    usefulness: 0,
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  };
}

export function buildCardRecord(phraseId: string): CardRecord {
  return {
    id: createId(),
    phraseId,
    mode: 'recall',
    context: null,
    isSuspended: false,
    isImported: false,
    savedDay: null,
    prioritizedAt: null,
    createdAt: 0,
  };
}
