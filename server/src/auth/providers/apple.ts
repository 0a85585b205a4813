import {createHash, createPrivateKey} from 'node:crypto';

import {SignJWT} from 'jose';
import {z} from 'zod';

import {MINUTE_MS, SECOND_MS} from '../../time';
import type {ProviderConfig} from './config';
import {createInvalidTokenError, createUnavailableError} from './errors';
import {createTokenVerifier} from './identityToken';
import type {AppleProvider, ProviderDependencies} from './types';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;
/** With 5 s for the key set, this stays below the app's timeout of 15 s. */
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

const errorResponseSchema = z.object({error: z.string()});
const tokenResponseSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

export function createAppleProvider(
  {
    clientId,
    teamId,
    keyId,
    privateKey,
  }: NonNullable<ProviderConfig['appleSignIn']>,
  dependencies: ProviderDependencies,
): AppleProvider {
  const {getTime, fetchImplementation} = dependencies;
  const signingKey = createPrivateKey(privateKey);
  const verifyToken = createTokenVerifier(
    {
      keySetUrl: `${APPLE_ORIGIN}/auth/keys`,
      issuer: APPLE_ORIGIN,
      audience: clientId,
    },
    dependencies,
  );

  function signClientSecret(): Promise<string> {
    return new SignJWT({iss: teamId, sub: clientId, aud: APPLE_ORIGIN})
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuedAt(new Date(getTime()))
      .setExpirationTime(new Date(getTime() + CLIENT_SECRET_LIFETIME_MS))
      .sign(signingKey);
  }

  /** Resolves with the JSON body, or with null if it is empty or the grant is no longer valid. */
  async function postForm(
    path: string,
    fields: Record<string, string>,
  ): Promise<unknown> {
    const response = await fetchImplementation(APPLE_ORIGIN + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => {
      throw createUnavailableError(`request to ${path} failed`);
    });
    const body: unknown = await response.json().catch(() => null);
    if (response.ok) {
      return body;
    }
    const errorCode = errorResponseSchema.safeParse(body).data?.error;
    if (errorCode === 'invalid_grant') {
      return null;
    }
    throw createUnavailableError(
      `${path} answered ${errorCode ?? response.status}`,
    );
  }

  return {
    async verifyCredential({identityToken, authorizationCode, nonce}) {
      const claims = await verifyToken(identityToken);
      if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
        throw createInvalidTokenError('nonce does not match');
      }
      // Apple accepts a code once, so the exchange also refuses a replayed request.
      const tokens = tokenResponseSchema.safeParse(
        await postForm('/auth/token', {
          grant_type: 'authorization_code',
          code: authorizationCode,
        }),
      ).data;
      if (!tokens) {
        throw createInvalidTokenError('authorizationCode is expired or used');
      }
      if ((await verifyToken(tokens.id_token)).subject !== claims.subject) {
        throw createInvalidTokenError('authorizationCode has another subject');
      }
      return {
        provider: 'apple',
        subject: claims.subject,
        email: claims.email,
        isEmailAuthoritative: true,
        refreshToken: tokens.refresh_token,
      };
    },
    async revokeToken(refreshToken) {
      await postForm('/auth/revoke', {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
