import {
  commitPhraseDeletion,
  createImporter,
  deletePhrase,
  deleteSource,
  editPhrase,
  findPhraseByLemma,
  gradeCard,
  savePhrase,
} from '@core/corpus';
import {buildContext} from '@dev/testing/corpus';

/** What a learner does on a device, with Phrases named by lemma. */

export const AGAIN = 1;
export const GOOD = 3;
export const EASY = 4;

export async function importText({database, platform}, input) {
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

export function findPhrase({database}, lemma) {
  return findPhraseByLemma(database, lemma);
}

/** Saves `lemma` from the Sentence with `sentenceText`, or without a context. */
export async function saveLemma({database}, lemma, sentenceText?) {
  const sentence =
    sentenceText &&
    (await database.selectOne('SELECT id, text FROM sentences WHERE text = ?', [
      sentenceText,
    ]));
  const context = sentence && buildContext(sentence, lemma);
  return savePhrase(database, {lemma, context, definitionZh: '词典释义'}, 1000);
}

export async function editLemma(device, lemma, edit) {
  const {id} = await findPhrase(device, lemma);
  await editPhrase(device.database, id, edit, Date.now());
}

export async function deleteLemma(device, lemma) {
  const {id} = await findPhrase(device, lemma);
  await deletePhrase(device.database, id);
  await commitPhraseDeletion(device.database, id);
}

export async function gradeLemma(
  device,
  lemma,
  grade = GOOD,
  now = Date.now(),
) {
  const {card} = await findPhrase(device, lemma);
  return gradeCard(
    device.database,
    {card, grade, durationMs: 3000},
    {now, utcOffsetMinutes: 0},
  );
}

export function getLemmas(records) {
  return records.phrase.map(phrase => phrase.lemma).sort();
}

export function removeSource({database, platform}, sourceId) {
  return deleteSource(database, platform.files, sourceId);
}
