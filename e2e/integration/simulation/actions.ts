import {
  changePhrases,
  editPhrase,
  markKnown,
  purgeDeletedSources,
  savePhrase,
  setCardSuspended,
  undoBulkSave,
  undoGrade,
  unmarkKnown,
} from '@core/corpus';
import {undoWordList} from '@core/wordLists';
import {createTestRecorder} from '@dev/testing/activity';
import {buildContext} from '@dev/testing/corpus';
import {importList} from '@dev/testing/wordLists';

import {
  deleteLemma,
  findPhrase,
  gradeLemma,
  importText,
  removeSource,
} from '../support/actions';

export const LEMMAS = ['give in', 'hold on', 'call off'];
export const TEXTS = [
  'They give in and hold on.',
  'We hold on and call off the trip.',
];
const READING_MS = 3000;

async function findSourceId({database}) {
  const source = await database.selectOne(
    'SELECT id FROM sources WHERE NOT is_deleted ORDER BY id',
  );
  return source?.id;
}

async function changeTwoPhrases(device, action, {lemma, otherLemma, now}) {
  const phrases = await device.database.selectAll(
    'SELECT id FROM phrases WHERE lemma IN (?, ?) ORDER BY lemma',
    [lemma, otherLemma],
  );
  const phraseIds = phrases.map(({id}) => id);
  return changePhrases(device.database, {action, phraseIds}, now);
}

async function editIfStored(device, {lemma, now}, edit) {
  const phrase = await findPhrase(device, lemma);
  if (phrase) {
    await editPhrase(device.database, phrase.id, edit, now);
  }
}

/**
 * Each action runs the app's code and returns its intent for the model. It writes
 * nothing if the device lacks its subject. `history` holds what the device can undo.
 */
export const ACTIONS = {
  async importSource(device, {text}) {
    return {type: 'addSource', sourceId: await importText(device, text)};
  },
  async deleteSource(device) {
    const sourceId = await findSourceId(device);
    if (sourceId) {
      await removeSource(device, sourceId);
      await purgeDeletedSources(device.database, device.platform.files);
    }
    return {type: 'deleteSource', sourceId};
  },
  async readSource(device) {
    const sourceId = await findSourceId(device);
    if (sourceId) {
      const {readPage, recorder} = createTestRecorder(
        device.database,
        sourceId,
      );
      readPage([0, 10], READING_MS);
      await recorder.stopReading();
    }
    return {type: 'read', durationMs: READING_MS};
  },
  async savePhrase({database}, {lemma, text, now}) {
    const sentence = await database.selectOne(
      'SELECT id, text FROM sentences WHERE text = ? AND instr(text, ?)',
      [text, lemma],
    );
    const context = sentence && buildContext(sentence, lemma);
    await savePhrase(database, {lemma, context}, now);
    return {type: 'save', saveId: now};
  },
  async renamePhrase(device, step) {
    await editIfStored(device, step, {lemma: step.otherLemma});
    return {type: 'rename', lemma: step.otherLemma};
  },
  async editDefinition(device, step) {
    await editIfStored(device, step, {definitionEn: step.text});
    return {type: 'edit'};
  },
  async deletePhrase(device, {lemma}) {
    if (await findPhrase(device, lemma)) {
      await deleteLemma(device, lemma);
    }
    return {type: 'delete'};
  },
  async markKnown({database}, {lemma, now}) {
    await markKnown(database, {lemma}, now);
    return {type: 'markKnown'};
  },
  async unmarkKnown({database}, {lemma, now}) {
    await unmarkKnown(database, lemma, now);
    return {type: 'edit'};
  },
  async toggleSuspension(device, {lemma}) {
    const {id, card} = (await findPhrase(device, lemma)) ?? {};
    if (card) {
      await setCardSuspended(device.database, id, !card.isSuspended);
    }
    return {type: 'edit'};
  },
  async gradeCard(device, {lemma, grade, now}, {logIds}) {
    const cardId = (await findPhrase(device, lemma))?.card?.id;
    if (cardId) {
      logIds.push(await gradeLemma(device, lemma, grade, now));
    }
    return {type: 'grade', cardId, logId: logIds.at(-1)};
  },
  async undoGrade({database}, _step, {logIds}) {
    const logId = logIds.pop();
    if (logId) {
      await undoGrade(database, logId);
    }
    return {type: 'undoGrade', logId};
  },
  async saveInBulk(device, step, {bulkSaves}) {
    bulkSaves.push(await changeTwoPhrases(device, 'save', step));
    return {type: 'save', saveId: step.now};
  },
  async undoBulkSave({database}, _step, {bulkSaves}) {
    const bulkSave = bulkSaves.pop();
    if (bulkSave) {
      await undoBulkSave(database, bulkSave);
    }
    return {type: 'undoSave', saveId: bulkSave?.changedAt};
  },
  async markKnownInBulk(device, step) {
    await changeTwoPhrases(device, 'markKnown', step);
    return {type: 'markKnown'};
  },
  async deleteInBulk(device, step) {
    await changeTwoPhrases(device, 'delete', step);
    return {type: 'delete'};
  },
  async importWordList({database}, step, {wordLists}) {
    const {lemma, otherLemma, listState: state, now} = step;
    const id = await importList(database, `${lemma}\n${otherLemma}`, {
      state,
      now,
    });
    wordLists.push({id, saveId: now});
    return {type: state === 'saved' ? 'save' : 'markKnown', saveId: now};
  },
  async undoWordList({database}, _step, {wordLists}) {
    const wordList = wordLists.shift();
    if (wordList) {
      await undoWordList(database, wordList.id);
    }
    return {type: 'undoSave', saveId: wordList?.saveId};
  },
};
