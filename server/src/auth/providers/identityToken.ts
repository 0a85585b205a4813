import {
  createRemoteJWKSet,
  customFetch,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import {z} from 'zod';

import {emailSchema} from '../schemas';
import {createInvalidTokenError, createUnavailableError} from './errors';
import type {ProviderDependencies} from './types';

const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema.nullable().catch(null),
  // Apple sends either a boolean or a string.
  email_verified: z.literal([true, 'true']).nullable().catch(null),
  nonce: z.string().optional(),
  hd: z.string().optional(),
});

interface TokenIssuer {
  keySetUrl: string;
  issuer: string | string[];
  audience: string;
}

/** Creates a function that checks the signature, issuer, audience and expiry of an OpenID Connect token. */
export function createTokenVerifier(
  {keySetUrl, issuer, audience}: TokenIssuer,
  {getTime, fetchImplementation}: ProviderDependencies,
) {
  const keySet = createRemoteJWKSet(new URL(keySetUrl), {
    [customFetch]: fetchImplementation,
  });

  const getKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      const isTokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenAtFault
        ? error
        : createUnavailableError(`request to ${keySetUrl} failed`);
    });

  return async function verifyToken(identityToken: string) {
    const {payload} = await jwtVerify(identityToken, getKey, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['exp'],
      currentDate: new Date(getTime()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError
        ? createInvalidTokenError(error.code)
        : error;
    });
    const claims = claimsSchema.safeParse(payload).data;
    if (!claims) {
      throw createInvalidTokenError('claims are malformed');
    }
    return {
      subject: claims.sub,
      email: claims.email_verified ? claims.email : null,
      nonce: claims.nonce,
      hostedDomain: claims.hd,
    };
  };
}
