import {buildFirstTransaction, startAppleServer} from './appleFixture';
import {getDayTime, getFailure, NOW} from './billingFixture';
import {startOcspServer} from './ocspFixture';

let ocspServer;
let server;
let account;
let transaction;

beforeEach(async () => {
  // The library reads the system clock for its online checks.
  vi.useFakeTimers({toFake: ['Date'], now: NOW});
  ocspServer = await startOcspServer('good');
  server = await startAppleServer({appStore: ocspServer.signer.config});
  account = await server.createAccount();
  transaction = buildFirstTransaction(account.id);
});

afterEach(async () => {
  await server.close();
  await ocspServer.close();
  vi.useRealTimers();
});

async function sendReceipt() {
  return account.sendReceipt(
    'apple',
    await ocspServer.signer.signTransaction(transaction),
  );
}

test('a receipt whose certificates are not revoked is accepted', async () => {
  expect((await sendReceipt()).body.memberUntil).toBe(getDayTime(20));
});

test('a receipt under a revoked certificate is refused', async () => {
  ocspServer.setStatus('revoked');
  expect(getFailure(await sendReceipt())).toEqual([400, 'invalid_receipt']);
});

describe('while the OCSP responder is down', () => {
  beforeEach(() => ocspServer.setStatus('unavailable'));

  test('a receipt gets an error that the app retries', async () => {
    expect(getFailure(await sendReceipt())).toEqual([503, 'store_unavailable']);
  });

  test('a notification gets an error that Apple retries', async () => {
    const response = await server.postNotification('apple', {
      signedPayload: await ocspServer.signer.signNotification(
        'SUBSCRIBED',
        transaction,
      ),
    });
    expect(getFailure(response)).toEqual([503, 'store_unavailable']);
  });
});
