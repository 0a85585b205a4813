import type {SeenRange} from '@phrasetrail/corpus';

import type {ApiClient} from '@core/api';
import {
  getSentence,
  listSentences,
  markSourceOpened,
  savePhrase,
  savePosition,
  type SentenceDetail,
} from '@core/corpus';
import {createId, type Database, insertSyncedRecords} from '@core/db';
import {handleExplainRequest} from '@core/lexicon';
import {getStudyDay, type LocalTime} from '@core/scheduler';

import type {ImportedSource} from './importLibrary';

export interface Learner {
  api: ApiClient;
  database: Database;
}

export interface StudyPlan extends ImportedSource {
  sentences: SentenceDetail[];
  occurrenceIdsToSave: Set<string>;
}

/** Chooses the most useful suggestions in the studied part of an extracted Source. */
export async function createStudyPlan(
  database: Database,
  source: ImportedSource,
): Promise<StudyPlan> {
  const records = await listSentences(database, source.id, [0, Infinity]);
  const details = await Promise.all(
    records.map(({id}) => getSentence(database, id)),
  );
  const sentences = details.filter(sentence => sentence !== null);
  const occurrenceIds = sentences
    .slice(0, Math.round(sentences.length * source.progress))
    .flatMap(sentence => sentence.occurrences)
    .sort((first, second) => second.phrase.usefulness - first.phrase.usefulness)
    .slice(0, source.savedCount)
    .map(({id}) => id);
  return {...source, sentences, occurrenceIdsToSave: new Set(occurrenceIds)};
}

/** Returns the index of the first Sentence that is unread at the end of a day. */
function getReachedIndex(plan: StudyPlan, daysAgo: number): number {
  const {sentences, progress, firstDaysAgo, lastDaysAgo} = plan;
  const elapsedRatio =
    (firstDaysAgo - daysAgo + 1) / (firstDaysAgo - lastDaysAgo + 1);
  return Math.round(sentences.length * progress * elapsedRatio);
}

async function saveChosenPhrases(
  learner: Learner,
  {occurrenceIdsToSave}: StudyPlan,
  {text, occurrences}: SentenceDetail,
  now: number,
) {
  for (const {id, phrase, sentenceId, spans} of occurrences) {
    if (occurrenceIdsToSave.has(id)) {
      const context = {text, spans, sentenceId};
      await savePhrase(learner.database, {...phrase, context}, now);
      await handleExplainRequest(
        {phraseId: phrase.id, savedLemma: phrase.lemma, context},
        {...learner, signal: new AbortController().signal},
      );
    }
  }
}

/** Reads or hears one day's part of a Source, and saves Phrases from it. */
export async function studySource(
  learner: Learner,
  plan: StudyPlan,
  session: {daysAgo: number; time: LocalTime; durationMs: number},
) {
  const {database} = learner;
  const {id: sourceId, sentences} = plan;
  const {daysAgo, time, durationMs} = session;
  const startIndex = getReachedIndex(plan, daysAgo + 1);
  const endIndex = getReachedIndex(plan, daysAgo);
  for (const sentence of sentences.slice(startIndex, endIndex)) {
    await saveChosenPhrases(learner, plan, sentence, time.now);
  }

  const sentenceIndex = Math.min(endIndex, sentences.length - 1);
  const timeMs = sentences[sentenceIndex]?.startMs ?? undefined;
  const progress = endIndex / sentences.length;
  const position = {sentenceIndex, charOffset: 0, timeMs, progress};
  await markSourceOpened(database, sourceId, time.now);
  await savePosition(database, sourceId, position, time.now);

  const isMedia = timeMs !== undefined;
  const seenRange: SeenRange = [0, timeMs ?? endIndex];
  const activity = {
    id: createId(),
    sourceId,
    studyDay: getStudyDay(time),
    readingMs: isMedia ? 0 : durationMs,
    listeningMs: isMedia ? durationMs : 0,
    seenRanges: [seenRange],
  };
  await database.write(transaction =>
    insertSyncedRecords(transaction, 'activity', [activity]),
  );
}
