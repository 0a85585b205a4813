import {createExtractionFixture} from '../../../dev/testing/extractionFixture';
import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {findPhraseByLemma} from '../../records/lemmas';
import {updateRecord} from '../../records/repository';
import {changeSettings} from '../../users/service';
import {createUsefulnessScorer} from '../senseUsefulness';

const {jobQueue, createAccount, close} = createExtractionFixture(':memory:');
let account;

beforeEach(() => {
  account = createAccount();
});
afterAll(close);

const findPhrase = lemma => findPhraseByLemma(account, lemma);

async function importTexts(...texts) {
  jobQueue.enqueue(account.userId, 'extraction', account.insertSource(texts));
  await jobQueue.waitUntilIdle();
}

function changeLevel(level) {
  changeSettings(account, jobQueue, {level});
  return jobQueue.waitUntilIdle();
}

describe('a secondary sense of a known word', () => {
  const SECONDARY_USE = 'She coined the term in her first book.';
  const BASIC_USE = 'He found a coin in his pocket.';

  it('is suggested', async () => {
    await importTexts(SECONDARY_USE);
    expect(findPhrase('coin')).toMatchObject({state: 'suggested'});
  });

  it('has no Occurrence where the word has its basic sense', async () => {
    await importTexts(BASIC_USE, SECONDARY_USE);
    expect(account.listRecords('occurrence')).toMatchObject([
      {meaningZh: '创造（新词）'},
    ]);
  });

  it('starts the definition', async () => {
    await importTexts(SECONDARY_USE);
    expect(findPhrase('coin')).toMatchObject({
      definitionZh: expect.stringMatching(/^v\. 创造（新词）.*硬币/s),
      definitionEn: expect.stringMatching(/^v\. to invent a word/),
    });
  });

  it('is suggested near a cue if it needs one', async () => {
    await importTexts('Their standard is high, and so is the bar for us.');
    expect(findPhrase('bar')).not.toBeNull();
  });

  it('is not suggested where the ranking is unsure', async () => {
    await importTexts('They drink beer at a quality bar.');
    expect(findPhrase('bar')).toBeNull();
  });

  it('stays at a higher level that is still below it', async () => {
    await importTexts(SECONDARY_USE);
    await changeLevel('cet6');
    expect(findPhrase('coin')).toMatchObject({state: 'suggested'});
  });

  it('stays at a level that includes it once it is saved', async () => {
    await importTexts(SECONDARY_USE);
    updateRecord(account, 'phrase', findPhrase('coin').id, {state: 'saved'});
    await changeLevel('gre');
    expect(account.listRecords('occurrence')).toHaveLength(1);
  });

  it('is withdrawn at a level that includes it', async () => {
    await importTexts(SECONDARY_USE);
    await changeLevel('gre');
    expect(findPhrase('coin')).toBeNull();
  });
});

describe('a word with an easier and then a harder sense', () => {
  const EASIER_USE = 'Congress passed the bill after a long vote.';
  const HARDER_USE = 'The bird has a long curved bill and black feathers.';

  const listBillMeanings = () =>
    account
      .listRecords('occurrence')
      .filter(({phraseId}) => phraseId === findPhrase('bill').id)
      .map(({meaningZh}) => meaningZh)
      .sort();

  beforeEach(async () => {
    await importTexts(EASIER_USE);
    await importTexts(HARDER_USE);
  });

  it('stays at a level between them', async () => {
    await changeLevel('cet6');
    expect(findPhrase('bill')).toMatchObject({state: 'suggested'});
  });

  it('loses the Occurrence of the easier sense at that level', async () => {
    await changeLevel('cet6');
    expect(listBillMeanings()).toEqual(['鸟嘴；喙']);
  });

  it('has both Occurrences after a return to the lower level', async () => {
    await changeLevel('cet6');
    await changeLevel('cet4');
    expect(listBillMeanings()).toEqual(['法案', '鸟嘴；喙']);
  });

  it('keeps both Occurrences if it is known', async () => {
    updateRecord(account, 'phrase', findPhrase('bill').id, {state: 'known'});
    await changeLevel('cet6');
    expect(listBillMeanings()).toEqual(['法案', '鸟嘴；喙']);
  });
});

it('keeps an Occurrence whose stored meaning matches no sense', async () => {
  await importTexts('They linger.');
  const [{id}] = account.listRecords('occurrence');
  updateRecord(account, 'occurrence', id, {meaningEn: 'a replaced definition'});
  await changeLevel('gaokao');
  expect(account.listRecords('occurrence')).toMatchObject([{id}]);
});

describe('a literary sense', () => {
  const LITERARY_USE = 'The estate was entailed on a male heir.';

  it('scores lower than a current sense of the same word', async () => {
    await importTexts('The job entails some risk.');
    const currentUsefulness = findPhrase('entail').usefulness;
    account = createAccount();
    await importTexts(LITERARY_USE);
    expect(findPhrase('entail').usefulness).toBeLessThan(currentUsefulness);
  });

  it('has the same score after a return to the level', async () => {
    await importTexts(LITERARY_USE);
    const {usefulness} = findPhrase('entail');
    await changeLevel('gaokao');
    await changeLevel('cet4');
    expect(findPhrase('entail').usefulness).toBe(usefulness);
  });
});

describe('an easy sense of a harder entry', () => {
  const HARD_USE = 'The lawyers drew up a contract.';
  const EASY_USE = 'She drew up a chair.';

  async function importAndScore(lemma, text, level = 'cet4') {
    account = createAccount();
    await changeLevel(level);
    await importTexts(text);
    return findPhrase(lemma).usefulness;
  }

  it('scores lower than the usual sense of an expression', async () => {
    expect(await importAndScore('draw up', EASY_USE)).toBeLessThan(
      await importAndScore('draw up', HARD_USE),
    );
  });

  it('scores lower than the usual sense of a word', async () => {
    expect(
      await importAndScore('mummy', 'Kiss my mummy and daddy.', 'cet6'),
    ).toBeLessThan(
      await importAndScore('mummy', 'The tomb held a mummy.', 'cet6'),
    );
  });

  it('keeps its score at a level below it', async () => {
    expect(await importAndScore('draw up', EASY_USE, 'gaokao')).toBe(
      await importAndScore('draw up', HARD_USE, 'gaokao'),
    );
  });
});

describe('an uncertain sense', () => {
  const lexicon = openLexicon(LEXICON_DIRECTORY);
  const {scoreLemma, scoreUse} = createUsefulnessScorer(lexicon);
  afterAll(() => lexicon.close());

  it('scores lower if the meaning joins two senses', () => {
    const use = {lemma: 'linger', meaningEn: 'to stay / to last'};
    expect(scoreUse(use, 'cet4')).toBeLessThan(scoreLemma('linger', 'cet4'));
  });

  it('scores lower if its lemma also has a literary sense', () => {
    const use = {lemma: 'entail', meaningEn: 'to involve necessarily'};
    expect(scoreUse(use, 'cet4')).toBeLessThan(scoreLemma('entail', 'cet4'));
  });
});
