import type {Checkpoint} from '@phrasetrail/speech';
import {countWords, layOutTranscript, type TimedText} from '@phrasetrail/text';

import {
  getLocalFile,
  getSource,
  listTimedSentences,
  type Source,
  writeTranscript,
} from '@core/corpus';
import {
  createId,
  type Database,
  insertSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {
  deleteTask,
  dequeueTask,
  findTask,
  isActive,
  type LocalTask,
  saveCheckpoint,
} from './localTasks';

const TIMED_TEXT_COLUMNS = 'text, start_ms AS startMs, end_ms AS endMs';

/** Runs `work` unless the task has stopped or its Source is deleted. */
function writeIfActive(
  database: Database,
  sourceId: string,
  work: (
    transaction: Transaction,
    task: LocalTask,
    source: Source,
  ) => Promise<void>,
): Promise<void> {
  return database.write(async transaction => {
    const task = await findTask(transaction, sourceId);
    const source = await getSource(transaction, sourceId);
    if (source && isActive(task)) {
      await work(transaction, task, source);
    }
  });
}

async function appendSentences(
  transaction: Transaction,
  source: Source,
  sentences: TimedText[],
): Promise<void> {
  if (sentences.length === 0) {
    return;
  }
  const {id: sourceId} = source;
  const {sentenceIndex, paragraphIndex} = (await transaction.selectOne<{
    sentenceIndex: number;
    paragraphIndex: number;
  }>(
    `SELECT sentence_index AS sentenceIndex, paragraph_index AS paragraphIndex
    FROM sentences WHERE source_id = ? ORDER BY sentence_index DESC LIMIT 1`,
    [sourceId],
  )) ?? {sentenceIndex: -1, paragraphIndex: 0};
  const lastParagraph = await transaction.selectAll<TimedText>(
    `SELECT ${TIMED_TEXT_COLUMNS} FROM sentences
    WHERE source_id = ? AND paragraph_index = ? ORDER BY sentence_index`,
    [sourceId, paragraphIndex],
  );
  const layout = layOutTranscript([...lastParagraph, ...sentences]);
  const records = layout.sentences
    .slice(lastParagraph.length)
    .map((sentence, offset) => ({
      ...sentence,
      id: createId(),
      sourceId,
      sentenceIndex: sentenceIndex + 1 + offset,
      paragraphIndex: paragraphIndex + sentence.paragraphIndex,
    }));
  await insertSyncedRecords(transaction, 'sentence', records);
  await updateSyncedRecord(transaction, 'source', sourceId, {
    sentenceCount: sentenceIndex + 1 + records.length,
    wordCount: sentences.reduce(
      (sum, {text}) => sum + countWords(text),
      source.wordCount,
    ),
    // From the first Sentence on, `file` describes the transcribed bytes.
    ...(sentenceIndex < 0 && {
      sections: layout.sections,
      file: getLocalFile(source),
      subtitleOffsetMs: 0,
    }),
  });
}

async function stageSentences(
  transaction: Transaction,
  {id: sourceId}: Source,
  sentences: TimedText[],
): Promise<void> {
  for (const {text, startMs, endMs} of sentences) {
    await transaction.modify(
      'staged_sentences',
      'INSERT INTO staged_sentences (id, source_id, text, start_ms, end_ms) VALUES (?, ?, ?, ?, ?)',
      [createId(), sourceId, text, startMs, endMs],
    );
  }
}

/** One transaction, so that a run that continues from `checkpoint` neither loses nor repeats a Sentence. */
export async function storeProgress(
  database: Database,
  sourceId: string,
  {sentences, checkpoint}: {sentences: TimedText[]; checkpoint: Checkpoint},
): Promise<void> {
  await writeIfActive(database, sourceId, async (transaction, task, source) => {
    const storeSentences = task.isReplacement
      ? stageSentences
      : appendSentences;
    await storeSentences(transaction, source, sentences);
    await saveCheckpoint(transaction, sourceId, checkpoint);
  });
}

async function recordNoSpeech(transaction: Transaction, sourceId: string) {
  await dequeueTask(transaction, sourceId, 'noSpeech');
  await deleteTask(transaction, sourceId);
}

/** Appends `lastSentences` and queues the Source's extraction. */
export async function completeTranscript(
  database: Database,
  sourceId: string,
  lastSentences: TimedText[],
): Promise<void> {
  await writeIfActive(database, sourceId, async (transaction, _, source) => {
    await appendSentences(transaction, source, lastSentences);
    const sentences = await listTimedSentences(transaction, sourceId);
    if (sentences.length === 0) {
      return recordNoSpeech(transaction, sourceId);
    }
    await deleteTask(transaction, sourceId);
    await updateSyncedRecord(transaction, 'source', sourceId, {
      status: 'queued',
      sections: layOutTranscript(sentences).sections,
    });
  });
}

/** Makes the staged Sentences and `lastSentences` the Source's transcript. */
export async function completeReplacement(
  database: Database,
  sourceId: string,
  lastSentences: TimedText[],
): Promise<void> {
  await writeIfActive(database, sourceId, async (transaction, task, source) => {
    if (getLocalFile(source)?.sha256 !== task.fileSha256) {
      // A download has replaced the file meanwhile, so the next run starts over.
      return;
    }
    const sentences = await transaction.selectAll<TimedText>(
      `SELECT ${TIMED_TEXT_COLUMNS} FROM staged_sentences WHERE source_id = ? ORDER BY rowid`,
      [sourceId],
    );
    sentences.push(...lastSentences);
    if (sentences.length === 0) {
      return recordNoSpeech(transaction, sourceId);
    }
    await deleteTask(transaction, sourceId);
    await writeTranscript(transaction, sourceId, layOutTranscript(sentences));
  });
}
