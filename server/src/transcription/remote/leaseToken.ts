import {jwtVerify, SignJWT} from 'jose';

import {HOUR_MS} from '../../time';

export const LEASE_LIFETIME_MS = HOUR_MS;
const ALGORITHM = 'HS256';
/** Distinguishes these tokens from access tokens, which have the same key. */
const AUDIENCE = 'transcription-worker';

export function signLeaseToken(
  authSecret: string,
  leaseId: string,
  now: number,
): Promise<string> {
  return new SignJWT({sub: leaseId, aud: AUDIENCE})
    .setProtectedHeader({alg: ALGORITHM})
    .setExpirationTime(new Date(now + LEASE_LIFETIME_MS))
    .sign(Buffer.from(authSecret));
}

/** Resolves with the lease id of `token`, or with null if it is invalid or expired. */
export async function verifyLeaseToken(
  authSecret: string,
  token: string,
  now: number,
): Promise<string | null> {
  const result = await jwtVerify(token, Buffer.from(authSecret), {
    algorithms: [ALGORITHM],
    audience: AUDIENCE,
    currentDate: new Date(now),
  }).catch(() => null);
  return result?.payload.sub ?? null;
}
