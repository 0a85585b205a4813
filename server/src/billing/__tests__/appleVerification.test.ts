import {createAppStoreSigner} from '../../../dev/testing/appStoreSigner';
import {
  buildFirstTransaction,
  buildRefund,
  signer,
  startAppleServer,
} from './appleFixture';
import {getDayTime, getFailure, MONTHLY, NOW} from './billingFixture';

const otherSigner = createAppStoreSigner();
const {bundleId, appAppleId} = signer.config;
const APP_DATA = {bundleId, appAppleId, environment: 'Production'};

let server;
let account;
let transaction;

beforeAll(async () => {
  server = await startAppleServer();
});
beforeEach(async () => {
  account = await server.createAccount();
  transaction = buildFirstTransaction(account.id);
});
afterAll(() => server.close());

async function sendSignedPayload(payload) {
  return server.postNotification('apple', {
    signedPayload: await signer.signPayload({signedDate: NOW, ...payload}),
  });
}

function changeSegment(jws, segmentIndex, changes) {
  const segments = jws.split('.');
  const fields = JSON.parse(Buffer.from(segments[segmentIndex], 'base64url'));
  const segment = Buffer.from(JSON.stringify({...fields, ...changes}));
  return segments.with(segmentIndex, segment.toString('base64url')).join('.');
}

describe('a receipt', () => {
  test('makes the buyer a member until it expires', async () => {
    const {body} = await server.sendTransaction(account, transaction);
    expect(body).toMatchObject({
      memberUntil: getDayTime(20),
      subscription: {
        store: 'apple',
        productId: MONTHLY,
        status: 'active',
        expiresAt: getDayTime(20),
        willRenew: true,
      },
    });
  });

  test.each([
    ['another app', {bundleId: 'test.other'}],
    ['another product', {productId: 'other.monthly'}],
    ['a product that is no subscription', {type: 'Consumable'}],
    ['the Xcode environment', {environment: 'Xcode'}],
    [
      'a date when the certificate had expired',
      {signedDate: Date.UTC(2029, 0)},
    ],
  ])('of %s is refused', async (_name, changes) => {
    const response = await server.sendTransaction(account, {
      ...transaction,
      ...changes,
    });
    expect(getFailure(response)).toEqual([400, 'invalid_receipt']);
  });

  test.each([
    [
      'a changed expiry',
      jws => changeSegment(jws, 1, {expiresDate: getDayTime(900)}),
    ],
    ['no certificate chain', jws => changeSegment(jws, 0, {x5c: []})],
    [
      'no signature',
      jws => changeSegment(jws, 0, {alg: 'none'}).replace(/[^.]+$/, ''),
    ],
    ['no JWS structure', () => 'receipt'],
    [
      'another root certificate',
      () => otherSigner.signTransaction(transaction),
    ],
  ])('with %s is refused', async (_name, changeReceipt) => {
    const receipt = await changeReceipt(
      await signer.signTransaction(transaction),
    );
    const response = await account.sendReceipt('apple', receipt);
    expect(getFailure(response)).toEqual([400, 'invalid_receipt']);
  });
});

describe('the sandbox of App Review', () => {
  beforeEach(() => {
    transaction.environment = 'Sandbox';
  });

  test('grants membership by a receipt', async () => {
    const {body} = await server.sendTransaction(account, transaction);
    expect(body.memberUntil).toBe(getDayTime(20));
  });

  test('grants membership by a notification, which has no appAppleId', async () => {
    await server.sendNotification('SUBSCRIBED', transaction);
    expect((await account.getUser()).memberUntil).toBe(getDayTime(20));
  });

  test('cannot change a paid subscription with the same id', async () => {
    await server.sendTransaction(account, {
      ...transaction,
      environment: 'Production',
    });
    await server.sendNotification('REFUND', buildRefund(transaction, -1));
    expect((await account.getUser()).memberUntil).toBe(getDayTime(20));
  });
});

describe('a notification', () => {
  test('under another root certificate is refused', async () => {
    const response = await server.postNotification('apple', {
      signedPayload: await otherSigner.signNotification(
        'SUBSCRIBED',
        transaction,
      ),
    });
    expect(getFailure(response)).toEqual([401, 'invalid_notification']);
  });

  test('with a transaction under another root certificate is refused', async () => {
    const signedTransactionInfo =
      await otherSigner.signTransaction(transaction);
    const response = await sendSignedPayload({
      data: {...APP_DATA, signedTransactionInfo},
    });
    expect(getFailure(response)).toEqual([401, 'invalid_notification']);
  });

  test.each([{bundleId: 'test.other'}, {appAppleId: 1}])(
    'for the app %j is refused',
    async changes => {
      const response = await sendSignedPayload({
        data: {...APP_DATA, ...changes},
      });
      expect(getFailure(response)).toEqual([401, 'invalid_notification']);
    },
  );

  test.each([
    {notificationType: 'TEST', data: APP_DATA},
    {notificationType: 'RENEWAL_EXTENSION', summary: APP_DATA},
  ])(
    'of type $notificationType, without a transaction, gets 200',
    async payload => {
      expect((await sendSignedPayload(payload)).status).toBe(200);
    },
  );

  test('of another product gets 200 and grants nothing', async () => {
    const {status} = await server.sendNotification('SUBSCRIBED', {
      ...transaction,
      productId: 'other.monthly',
    });
    expect(status).toBe(200);
    expect((await account.getUser()).memberUntil).toBeNull();
  });
});
