import {createHash, randomBytes} from 'node:crypto';

import {v7 as createUuid} from 'uuid';

import type {Database} from '../database/database';
import type {Dependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {DAY_MS} from '../time';
import {signAccessToken, verifyAccessToken} from './accessToken';
import type {TokenPair} from './schemas';
import {
  deleteReplacedTokensUpTo,
  deleteSession,
  deleteSessionsUpTo,
  findRefreshToken,
  findSession,
  insertRefreshToken,
  insertSession,
  recordTokenUse,
} from './sessionRepository';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
const REFRESH_TOKEN_BYTES = 32;

function hashToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

function createRefreshToken(
  database: Database,
  sessionId: string,
  parentTokenHash: string | null,
  createdAt: number,
): string {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  const tokenHash = hashToken(refreshToken);
  insertRefreshToken(database, {
    tokenHash,
    sessionId,
    parentTokenHash,
    createdAt,
  });
  return refreshToken;
}

export async function startSession(
  {config, database, getTime}: Dependencies,
  userId: string,
): Promise<TokenPair> {
  const now = getTime();
  const sessionId = createUuid();
  const refreshToken = database.write(() => {
    insertSession(database, sessionId, userId, now);
    return createRefreshToken(database, sessionId, null, now);
  });
  const accessToken = await signAccessToken(config.authSecret, sessionId, now);
  return {accessToken, refreshToken};
}

/**
 * Exchanges `presentedToken` for a new pair. A token stays valid until one of
 * its successors is used, so a client can retry after a lost response. Any
 * other reuse means that the token was copied, and revokes the session.
 */
export async function refreshSession(
  {config, database, getTime}: Dependencies,
  presentedToken: string,
): Promise<TokenPair> {
  const now = getTime();
  const expiryThreshold = now - SESSION_IDLE_TIMEOUT_MS;
  deleteSessionsUpTo(database, expiryThreshold);

  const token = findRefreshToken(database, hashToken(presentedToken));
  if (!token) {
    throw new ApiError(
      401,
      'session_expired',
      'refreshToken is unknown, expired or revoked',
    );
  }
  const {sessionId, tokenHash, parentTokenHash, lastUsedTokenHash} = token;
  const isFirstUse = parentTokenHash === lastUsedTokenHash;
  const isRetry = tokenHash === lastUsedTokenHash;
  if (!isFirstUse && !isRetry) {
    deleteSession(database, sessionId);
    throw new ApiError(
      401,
      'token_reused',
      'refreshToken was already replaced',
    );
  }

  const refreshToken = database.write(() => {
    recordTokenUse(database, token, now);
    deleteReplacedTokensUpTo(database, token, expiryThreshold);
    return createRefreshToken(database, sessionId, tokenHash, now);
  });
  const accessToken = await signAccessToken(config.authSecret, sessionId, now);
  return {accessToken, refreshToken};
}

export function revokeSession(database: Database, refreshToken: string): void {
  const token = findRefreshToken(database, hashToken(refreshToken));
  if (token) {
    deleteSession(database, token.sessionId);
  }
}

/** Resolves with the id of the user whose access token is in `authorizationHeader`. */
export async function authenticateUser(
  {config, database, getTime}: Dependencies,
  authorizationHeader = '',
): Promise<string> {
  const accessToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1] ?? '';
  const sessionId = await verifyAccessToken(
    config.authSecret,
    accessToken,
    getTime(),
  );
  const session = sessionId === null ? null : findSession(database, sessionId);
  if (!session) {
    throw new ApiError(
      401,
      'unauthorized',
      'Access token is missing, expired or revoked',
    );
  }
  return session.userId;
}
