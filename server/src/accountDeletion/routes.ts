import {z} from 'zod';

import {defineRoute} from '../http/route';
import {isUserDeleted, markUserDeleted} from './repository';

export const ACCOUNT_DELETION_ROUTES = [
  defineRoute({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/me',
    summary:
      'Delete the account. Access ends at once, and its data is purged in the background.',
    access: 'user',
    maxRequestsPerMinute: 10,
    response: z.object({}),
    handle({userId}, {database, accountCleaner}) {
      markUserDeleted({database, userId});
      void accountCleaner.runCleanup();
      return {};
    },
  }),
  defineRoute({
    operationId: 'getDeletionStatus',
    method: 'post',
    path: '/auth/deletion-status',
    summary:
      'Tell a signed-out device whether an account whose data it holds was deleted.',
    access: 'public',
    maxRequestsPerMinute: 120,
    body: z.object({userId: z.uuid()}),
    response: z.object({isDeleted: z.boolean()}),
    handle: ({body}, {database}) => ({
      isDeleted: isUserDeleted({database, userId: body.userId}),
    }),
  }),
];
