import {errors, jwtVerify, SignJWT} from 'jose';

import {MINUTE_MS, SECOND_MS} from '../time';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';
const MAX_VERIFIED_TOKEN_COUNT = 50_000;

interface Claims {
  sid: string;
  /** In Unix seconds. */
  exp: number;
}

/** Web Crypto verifies in the thread pool, which takes longer than most handlers. */
const verifiedTokens = new Map<string, Claims & {authSecret: string}>();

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

async function verifyClaims(
  authSecret: string,
  accessToken: string,
  now: number,
): Promise<Claims | null> {
  try {
    const {payload} = await jwtVerify<Claims>(
      accessToken,
      Buffer.from(authSecret),
      {
        algorithms: [ALGORITHM],
        requiredClaims: ['sid', 'exp'],
        currentDate: new Date(now),
      },
    );
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}

/** Resolves with the session id of `accessToken`, or with null if it is invalid or expired. */
export async function verifyAccessToken(
  authSecret: string,
  accessToken: string,
  now: number,
): Promise<string | null> {
  const cached = verifiedTokens.get(accessToken);
  if (cached?.authSecret === authSecret) {
    return now < cached.exp * SECOND_MS ? cached.sid : null;
  }
  const claims = await verifyClaims(authSecret, accessToken, now);
  if (!claims) {
    return null;
  }
  if (verifiedTokens.size >= MAX_VERIFIED_TOKEN_COUNT) {
    verifiedTokens.clear();
  }
  verifiedTokens.set(accessToken, {...claims, authSecret});
  return claims.sid;
}
