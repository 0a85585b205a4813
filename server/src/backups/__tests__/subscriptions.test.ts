import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {
  buildFirstTransaction,
  buildNextTransaction,
  buildRefund,
  setSignedDay,
  startAppleServer,
} from '../../billing/__tests__/appleFixture';
import {getDayTime} from '../../billing/__tests__/billingFixture';
import {createBackup} from '../createBackup';
import {restoreBackup} from '../restoreBackup';

let rootDirectory;
let dataDirectory;
let backupDirectory;
let server;
let buyer;
let otherAccount;
let transaction;

async function restoreAndSignIn({email}) {
  await server.close();
  await restoreBackup(backupDirectory, dataDirectory);
  server = await startAppleServer({dataDirectory});
  return server.createAccount(email);
}

async function restoreAndGetUser(account) {
  return (await restoreAndSignIn(account)).getUser();
}

beforeEach(async () => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-backup-'));
  dataDirectory = join(rootDirectory, 'data');
  backupDirectory = join(rootDirectory, 'backup');
  server = await startAppleServer({dataDirectory});
  buyer = await server.createAccount();
  otherAccount = await server.createAccount();
  transaction = buildFirstTransaction(buyer.id);
  await server.sendTransaction(buyer, transaction);
  await createBackup(dataDirectory, backupDirectory);
});

afterEach(async () => {
  await server.close();
  rmSync(rootDirectory, {recursive: true});
});

test('a refund after the backup holds, also against the old receipt', async () => {
  await server.sendNotification('REFUND', buildRefund(transaction, -1));
  const account = await restoreAndSignIn(buyer);
  const {body} = await server.sendTransaction(account, transaction);
  expect(body.subscription.status).toBe('refunded');
});

test('a renewal after the backup holds', async () => {
  await server.sendNotification(
    'DID_RENEW',
    buildNextTransaction(transaction, 20, 50),
  );
  expect((await restoreAndGetUser(buyer)).memberUntil).toBe(getDayTime(50));
});

test('a cancellation after the backup holds', async () => {
  await server.sendNotification(
    'DID_CHANGE_RENEWAL_STATUS',
    setSignedDay(transaction, -1),
    {autoRenewStatus: 0},
  );
  expect((await restoreAndGetUser(buyer)).subscription.willRenew).toBe(false);
});

test('a subscription that moved to another account after the backup stays there', async () => {
  await buyer.client.delete('/me').expect(200);
  await server.sendTransaction(otherAccount, transaction);
  expect((await restoreAndGetUser(otherAccount)).memberUntil).toBe(
    getDayTime(20),
  );
});

test('an account that is newer than the backup can restore its purchase', async () => {
  const newAccount = await server.createAccount();
  const newTransaction = buildFirstTransaction(newAccount.id, 0, 30);
  await server.sendTransaction(newAccount, newTransaction);
  const account = await restoreAndSignIn(newAccount);
  const {body} = await server.sendTransaction(account, newTransaction);
  expect(body.memberUntil).toBe(getDayTime(30));
});
