import {errors, jwtVerify, SignJWT} from 'jose';

import {MINUTE_MS} from '../time';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

export function signAccessToken(
  authSecret: string,
  sessionId: string,
  now: number,
): Promise<string> {
  return new SignJWT({sid: sessionId})
    .setProtectedHeader({alg: ALGORITHM})
    .setExpirationTime(new Date(now + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(authSecret));
}

/** Resolves with the session id of `accessToken`, or with null if it is invalid or expired. */
export async function verifyAccessToken(
  authSecret: string,
  accessToken: string,
  now: number,
): Promise<string | null> {
  try {
    const {payload} = await jwtVerify<{sid: string}>(
      accessToken,
      Buffer.from(authSecret),
      {
        algorithms: [ALGORITHM],
        requiredClaims: ['sid', 'exp'],
        currentDate: new Date(now),
      },
    );
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
