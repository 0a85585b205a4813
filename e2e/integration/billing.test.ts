import {MEMBERSHIP_PRODUCT_IDS} from '@phrasetrail/corpus';

import {countSources, listSources} from '@core/corpus';

import {createFakeStore} from '../../server/dev/fakes/store';
import {ApiError} from '../../server/src/http/apiError';
import {DAY_MS} from '../../server/src/time';
import {gradeLemma, saveLemma} from './support/actions';
import {createBookFile, startFileFixture} from './support/fileFixture';

const [PLAN_ID] = MEMBERSHIP_PRODUCT_IDS;

async function startBillingFixture(options = {}) {
  const apple = createFakeStore('apple');
  const fixture = await startFileFixture({
    stores: {apple},
    config: {maxSourcesPerUser: 1, logLevel: 'silent'},
    ...options,
  });
  const {phone} = fixture;
  const store = phone.platform.storeClient;
  return {
    ...fixture,
    store,
    billing: phone.account.billing,
    failVerification: () =>
      vi
        .spyOn(apple, 'verifyReceipt')
        .mockRejectedValue(new ApiError(503, 'store_unavailable', 'Outage')),
    /** Adds a period of one subscription, which ends `dayCount` days from now. */
    async addPeriod(dayCount, fields = {}) {
      const expiresAt = Date.now() + dayCount * DAY_MS;
      const purchasedAt = expiresAt - 30 * DAY_MS;
      await store.addTransaction({
        subscriptionId: 'one',
        purchasedAt,
        expiresAt,
        ...fields,
      });
      return expiresAt;
    },
  };
}

describe('a purchase', () => {
  test('gives the entitlement, and is finished once', async () => {
    const {billing, store} = await startBillingFixture();

    expect(await billing.purchase(PLAN_ID)).toBe('active');
    await billing.resumePurchases();

    expect(billing.getEntitlement()).toMatchObject({productId: PLAN_ID});
    expect(await store.listTransactions()).toMatchObject([{finishCount: 1}]);
  });

  test('that is pending gives the entitlement once it is approved', async () => {
    const {billing, store} = await startBillingFixture();
    store.setBehavior('pending');
    expect(await billing.purchase(PLAN_ID)).toBe('pending');

    await store.approvePendingPurchases();

    await expect.poll(() => billing.getEntitlement().active).toBe(true);
  });

  test('charges nothing if another device has already paid', async () => {
    const {billing, store, tablet} = await startBillingFixture();
    await tablet.account.billing.purchase(PLAN_ID);

    expect(await billing.purchase(PLAN_ID)).toBe('active');
    expect(await store.listTransactions()).toEqual([]);
  });

  test('charges nothing to a member whose clock is past the expiry', async () => {
    const {billing, store, addPeriod} = await startBillingFixture({
      getTime: () => Date.now() - 10 * DAY_MS,
    });
    await addPeriod(-1);
    await billing.restore();

    await billing.purchase(PLAN_ID);

    expect(await store.listTransactions()).toHaveLength(1);
  });

  test('charges nothing in a store that the server cannot verify', async () => {
    const {billing, store} = await startBillingFixture();
    store.name = 'google';

    await expect(billing.purchase(PLAN_ID)).rejects.toThrow(
      'storeNotConfigured',
    );
    expect(await store.listTransactions()).toEqual([]);
  });

  test('syncs the Source that the server had refused', async () => {
    const {billing, phone, tablet} = await startBillingFixture();
    const id = await phone.importFile(createBookFile('Ferries'));
    await tablet.importFile();
    await tablet.sync();
    await phone.sync();
    expect(await phone.getSource(id)).toMatchObject({isRefused: true});

    await billing.purchase(PLAN_ID);
    await tablet.sync();

    expect(await tablet.getSource(id)).toMatchObject({title: 'Ferries'});
  });
});

describe('a purchase whose verification gets a 503', () => {
  async function startUnverified() {
    const fixture = await startBillingFixture();
    const outage = fixture.failVerification();
    await expect(fixture.billing.purchase(PLAN_ID)).rejects.toThrow(
      'unverified',
    );
    return {...fixture, outage};
  }

  test('stays unfinished, and a second attempt charges nothing', async () => {
    const {billing, store} = await startUnverified();

    await expect(billing.purchase(PLAN_ID)).rejects.toThrow('unverified');

    expect(await store.listTransactions()).toMatchObject([{finishCount: 0}]);
  });

  test('is verified and finished once at the next launch', async () => {
    const {phone, store, outage} = await startUnverified();

    await phone.restart(() => outage.mockRestore());
    await phone.account.billing.resumePurchases();

    expect(phone.account.billing.getEntitlement().active).toBe(true);
    expect(await store.listTransactions()).toMatchObject([{finishCount: 1}]);
  });
});

describe('restore', () => {
  test('gives nothing for an expired subscription', async () => {
    const {billing, addPeriod} = await startBillingFixture();
    await addPeriod(-40);

    expect(await billing.restore()).toMatchObject({active: false});
  });

  test('keeps a renewal that is listed before an expired period', async () => {
    const {billing, addPeriod} = await startBillingFixture();
    const expiresAt = await addPeriod(20);
    await addPeriod(-40);

    expect(await billing.restore()).toMatchObject({active: true, expiresAt});
  });

  test('refuses the subscription of another account', async () => {
    const {billing, server, addPeriod} = await startBillingFixture();
    const {user} = await server.signIn('wen@example.com');
    await addPeriod(20, {accountToken: user.id});

    await expect(billing.restore()).rejects.toThrow('ownedByAnotherAccount');
  });
});

test('a phone without a store gets the membership from the server', async () => {
  const {billing, tablet} = await startBillingFixture();
  await billing.purchase(PLAN_ID);
  tablet.platform.storeClient.setBehavior('unavailable');

  await tablet.restart();
  await tablet.sync();

  expect(tablet.account.billing.getEntitlement().active).toBe(true);
});

describe('an expired member', () => {
  async function startExpired() {
    const fixture = await startBillingFixture();
    const {billing, phone, addPeriod} = fixture;
    await addPeriod(20);
    await billing.restore();
    await phone.importFile(createBookFile('Tides'));
    await phone.importFile(createBookFile('Ferries'));
    await saveLemma(phone.account, 'give up');
    await phone.sync();
    await addPeriod(-1, {purchasedAt: Date.now() - 2 * DAY_MS});
    expect(await billing.restore()).toMatchObject({active: false});
    return fixture;
  }

  test('reads every Source, also on another device', async () => {
    const {phone, tablet} = await startExpired();

    await tablet.sync();

    expect(await countSources(phone.account.database)).toBe(2);
    expect(
      await listSources(tablet.account.database, {sortMode: 'added'}),
    ).toMatchObject([{isReadable: true}, {isReadable: true}]);
  });

  test('still syncs reviews', async () => {
    const {phone, server} = await startExpired();

    await gradeLemma(phone.account, 'give up');
    await phone.sync();

    const {database} = server.dependencies;
    expect(database.selectAll('SELECT id FROM review_logs')).toHaveLength(1);
  });
});
