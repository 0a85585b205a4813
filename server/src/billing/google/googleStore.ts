import type {Dependencies} from '../../dependencies';
import {ApiError} from '../../http/apiError';
import type {Store} from '../types';
import {createPlayApi, type PlayApiConfig} from './playApi';
import {
  createPushAuthenticator,
  findPurchaseToken,
  type PushConfig,
} from './pushMessage';
import {readTransaction} from './subscriptionPurchase';

export type GoogleStoreConfig = PlayApiConfig & PushConfig;

/** A token and a notification only name a subscription. Its state always comes from the API. */
export function createGoogleStore(
  config: GoogleStoreConfig,
  {logger, getTime}: Pick<Dependencies, 'logger' | 'getTime'>,
  fetchImplementation: typeof fetch,
): Store {
  const playApi = createPlayApi(config, logger, fetchImplementation);
  const authenticatePush = createPushAuthenticator(
    config,
    getTime,
    fetchImplementation,
  );
  let lastReportedAt = 0;

  async function queryPurchase(purchaseToken: string) {
    const now = getTime();
    // Unique and taken before the request, so that a slow response cannot replace a later one.
    lastReportedAt = Math.max(now, lastReportedAt + 1);
    const query = {purchaseToken, now, reportedAt: lastReportedAt};
    const purchase = await playApi.getSubscription(purchaseToken);
    return {
      transaction: purchase && readTransaction(purchase, query),
      isPending: purchase?.subscriptionState === 'SUBSCRIPTION_STATE_PENDING',
      needsAcknowledgement:
        purchase?.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' &&
        purchase.subscriptionState !== 'SUBSCRIPTION_STATE_EXPIRED',
    };
  }

  return {
    async verifyReceipt(purchaseToken) {
      const {transaction, isPending} = await queryPurchase(purchaseToken);
      if (isPending) {
        throw new ApiError(409, 'purchase_pending', 'The payment is pending');
      }
      return transaction;
    },

    async verifyNotification({payload, authorization}) {
      await authenticatePush(authorization);
      const purchaseToken = findPurchaseToken(payload, config.packageName);
      if (purchaseToken === null) {
        return null;
      }
      const {transaction, needsAcknowledgement} =
        await queryPurchase(purchaseToken);
      if (!transaction) {
        return null;
      }
      const acknowledgePurchase = () =>
        playApi.acknowledgeSubscription(transaction.productId, purchaseToken);
      return needsAcknowledgement
        ? {transaction, acknowledgePurchase}
        : {transaction};
    },
  };
}
