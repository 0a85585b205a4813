import {randomUUID} from 'node:crypto';

import {pino} from 'pino';

import {startPlayServer} from '../../../dev/testing/startPlayServer';
import {createGoogleStore} from '../google/googleStore';
import {getDayTime, MONTHLY, NOW, startBillingServer} from './billingFixture';

const SUBSCRIPTION_RENEWED = 2;

const formatDay = day => new Date(getDayTime(day)).toISOString();

export const buildLineItem = (endDay, productId = MONTHLY) => ({
  productId,
  expiryTime: formatDay(endDay),
  autoRenewingPlan: {autoRenewEnabled: true},
});

export const buildPurchase = (accountId, changes = {}) => ({
  kind: 'androidpublisher#subscriptionPurchaseV2',
  startTime: formatDay(-10),
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  externalAccountIdentifiers: accountId && {
    obfuscatedExternalAccountId: accountId,
  },
  lineItems: [buildLineItem(20)],
  ...changes,
});

/** Starts the real server with the real Google verifier, against a loopback Google. */
export async function startGoogleServer() {
  const playServer = await startPlayServer();
  const logLines = [];
  const logger = pino({}, {write: line => logLines.push(line)});
  const createStore = (fetch, config = playServer.config) =>
    createGoogleStore(config, {logger, getTime: () => NOW}, fetch);
  const fetchSpy = vi.fn(playServer.fetch);
  const server = await startBillingServer({
    stores: {google: createStore(fetchSpy)},
    logger,
  });

  const signAuthorization = async (claims = {}, key = undefined) =>
    `Bearer ${await playServer.signPushToken({exp: NOW / 1000 + 3600, ...claims}, key)}`;
  const validAuthorization = await signAuthorization();

  function encodeMessage(fields) {
    const {packageName} = playServer.config;
    const notification = {
      version: '1.0',
      packageName,
      eventTimeMillis: String(NOW),
      ...fields,
    };
    return Buffer.from(JSON.stringify(notification)).toString('base64');
  }

  const buildPush = purchaseToken => ({
    payload: encodeMessage({
      subscriptionNotification: {
        version: '1.0',
        notificationType: SUBSCRIPTION_RENEWED,
        purchaseToken,
      },
    }),
    authorization: validAuthorization,
  });

  const sendPush = ({payload, authorization = validAuthorization}) =>
    server.postNotification(
      'google',
      {
        message: {data: payload, messageId: '1'},
        subscription: 'projects/test/subscriptions/play',
      },
      authorization ? {authorization} : {},
    );

  return {
    ...server,
    playServer,
    fetchSpy,
    logLines,
    createStore,
    signAuthorization,
    encodeMessage,
    buildPush,
    sendPush,
    sendNotification: purchaseToken => sendPush(buildPush(purchaseToken)),
    /** Returns the purchase token. */
    addPurchase(purchase) {
      const purchaseToken = `token.${randomUUID()}`;
      playServer.purchases.set(purchaseToken, purchase);
      return purchaseToken;
    },
    async close() {
      await server.close();
      await playServer.close();
    },
  };
}
