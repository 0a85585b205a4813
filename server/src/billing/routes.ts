import {z} from 'zod';

import {defineRoute} from '../http/route';
import {userSchema} from '../users/schemas';
import {getUser} from '../users/service';
import {
  appleNotificationSchema,
  googleNotificationSchema,
  purchaseSchema,
  storeListSchema,
  storeNameSchema,
} from './schemas';
import {acceptNotification, acceptPurchase} from './service';

const STORE_ERRORS = {
  501: 'store_not_configured: the server has no settings for the store.',
  503: 'store_unavailable: the store did not answer. Retry later.',
};

const NOTIFICATION_ROUTE = {
  method: 'post',
  access: 'public',
  maxRequestsPerMinute: 600,
  response: z.object({}),
  errors: {
    401: 'invalid_notification: the store did not sign the request.',
    ...STORE_ERRORS,
  },
} as const;

export const BILLING_ROUTES = [
  defineRoute({
    operationId: 'listStores',
    method: 'get',
    path: '/billing/stores',
    summary: 'List the stores whose purchases the server can verify.',
    access: 'user',
    maxRequestsPerMinute: 60,
    response: storeListSchema,
    handle: (_request, {stores}) => ({
      stores: storeNameSchema.options.filter(storeName => stores[storeName]),
    }),
  }),
  defineRoute({
    operationId: 'verifyPurchase',
    method: 'post',
    path: '/billing/purchases',
    summary: 'Verify a new or restored purchase and bind it to the user.',
    access: 'user',
    maxRequestsPerMinute: 60,
    maxRequestsPerHour: 300,
    body: purchaseSchema,
    response: userSchema,
    errors: {
      400: 'invalid_receipt: the store did not issue it for a membership of this app.',
      409: 'purchase_owned_by_another_account, or purchase_pending until it is paid.',
      ...STORE_ERRORS,
    },
    async handle({userId, body}, dependencies) {
      await acceptPurchase(dependencies, userId, body);
      const user = getUser({...dependencies, userId});
      if (user.isMember) {
        dependencies.phraseIndex.enqueueUpdate(userId);
      }
      return user;
    },
  }),
  defineRoute({
    ...NOTIFICATION_ROUTE,
    operationId: 'receiveAppleNotification',
    path: '/billing/notifications/apple',
    summary: 'Receive an App Store Server Notification, version 2.',
    body: appleNotificationSchema,
    async handle({body}, dependencies) {
      await acceptNotification(dependencies, 'apple', {
        payload: body.signedPayload,
      });
      return {};
    },
  }),
  defineRoute({
    ...NOTIFICATION_ROUTE,
    operationId: 'receiveGoogleNotification',
    path: '/billing/notifications/google',
    summary:
      'Receive a Google Play notification as an authenticated Pub/Sub push.',
    body: googleNotificationSchema,
    async handle({body, bodyStream: {headers}}, dependencies) {
      await acceptNotification(dependencies, 'google', {
        payload: body.message.data,
        authorization: headers.authorization,
      });
      return {};
    },
  }),
];
