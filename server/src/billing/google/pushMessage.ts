import {createRemoteJWKSet, customFetch, jwtVerify} from 'jose';
import {z} from 'zod';

import {GOOGLE_ISSUERS, GOOGLE_KEY_SET_URL} from '../../auth/providers/google';
import {createInvalidNotificationError} from '../errors';

const SUBSCRIPTION_PRODUCT_TYPE = 1;

export interface PushConfig {
  pushAudience: string;
  pushEmail: string;
}

/** Creates a function that throws unless its Authorization header comes from the configured Pub/Sub subscription. */
export function createPushAuthenticator(
  {pushAudience, pushEmail}: PushConfig,
  getTime: () => number,
  fetchImplementation: typeof fetch,
) {
  const keySet = createRemoteJWKSet(new URL(GOOGLE_KEY_SET_URL), {
    [customFetch]: fetchImplementation,
  });

  return async (authorization = ''): Promise<void> => {
    const token = authorization.replace(/^Bearer /i, '');
    const {payload} = await jwtVerify(token, keySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: pushAudience,
      requiredClaims: ['exp'],
      currentDate: new Date(getTime()),
    }).catch(() => {
      throw createInvalidNotificationError('the token failed verification');
    });
    // Any Google service account can get a token for any audience.
    if (payload.email !== pushEmail || payload.email_verified !== true) {
      throw createInvalidNotificationError('email is not the push account');
    }
  };
}

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z.object({purchaseToken: z.string()}).optional(),
  voidedPurchaseNotification: z
    .object({purchaseToken: z.string(), productType: z.int()})
    .optional(),
});

function decodeNotification(data: string) {
  try {
    return developerNotificationSchema.parse(
      JSON.parse(Buffer.from(data, 'base64').toString()),
    );
  } catch {
    return null;
  }
}

/** Returns null unless the base64 `data` of a message is about a subscription of `packageName`. */
export function findPurchaseToken(
  data: string,
  packageName: string,
): string | null {
  const notification = decodeNotification(data);
  if (notification?.packageName !== packageName) {
    return null;
  }
  const voidedPurchase = notification.voidedPurchaseNotification;
  if (voidedPurchase?.productType === SUBSCRIPTION_PRODUCT_TYPE) {
    return voidedPurchase.purchaseToken;
  }
  return notification.subscriptionNotification?.purchaseToken ?? null;
}
