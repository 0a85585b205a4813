function listKeys(map, value) {
  return [...map.keys()].filter(key => map.get(key) === value);
}

function deleteValue(map, value) {
  listKeys(map, value).forEach(key => map.delete(key));
}

/**
 * The conflict rules of docs/sync.md, without the product's code or databases.
 * It receives the learner's operations in the order in which they reach the server.
 *
 * An operation is an action's intent with the Phrases that it wrote and removed,
 * each as the device had it before the action.
 */
export function createModel() {
  /** The ids of merged Phrases share one object, whose `id` is the surviving one. */
  const phrasesById = new Map();
  const phrasesByCardId = new Map();
  const cardIdsByLogId = new Map();
  const sourceIds = new Set();
  const deletedIds = new Set();
  const undoneSaveIds = new Set();
  const appliedOperations = new Set();
  let readingMs = 0;

  const listPhrases = () =>
    [...new Set(phrasesById.values())].filter(({id}) => !deletedIds.has(id));
  const findByLemma = lemma =>
    listPhrases().find(phrase => phrase.lemma === lemma);
  const findByCardId = cardId =>
    listPhrases().find(phrase => phrase === phrasesByCardId.get(cardId));
  const isStudied = phrase =>
    phrase.saveIds.some(saveId => !undoneSaveIds.has(saveId)) ||
    [...cardIdsByLogId.values()].some(id => findByCardId(id) === phrase);
  const isRemovable = phrase => phrase && !isStudied(phrase);

  /** A new id with a stored lemma merges into the stored Phrase. */
  function addPhrase({id, lemma}) {
    if (!phrasesById.has(id)) {
      const newPhrase = {id, lemma, saveIds: [], wasKnown: false};
      phrasesById.set(id, findByLemma(lemma) ?? newPhrase);
    }
  }

  function mergePhrase(duplicate, target) {
    for (const map of [phrasesById, phrasesByCardId]) {
      listKeys(map, duplicate).forEach(id => map.set(id, target));
    }
    target.saveIds.push(...duplicate.saveIds);
    target.wasKnown ||= duplicate.wasKnown;
  }

  /** Pairs each written Phrase with the model's, without the deleted ones: a delete wins. */
  const listTargets = ({writtenPhrases}) =>
    writtenPhrases
      .map(written => [phrasesById.get(written.id), written])
      .filter(([phrase]) => listPhrases().includes(phrase));

  const handlers = {
    addSource: ({sourceId}) => sourceIds.add(sourceId),
    deleteSource: ({sourceId}) => deletedIds.add(sourceId),
    read: ({durationMs}) => (readingMs += durationMs),
    edit() {},
    save(operation) {
      for (const [phrase, {cardId, newCardId}] of listTargets(operation)) {
        if (newCardId) {
          phrasesByCardId.set(newCardId, phrase);
        }
        if (findByCardId(newCardId ?? cardId) === phrase) {
          phrase.saveIds.push(operation.saveId);
        }
      }
    },
    undoSave: ({saveId}) => undoneSaveIds.add(saveId),
    markKnown: operation =>
      listTargets(operation).forEach(([phrase]) => (phrase.wasKnown = true)),
    rename(operation) {
      for (const [phrase] of listTargets(operation)) {
        const duplicate = findByLemma(operation.lemma);
        if (duplicate && duplicate !== phrase) {
          mergePhrase(duplicate, phrase);
        }
        phrase.lemma = operation.lemma;
      }
    },
    // The delete of a merged id does not reach the surviving Phrase.
    delete: ({removedPhrases}) =>
      removedPhrases.forEach(({id}) => deletedIds.add(id)),
    grade: ({logId, cardId}) => cardIdsByLogId.set(logId, cardId),
    undoGrade({logId}) {
      cardIdsByLogId.delete(logId);
      deletedIds.add(logId);
    },
  };

  /** A replay only restores pruned suggestions. */
  function applyOperation(operation) {
    [...operation.writtenPhrases, ...operation.removedPhrases]
      .filter(phrase => phrase.isNew || phrase.origin === 'auto')
      .forEach(addPhrase);
    if (!appliedOperations.has(operation)) {
      appliedOperations.add(operation);
      handlers[operation.type](operation);
    }
  }

  function acceptUndo({writtenPhrases, removedPhrases}, removedIds) {
    for (const {id} of removedPhrases) {
      if (removedIds.includes(id) && isRemovable(phrasesById.get(id))) {
        deletedIds.add(id);
      }
    }
    for (const {cardId} of writtenPhrases) {
      const phrase = findByCardId(cardId);
      if (removedIds.includes(cardId) && isRemovable(phrase)) {
        deletedIds.add(cardId);
        deleteValue(phrasesByCardId, phrase);
      }
    }
  }

  function acceptPruning(prunedIds) {
    listPhrases()
      .filter(phrase => prunedIds.includes(phrase.id) && isRemovable(phrase))
      .forEach(phrase => deleteValue(phrasesById, phrase));
  }

  return {
    addSuggestion: addPhrase,

    /**
     * An undo or pruning may remove what is neither saved nor graded. Only for
     * that choice does the model follow the server's `tombstones`.
     */
    applyRequest(operations, tombstones) {
      const listIds = cause =>
        tombstones.filter(row => row.cause === cause).map(({id}) => id);
      for (const operation of operations) {
        applyOperation(operation);
        if (operation.type === 'undoSave') {
          acceptUndo(operation, listIds('deleted'));
        }
      }
      acceptPruning(listIds('pruned'));
    },

    getExpectedState: () => ({
      phrases: listPhrases(),
      studiedPhrases: listPhrases().filter(isStudied),
      /** `phraseId` is null for the ReviewLog of a deleted Phrase. */
      logs: [...cardIdsByLogId].map(([id, cardId]) => ({
        id,
        phraseId: findByCardId(cardId)?.id ?? null,
      })),
      sourceIds: [...sourceIds].filter(id => !deletedIds.has(id)),
      deletedIds,
      readingMs,
    }),
  };
}
