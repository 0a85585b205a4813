import {
  MAX_SENTENCE_LENGTH,
  type OccurrenceRecord,
  type SentenceRecord,
} from '@phrasetrail/corpus';

import {
  createId,
  type Database,
  findRecord,
  insertSyncedRecords,
  type Queryable,
  type Transaction,
} from '@core/db';

import {selectCount} from '../selectCount';
import {type SentenceUpdate, updateSentences} from './editSentences';
import {listTranscript} from './transcript';
import {
  applyMatches,
  createWordMatcher,
  type WordMatch,
  type WordReplacement,
} from './wordReplacement';

export interface SentenceReplacement {
  /** As it is before the replacement. */
  sentence: SentenceRecord;
  matches: WordMatch[];
  newText: string;
}

export interface ReplacementPreview {
  changes: SentenceReplacement[];
  matchCount: number;
  /** The Sentences that stay as they are, because they would become empty or too long. */
  skippedCount: number;
}

export interface ReplacementResult extends ReplacementPreview {
  sourceId: string;
  removedOccurrences: OccurrenceRecord[];
}

const LETTER_OR_DIGIT = /[\p{L}\d]/u;

export async function previewReplacement(
  queryable: Queryable,
  sourceId: string,
  replacement: WordReplacement,
): Promise<ReplacementPreview> {
  const findMatches = createWordMatcher(replacement);
  const sentences = await listTranscript(queryable, sourceId);
  const candidates = sentences.flatMap(sentence => {
    const matches = findMatches(sentence.text);
    return matches.length > 0
      ? [{sentence, matches, newText: applyMatches(sentence.text, matches)}]
      : [];
  });
  const changes = candidates.filter(
    ({newText}) =>
      LETTER_OR_DIGIT.test(newText) && newText.length <= MAX_SENTENCE_LENGTH,
  );
  return {
    changes,
    matchCount: changes.reduce((sum, {matches}) => sum + matches.length, 0),
    skippedCount: candidates.length - changes.length,
  };
}

/** Replaces every match in one transaction. `undoReplacement` takes the result. */
export function replaceWords(
  database: Database,
  sourceId: string,
  replacement: WordReplacement,
): Promise<ReplacementResult> {
  return database.write(async transaction => {
    const preview = await previewReplacement(
      transaction,
      sourceId,
      replacement,
    );
    const removedOccurrences = await updateSentences(
      transaction,
      sourceId,
      preview.changes.map(({sentence, newText}) => ({
        sentence,
        fields: {text: newText},
      })),
    );
    return {...preview, sourceId, removedOccurrences};
  });
}

async function restoreOccurrence(
  transaction: Transaction,
  occurrence: OccurrenceRecord,
): Promise<void> {
  const {phraseId, sentenceId, charStart} = occurrence;
  const phraseCount = await selectCount(
    transaction,
    `phrases WHERE id = ? AND NOT EXISTS (
      SELECT 1 FROM occurrences WHERE sentence_id = ? AND phrase_id = phrases.id AND char_start = ?)`,
    [phraseId, sentenceId, charStart],
  );
  if (phraseCount > 0) {
    // The server has a tombstone for the old id.
    await insertSyncedRecords(transaction, 'occurrence', [
      {...occurrence, id: createId()},
    ]);
  }
}

/** Restores the texts and their Occurrences, except in Sentences that changed again since. */
export function undoReplacement(
  database: Database,
  {sourceId, changes, removedOccurrences}: ReplacementResult,
): Promise<void> {
  return database.write(async transaction => {
    const updates: SentenceUpdate[] = [];
    for (const {sentence: original, newText} of changes) {
      const sentence = await findRecord(transaction, 'sentence', original.id);
      if (sentence?.text === newText) {
        updates.push({sentence, fields: {text: original.text}});
      }
    }
    await updateSentences(transaction, sourceId, updates);
    const restoredIds = new Set(updates.map(({sentence}) => sentence.id));
    for (const occurrence of removedOccurrences) {
      if (restoredIds.has(occurrence.sentenceId)) {
        await restoreOccurrence(transaction, occurrence);
      }
    }
  });
}
