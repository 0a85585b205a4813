import type {CardRecord, PhraseRecord} from '@phrasetrail/corpus';
import {v7 as createId} from 'uuid';

import {
  CARD_DEFAULTS,
  PHRASE_DEFAULTS,
} from '../../../packages/corpus/dev/recordDefaults';

/** The default is a word that the learner saved. */
export function buildPhraseRecord(
  lemma: string,
  fields: Partial<PhraseRecord> = {},
): PhraseRecord {
  return {
    id: createId(),
    ...PHRASE_DEFAULTS,
    text: lemma,
    lemma,
    kind: 'word',
    state: 'saved',
    origin: 'manual',
    ...fields,
  };
}

export function buildCardRecord(
  phraseId: string,
  fields: Partial<CardRecord> = {},
): CardRecord {
  return {id: createId(), phraseId, ...CARD_DEFAULTS, ...fields};
}
