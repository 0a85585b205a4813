import {markUserDeleted} from '../../accountDeletion/repository';
import {
  buildFirstTransaction,
  buildNextTransaction,
  buildRefund,
  startAppleServer,
} from './appleFixture';
import {getDayTime, getFailure} from './billingFixture';

const OWNERSHIP_FAILURE = [409, 'purchase_owned_by_another_account'];

let server;
let buyer;
let otherAccount;

beforeAll(async () => {
  server = await startAppleServer();
});
beforeEach(async () => {
  buyer = await server.createAccount();
  otherAccount = await server.createAccount();
});
afterAll(() => server.close());

test('another account cannot use a receipt, even before its buyer', async () => {
  const response = await server.sendTransaction(
    otherAccount,
    buildFirstTransaction(buyer.id),
  );
  expect(getFailure(response)).toEqual(OWNERSHIP_FAILURE);
  expect((await otherAccount.getUser()).memberUntil).toBeNull();
});

test('an account token in upper case names its user', async () => {
  await server.sendNotification(
    'SUBSCRIBED',
    buildFirstTransaction(buyer.id.toUpperCase()),
  );
  expect((await buyer.getUser()).memberUntil).toBe(getDayTime(20));
});

test('a purchase without an account token goes to one of two concurrent senders', async () => {
  const transaction = buildFirstTransaction(undefined);
  const responses = await Promise.all([
    server.sendTransaction(buyer, transaction),
    server.sendTransaction(otherAccount, transaction),
  ]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});

describe('after the buyer deletes their account', () => {
  let transaction;

  beforeEach(async () => {
    transaction = buildFirstTransaction(buyer.id);
    await server.sendTransaction(buyer, transaction);
    await server.deleteAccount(buyer);
  });

  test('another account can restore the subscription', async () => {
    const {body} = await server.sendTransaction(otherAccount, transaction);
    expect(body.memberUntil).toBe(getDayTime(20));
  });

  test('only one account can restore it', async () => {
    await server.sendTransaction(otherAccount, transaction);
    const response = await server.sendTransaction(
      await server.createAccount(),
      transaction,
    );
    expect(getFailure(response)).toEqual(OWNERSHIP_FAILURE);
  });

  test('a renewal with the old account token reaches the new owner', async () => {
    await server.sendTransaction(otherAccount, transaction);
    await server.sendNotification(
      'DID_RENEW',
      buildNextTransaction(transaction, 20, 50),
    );
    expect((await otherAccount.getUser()).memberUntil).toBe(getDayTime(50));
  });

  test('a refund holds against the old receipt', async () => {
    await server.sendNotification('REFUND', buildRefund(transaction, -1));
    const {body} = await server.sendTransaction(otherAccount, transaction);
    expect(body.subscription.status).toBe('refunded');
  });

  test('a notification does not store the deleted user id again', async () => {
    await server.sendNotification(
      'DID_RENEW',
      buildNextTransaction(transaction, 20, 50),
    );
    const rows = ['subscriptions', 'subscription_transactions'].map(table =>
      server.dependencies.database.selectAll(`SELECT * FROM ${table}`),
    );
    expect(JSON.stringify(rows)).not.toContain(buyer.id);
  });
});

test('a renewal does not return the subscription to a deleted account that awaits its purge', async () => {
  const transaction = buildFirstTransaction(buyer.id);
  await server.sendTransaction(buyer, transaction);
  markUserDeleted({database: server.dependencies.database, userId: buyer.id});
  const {body} = await server.sendTransaction(
    otherAccount,
    buildNextTransaction(transaction, 20, 50),
  );
  expect(body.memberUntil).toBe(getDayTime(50));
});
