import {defineRoute} from '../http/route';
import {settingsUpdateSchema, userSchema} from './schemas';
import {changeSettings, getUser} from './service';

export const USER_ROUTES = [
  defineRoute({
    operationId: 'getCurrentUser',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user and their study settings.',
    access: 'user',
    maxRequestsPerMinute: 120,
    response: userSchema,
    handle: ({userId}, dependencies) => getUser({...dependencies, userId}),
  }),
  defineRoute({
    operationId: 'updateSettings',
    method: 'patch',
    path: '/me',
    summary: 'Change the study settings that the body names.',
    access: 'user',
    maxRequestsPerMinute: 120,
    body: settingsUpdateSchema,
    response: userSchema,
    handle({userId, body}, dependencies) {
      const scope = {...dependencies, userId};
      changeSettings(scope, dependencies.jobQueue, body);
      return getUser(scope);
    },
  }),
];
