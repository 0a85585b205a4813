import {createExtractionFixture} from '../../../dev/testing/extractionFixture';
import {enqueueExtraction, enqueueLemmaSearch} from '../../jobs';
import {redirectLemmas} from '../../records/lemmas';
import {findRecord} from '../../records/repository';
import {getRevision} from '../../records/revisions';
import {extractionHandler} from '../jobHandlers';

const {jobQueue, createAccount, close} = createExtractionFixture(':memory:');
let account;

beforeEach(() => {
  account = createAccount();
});
afterAll(close);

async function extractSource(sourceId) {
  enqueueExtraction(jobQueue, account.userId, sourceId);
  await jobQueue.waitUntilIdle();
  return sourceId;
}

const extractTexts = (...texts) => extractSource(account.insertSource(texts));

async function searchLemma(lemma, fields) {
  const {id} = account.insertPhrase(lemma, fields);
  enqueueLemmaSearch(jobQueue, account.userId, id);
  await jobQueue.waitUntilIdle();
}

function listOccurrenceTexts() {
  return account
    .listRecords('occurrence')
    .map(({sentenceId, spans}) => {
      const {text} = findRecord(account, 'sentence', sentenceId);
      return spans.map(span => text.slice(...span)).join(' … ');
    })
    .sort();
}

describe('extraction', () => {
  test('stores one suggestion for all Occurrences of a lemma', async () => {
    await extractTexts('She turned the offer down.');
    await extractTexts('He turned down the job.');
    expect(account.listRecords('phrase')).toMatchObject([
      {lemma: 'turn down', kind: 'phrasalVerb', state: 'suggested'},
    ]);
    expect(listOccurrenceTexts()).toEqual(['turned down', 'turned … down']);
  });

  test('gives each Occurrence its meaning in context', async () => {
    await extractTexts('She turned the offer down.', 'Turn down the music.');
    const meanings = account
      .listRecords('occurrence')
      .map(row => row.meaningZh);
    expect(meanings).toEqual(['拒绝', '调低']);
  });

  test('writes ready after the Occurrences of every page', async () => {
    const sourceId = await extractTexts(...Array(1001).fill('He gave up.'));
    expect(account.listRecords('occurrence')).toHaveLength(1001);
    const sql = 'SELECT status, revision FROM sources WHERE id = ?';
    expect(account.database.selectOne(sql, [sourceId])).toEqual({
      status: 'ready',
      revision: getRevision(account),
    });
  });

  test('adds nothing when it runs again', async () => {
    const sourceId = await extractTexts('He gave up.');
    const occurrences = account.listRecords('occurrence');
    await extractSource(sourceId);
    expect(account.listRecords('occurrence')).toEqual(occurrences);
  });

  test('attaches to an existing Phrase without changing it', async () => {
    const phrase = account.insertPhrase('give up', {definitionZh: '我的释义'});
    await extractTexts('He gave up.');
    expect(account.listRecords('phrase')).toEqual([phrase]);
    expect(listOccurrenceTexts()).toEqual(['gave up']);
  });

  test('attaches a former lemma to the edited Phrase', async () => {
    const phrase = account.insertPhrase('give up hope');
    redirectLemmas(account, {...phrase, lemma: 'give up'}, phrase.id);
    await extractTexts('He gave up.');
    expect(account.listRecords('occurrence')).toMatchObject([
      {phraseId: phrase.id},
    ]);
  });

  test('does not suggest a deleted lemma', async () => {
    redirectLemmas(account, {id: 'deleted', lemma: 'give up'}, null);
    await extractTexts('He gave up the quest.');
    expect(listOccurrenceTexts()).toEqual(['quest']);
  });

  test('finds a saved basic word, also inside an expression', async () => {
    account.insertPhrase('ice');
    await extractTexts('A joke can break the ice.');
    expect(listOccurrenceTexts()).toEqual(['break the ice', 'ice']);
  });

  test.each([
    ['Sentence is edited', "UPDATE sentences SET text = 'Edited.'"],
    ['Sentence is deleted', 'DELETE FROM sentences'],
    ['Source is deleted', 'DELETE FROM sources'],
  ])('drops a result whose %s meanwhile', async (_change, sql) => {
    const context = {
      ...account,
      subjectIds: [account.insertSource(['He gave up.'])],
      getTime: () => 0,
      signal: new AbortController().signal,
    };
    account.insertPhrase('give up');
    await extractionHandler.run(context, async () => {
      account.database.modify(`${sql} WHERE user_id = ?`, [account.userId]);
      const occurrence = {
        textIndex: 0,
        lemma: 'give up',
        spans: [[3, 10]],
        meaningZh: null,
        meaningEn: null,
      };
      return {occurrences: [occurrence], suggestions: new Map()};
    });
    expect(account.listRecords('occurrence')).toEqual([]);
  });

  test('marks the Source failed after the last attempt', () => {
    const subjectIds = [account.insertSource(['He gave up.'])];
    extractionHandler.recordFailure({...account, subjectIds});
    expect(account.listRecords('source')).toMatchObject([
      {status: 'failed', errorCode: 'extractionFailed'},
    ]);
  });
});

describe('lemma search', () => {
  test.each([
    ['run', '😀 Grant ran past the ranch.', ['ran']],
    ['captain', 'The captain’s watch stopped.', ['captain’s']],
    ["o'clock", 'It is six o’clock.', ['o’clock']],
    ['remarkable', 'A re\u00admarkable day.', ['re\u00admarkable']],
    ['gloomscroll', 'He was gloomscrolling.', ['gloomscrolling']],
    ['turn down', 'She turned the offer down.', ['turned … down']],
    ['send back', 'He sent the soup back.', ['sent … back']],
    ['yellow umbrella', 'Two yellow umbrellas.', ['yellow umbrellas']],
    ['paper cup', 'Two paper cups.', ['paper cups']],
    ['go', 'She WENT home.', ['WENT']],
    ['café', 'Two cafés.', ['cafés']],
    ['c++ (', 'A cat.', []],
    ['new', 'The news is bad.', []],
    ['saw', 'I saw him.', []],
    ['the', 'The end.', []],
  ])('for "%s" in "%s" finds %j', async (lemma, text, expected) => {
    account.insertSource([text]);
    await searchLemma(lemma);
    expect(listOccurrenceTexts()).toEqual(expected);
  });

  test('covers all Sources of the learner and none of another', async () => {
    account.insertSource(['One goose.']);
    account.insertSource(['Two geese.']);
    createAccount().insertSource(['Three geese.']);
    await searchLemma('goose');
    expect(listOccurrenceTexts()).toEqual(['geese', 'goose']);
  });

  test('skips a snippet', async () => {
    account.insertSource(['A calm harbor.']);
    await searchLemma('calm harbor', {kind: 'snippet'});
    expect(listOccurrenceTexts()).toEqual([]);
  });

  test('skips the most frequent words of an imported list', async () => {
    account.insertSource(['The house has a turret.']);
    await searchLemma('house', {origin: 'imported'});
    await searchLemma('turret', {origin: 'imported'});
    expect(listOccurrenceTexts()).toEqual(['turret']);
  });
});
