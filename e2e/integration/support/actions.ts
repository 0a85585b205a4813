import assert from 'node:assert';

import type {Grade, PhraseRecord, SentenceRecord} from '@phrasetrail/corpus';

import {
  commitPhraseDeletion,
  createImporter,
  deletePhrase,
  deleteSource,
  editPhrase,
  findPhraseByLemma,
  gradeCard,
  type PhraseEdit,
  savePhrase,
} from '@core/corpus';
import type {Database} from '@core/db';
import type {Platform} from '@core/platform';
import {buildContext} from '@dev/testing/corpus';

/** What a learner does on a device, with Phrases named by lemma. */

interface Device {
  database: Database;
  platform: Platform;
}

export const AGAIN = 1;
export const GOOD = 3;
export const EASY = 4;

export async function importText({database, platform}: Device, input: string) {
  const importer = createImporter({
    formats: [],
    database,
    files: platform.files,
    getTime: Date.now,
  });
  const sourceId = await importer.importSource({input});
  await importer.waitUntilIdle();
  return sourceId;
}

export function findPhrase({database}: Device, lemma: string) {
  return findPhraseByLemma(database, lemma);
}

async function getPhrase(device: Device, lemma: string) {
  const phrase = await findPhrase(device, lemma);
  assert(phrase, `No Phrase has the lemma "${lemma}"`);
  return phrase;
}

/** Saves `lemma` from the Sentence with `sentenceText`, or without a context. */
export async function saveLemma(
  {database}: Device,
  lemma: string,
  sentenceText?: string,
) {
  const sentence =
    sentenceText &&
    (await database.selectOne<Pick<SentenceRecord, 'id' | 'text'>>(
      'SELECT id, text FROM sentences WHERE text = ?',
      [sentenceText],
    ));
  const context = sentence ? buildContext(sentence, lemma) : undefined;
  return savePhrase(database, {lemma, context, definitionZh: '词典释义'}, 1000);
}

export async function editLemma(
  device: Device,
  lemma: string,
  edit: PhraseEdit,
) {
  const {id} = await getPhrase(device, lemma);
  await editPhrase(device.database, id, edit, Date.now());
}

export async function deleteLemma(device: Device, lemma: string) {
  const {id} = await getPhrase(device, lemma);
  await deletePhrase(device.database, id);
  await commitPhraseDeletion(device.database, id);
}

export async function gradeLemma(
  device: Device,
  lemma: string,
  grade: Grade = GOOD,
  now = Date.now(),
) {
  const {card} = await getPhrase(device, lemma);
  assert(card, `The Phrase "${lemma}" has no Card`);
  return gradeCard(
    device.database,
    {card, grade, durationMs: 3000},
    {now, utcOffsetMinutes: 0},
  );
}

export function getLemmas(records: {phrase: PhraseRecord[]}) {
  return records.phrase.map(phrase => phrase.lemma).sort();
}

export function removeSource({database, platform}: Device, sourceId: string) {
  return deleteSource(database, platform.files, sourceId);
}
