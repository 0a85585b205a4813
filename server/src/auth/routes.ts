import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {defineRoute} from '../http/route';
import {findOrCreateUser} from '../users/repository';
import {getUser} from '../users/service';
import {consumeCode, sendCode} from './codeService';
import {linkIdentity} from './identityService';
import {requireProvider} from './providers/errors';
import {
  appleCredentialSchema,
  codeReceiptSchema,
  codeRequestSchema,
  codeVerificationSchema,
  credentialsSchema,
  googleCredentialSchema,
  refreshTokenSchema,
  tokenPairSchema,
} from './schemas';
import {refreshSession, revokeSession, startSession} from './sessionService';

const PROVIDER_ERRORS = {
  400: '`invalid_identity_token` or `invalid_request`.',
  403: '`email_not_verified` or `email_code_required`.',
  503: '`provider_not_configured` or `provider_unavailable`.',
};

async function issueCredentials(dependencies: Dependencies, userId: string) {
  const user = getUser({...dependencies, userId});
  return {...(await startSession(dependencies, userId)), user};
}

export const AUTH_ROUTES = [
  defineRoute({
    operationId: 'requestCode',
    method: 'post',
    path: '/auth/code/request',
    summary: 'Mail a sign-in code.',
    access: 'public',
    maxRequestsPerMinute: 10,
    maxRequestsPerHour: 60,
    body: codeRequestSchema,
    response: codeReceiptSchema,
    errors: {
      429: '`resend_too_soon`, `too_many_codes` or `rate_limited`, with a Retry-After header.',
      503: '`mail_not_sent`.',
    },
    handle: ({body}, dependencies) =>
      sendCode(dependencies, body.email, body.lang),
  }),
  defineRoute({
    operationId: 'verifyCode',
    method: 'post',
    path: '/auth/code/verify',
    summary: 'Sign in with a code. The first sign-in creates the account.',
    access: 'public',
    maxRequestsPerMinute: 30,
    body: codeVerificationSchema,
    response: credentialsSchema,
    errors: {
      400: '`code_incorrect`, `code_expired`, `too_many_attempts` or `invalid_request`.',
    },
    handle({body}, dependencies) {
      const {database, getTime} = dependencies;
      consumeCode(dependencies, body.email, body.code);
      const {id} = findOrCreateUser(database, body.email, getTime());
      return issueCredentials(dependencies, id);
    },
  }),
  defineRoute({
    operationId: 'signInWithApple',
    method: 'post',
    path: '/auth/apple',
    summary:
      'Sign in with Apple. The first sign-in links or creates the account.',
    access: 'public',
    maxRequestsPerMinute: 30,
    body: appleCredentialSchema,
    response: credentialsSchema,
    errors: PROVIDER_ERRORS,
    async handle({body}, dependencies) {
      const provider = requireProvider(dependencies.identityProviders.apple);
      const identity = await provider.verifyCredential(body);
      return issueCredentials(
        dependencies,
        linkIdentity(dependencies, identity),
      );
    },
  }),
  defineRoute({
    operationId: 'signInWithGoogle',
    method: 'post',
    path: '/auth/google',
    summary:
      'Sign in with Google. The first sign-in links or creates the account.',
    access: 'public',
    maxRequestsPerMinute: 30,
    body: googleCredentialSchema,
    response: credentialsSchema,
    errors: PROVIDER_ERRORS,
    async handle({body}, dependencies) {
      const provider = requireProvider(dependencies.identityProviders.google);
      const identity = await provider.verifyToken(body.identityToken);
      return issueCredentials(
        dependencies,
        linkIdentity(dependencies, identity),
      );
    },
  }),
  defineRoute({
    operationId: 'refreshSession',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens.',
    access: 'public',
    maxRequestsPerMinute: 120,
    body: refreshTokenSchema,
    response: tokenPairSchema,
    errors: {401: '`session_expired` or `token_reused`.'},
    handle: ({body}, dependencies) =>
      refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the session of a refresh token, if it exists.',
    access: 'public',
    maxRequestsPerMinute: 60,
    body: refreshTokenSchema,
    response: z.object({}),
    handle({body}, {database}) {
      revokeSession(database, body.refreshToken);
      return {};
    },
  }),
];
