import {randomUUID} from 'node:crypto';

import {createAppStoreSigner} from '../../../dev/testing/appStoreSigner';
import {getDayTime, MONTHLY, startBillingServer} from './billingFixture';

export const signer = createAppStoreSigner();

/** Builds a transaction of the subscription of `previous`, signed at its purchase. */
export function buildNextTransaction(previous, startDay, endDay) {
  return {
    ...previous,
    transactionId: randomUUID(),
    purchaseDate: getDayTime(startDay),
    signedDate: getDayTime(startDay),
    expiresDate: getDayTime(endDay),
  };
}

export function buildFirstTransaction(
  appAccountToken,
  startDay = -10,
  endDay = 20,
) {
  return buildNextTransaction(
    {originalTransactionId: randomUUID(), productId: MONTHLY, appAccountToken},
    startDay,
    endDay,
  );
}

export const setSignedDay = (transaction, day) => ({
  ...transaction,
  signedDate: getDayTime(day),
});

export const buildRefund = (transaction, day) => ({
  ...setSignedDay(transaction, day),
  revocationDate: getDayTime(day),
});

export async function startAppleServer(config = {}) {
  const server = await startBillingServer({
    config: {appStore: signer.config, ...config},
    stores: undefined,
  });
  return {
    ...server,
    sendTransaction: async (account, transaction) =>
      account.sendReceipt('apple', await signer.signTransaction(transaction)),
    sendNotification: async (type, transaction, renewal) =>
      server.postNotification('apple', {
        signedPayload: await signer.signNotification(
          type,
          transaction,
          renewal,
        ),
      }),
  };
}
