import {JWT} from 'google-auth-library';
import type {Logger} from 'pino';

import {ApiError} from '../../http/apiError';
import {SECOND_MS} from '../../time';
import {createInvalidReceiptError} from '../errors';
import {
  type SubscriptionPurchase,
  subscriptionPurchaseSchema,
} from './subscriptionPurchase';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 8 * SECOND_MS;
// A token is a path segment, so it must not be `..` or hold a slash.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

export interface PlayApiConfig {
  packageName: string;
  serviceAccount: {email: string; key: string};
}

/** A client of the Google Play Developer API. It uses the configured key only, never default credentials. */
export function createPlayApi(
  {packageName, serviceAccount}: PlayApiConfig,
  logger: Logger,
  fetchImplementation: typeof fetch,
) {
  const client = new JWT({
    ...serviceAccount,
    scopes: API_SCOPE,
    transporterOptions: {fetchImplementation, timeout: TIMEOUT_MS},
  });

  function reportFailure(reason: string): ApiError {
    logger.error({reason}, 'Google Play request failed');
    return new ApiError(503, 'store_unavailable', 'Google Play request failed');
  }

  // The library's errors hold URLs and tokens, so none of them is passed on.
  async function sendRequest(method: 'GET' | 'POST', path: string) {
    await client.getAccessToken().catch(() => {
      throw reportFailure('No access token for the service account');
    });
    const url = `${API_URL}/applications/${packageName}/purchases/${path}`;
    return client
      .request({method, url, validateStatus: () => true})
      .catch(() => {
        throw reportFailure('No response');
      });
  }

  return {
    /** Returns null for a subscription that expired more than 60 days ago. */
    async getSubscription(
      purchaseToken: string,
    ): Promise<SubscriptionPurchase | null> {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
        throw createInvalidReceiptError('it is not a purchase token');
      }
      const {status, data} = await sendRequest(
        'GET',
        `subscriptionsv2/tokens/${purchaseToken}`,
      );
      switch (status) {
        case 200:
          return subscriptionPurchaseSchema.parse(data);
        case 410:
          return null;
        case 400:
        case 404:
          throw createInvalidReceiptError('Google Play has no such purchase');
        default:
          throw reportFailure(`Status ${status} for a subscription query`);
      }
    },

    async acknowledgeSubscription(
      productId: string,
      purchaseToken: string,
    ): Promise<void> {
      const {ok, status} = await sendRequest(
        'POST',
        `subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`,
      );
      if (!ok) {
        throw reportFailure(`Status ${status} for an acknowledgement`);
      }
    },
  };
}
