import {randomUUID} from 'node:crypto';

import {MEMBERSHIP_PRODUCT_IDS} from '@phrasetrail/corpus';

import {FAKE_STORES} from '../../../dev/fakes/store';
import {signInClient} from '../../../dev/testing/seededAccount';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {buildPhraseRecord} from '../../../dev/testing/studyRecords';
import {enableTestMembers} from '../../../dev/testMembers';
import {markUserDeleted} from '../../accountDeletion/repository';
import {insertRecords} from '../../records/repository';
import {DAY_MS} from '../../time';
import {createPhraseIndex} from '../phraseIndex';

const PAGE_SIZE = 100;
const DEFINITIONS = {definitionZh: '巨大的', definitionEn: 'vast in size'};

let server;
let dependencies;

beforeAll(async () => {
  server = await startTestServer({startJobs: false, stores: FAKE_STORES});
  dependencies = server.dependencies;
  enableTestMembers(dependencies.database);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

/** Each lemma starts with `name`, which makes a member if it starts with "member". */
async function createAccount(name, phraseCount = PAGE_SIZE) {
  const account = await signInClient(
    server,
    `${name}-${randomUUID()}@example.com`,
  );
  insertRecords(
    {...dependencies, userId: account.userId},
    'phrase',
    Array.from({length: phraseCount}, (_, index) =>
      buildPhraseRecord(`${name} ${index}`, DEFINITIONS),
    ),
  );
  return account;
}

async function syncAndWait({syncChanges}) {
  await syncChanges([]).expect(200);
  await dependencies.phraseIndex.waitUntilIdle();
}

function countEmbeddings({userId}) {
  return dependencies.database.selectOne(
    'SELECT count(*) AS rowCount FROM phrase_embeddings WHERE user_id = ?',
    [userId],
  ).rowCount;
}

test("after a member's sync, the first request embeds only its center", async () => {
  const account = await createAccount('member', 250);
  await syncAndWait(account);
  const embedTerm = vi.spyOn(dependencies.embeddings, 'embedTerm');

  await account.client.post('/links').send({lemma: 'huge'}).expect(200);

  expect(embedTerm.mock.calls).toMatchObject([[{lemma: 'huge'}]]);
});

test("a free learner's sync stores no embedding", async () => {
  const account = await createAccount('free');

  await syncAndWait(account);

  expect(countEmbeddings(account)).toBe(0);
});

test('a sync leaves less than a page of changes to the next request', async () => {
  const account = await createAccount('member', PAGE_SIZE - 1);

  await syncAndWait(account);

  expect(countEmbeddings(account)).toBe(0);
});

test('a purchase embeds the Phrases', async () => {
  const account = await createAccount('free');
  const receipt = JSON.stringify({
    subscriptionId: randomUUID(),
    productId: MEMBERSHIP_PRODUCT_IDS[0],
    accountToken: null,
    purchasedAt: Date.now(),
    expiresAt: Date.now() + DAY_MS,
  });

  await account.client
    .post('/billing/purchases')
    .send({store: 'apple', receipt})
    .expect(200);
  await dependencies.phraseIndex.waitUntilIdle();

  expect(countEmbeddings(account)).toBe(PAGE_SIZE);
});

test('a sync embeds the Phrases again for a new lexicon', async () => {
  const account = await createAccount('member');
  await syncAndWait(account);
  vi.spyOn(dependencies.embeddings, 'getVersion').mockReturnValue('next');
  const embedTerm = vi.spyOn(dependencies.embeddings, 'embedTerm');

  await syncAndWait(account);

  expect(embedTerm).toHaveBeenCalledTimes(PAGE_SIZE);
});

test('a sync succeeds if the embeddings are missing', async () => {
  const account = await createAccount('member');
  vi.spyOn(dependencies.logger, 'error').mockReturnValue();
  vi.spyOn(dependencies.embeddings, 'getVersion').mockImplementation(() => {
    throw new Error('No embeddings');
  });

  expect((await account.syncChanges([])).status).toBe(200);
});

test('an account that is deleted during an update keeps no embedding', async () => {
  const account = await createAccount('member', 5 * PAGE_SIZE);
  const {embedTerm} = dependencies.embeddings;
  let cleanup;
  vi.spyOn(dependencies.embeddings, 'embedTerm').mockImplementationOnce(
    term => {
      markUserDeleted({...dependencies, userId: account.userId});
      cleanup = dependencies.accountCleaner.runCleanup();
      return embedTerm(term);
    },
  );

  await syncAndWait(account);
  await expect(cleanup).resolves.toBeUndefined();

  expect(countEmbeddings(account)).toBe(0);
});

describe('with two queued accounts', () => {
  let accounts;

  beforeEach(async () => {
    accounts = [
      await createAccount('first', 5 * PAGE_SIZE),
      await createAccount('second'),
    ];
  });

  function enqueueUpdates() {
    const phraseIndex = createPhraseIndex(dependencies);
    accounts.forEach(({userId}) => phraseIndex.enqueueUpdate(userId));
    onTestFinished(phraseIndex.close);
    return phraseIndex;
  }

  test('the second update starts when the first has ended', async () => {
    const embedTerm = vi.spyOn(dependencies.embeddings, 'embedTerm');

    await enqueueUpdates().waitUntilIdle();

    expect(
      embedTerm.mock.calls.findIndex(([{lemma}]) => lemma === 'second 0'),
    ).toBe(5 * PAGE_SIZE);
  });

  test('a search of the second does not wait for the first', async () => {
    await enqueueUpdates().findSimilarLemmas(accounts[1].userId, {
      lemma: 'huge',
      ...DEFINITIONS,
    });

    expect(countEmbeddings(accounts[0])).toBeLessThan(5 * PAGE_SIZE);
  });

  test('a failure of the first does not stop the second', async () => {
    vi.spyOn(dependencies.logger, 'error').mockReturnValue();
    vi.spyOn(dependencies.embeddings, 'embedTerm').mockImplementationOnce(
      () => {
        throw new Error('Disk I/O error');
      },
    );

    await enqueueUpdates().waitUntilIdle();

    expect(accounts.map(countEmbeddings)).toEqual([0, PAGE_SIZE]);
  });

  test('closing drops both updates', async () => {
    await enqueueUpdates().close();

    expect(accounts.map(countEmbeddings)).toEqual([0, 0]);
  });
});
