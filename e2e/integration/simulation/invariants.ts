const sortById = items => items.toSorted((a, b) => (a.id < b.id ? -1 : 1));
const listLemmas = phrases =>
  sortById(phrases).map(({id, lemma}) => ({id, lemma}));

export function expectNothingDeletedReturned(records, {deletedIds}) {
  const returnedRecords = Object.values(records)
    .flat()
    .filter(({id}) => deletedIds.has(id));
  expect(returnedRecords).toEqual([]);
}

export function expectNoPhraseLost(records, {phrases, studiedPhrases}) {
  expect(listLemmas(records.phrase)).toEqual(listLemmas(phrases));
  for (const {id, wasKnown} of studiedPhrases) {
    const {state} = records.phrase.find(phrase => phrase.id === id);
    const cards = records.card.filter(card => card.phraseId === id);
    expect(cards).toHaveLength(1);
    expect(state).toBeOneOf(wasKnown ? ['saved', 'known'] : ['saved']);
  }
}

export function expectNoReviewLogLost(records, {logs}) {
  const storedLogs = [
    ...records.reviewLog.map(({id, cardId}) => ({
      id,
      phraseId: records.card.find(card => card.id === cardId).phraseId,
    })),
    ...records.archivedReviewLog.map(({id}) => ({id, phraseId: null})),
  ];
  expect(sortById(storedLogs)).toEqual(sortById(logs));
}

export function expectNoSourceOrActivityLost(records, {sourceIds, readingMs}) {
  expect(records.source.map(({id}) => id)).toEqual(sourceIds.toSorted());
  expect(
    records.activity.reduce((sum, activity) => sum + activity.readingMs, 0),
  ).toBe(readingMs);
}

/** Compares the counts that the device's triggers maintain with a recount of `records`. */
export async function expectCountsMatch(records, {database}) {
  const listOccurrences = (field, id) =>
    records.occurrence.filter(occurrence => occurrence[field] === id);
  const selectCounts = (column, tableName) =>
    database.selectAll(
      `SELECT id, ${column} AS count FROM ${tableName} ORDER BY id`,
    );

  expect(await selectCounts('occurrence_count', 'phrases')).toEqual(
    records.phrase.map(({id}) => ({
      id,
      count: listOccurrences('phraseId', id).length,
    })),
  );
  expect(await selectCounts('phrase_count', 'sources')).toEqual(
    records.source.map(({id}) => ({
      id,
      count: new Set(
        listOccurrences('sourceId', id).map(({phraseId}) => phraseId),
      ).size,
    })),
  );
  expect(
    await database.selectOne(
      'SELECT total(review_count) AS count FROM review_totals',
    ),
  ).toEqual({
    count: records.reviewLog.length + records.archivedReviewLog.length,
  });
}

export async function expectEqualSchedules(devices) {
  const [firstCards, ...otherCards] = await Promise.all(
    devices.map(({database}) =>
      database.selectAll('SELECT * FROM cards ORDER BY id'),
    ),
  );
  for (const cards of otherCards) {
    expect(cards).toEqual(firstCards);
  }
}
