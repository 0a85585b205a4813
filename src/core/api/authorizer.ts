import {isUnauthorizedError, NetworkError, SignInRequiredError} from './errors';
import type {CredentialStore, SendRequest, TokenPair} from './types';

/** Returns a function that runs a request with a user's access token. */
export function createAuthorizer(
  credentials: CredentialStore,
  requestPublic: SendRequest,
) {
  const pendingRefreshes = new Map<TokenPair, Promise<void>>();

  function requireTokens(userId: string | null): TokenPair {
    if (userId === null || credentials.getUserId() !== userId) {
      throw new SignInRequiredError();
    }
    const tokens = credentials.getTokens();
    if (!tokens) {
      // Callers retry after a NetworkError, which suits this temporary failure.
      throw new NetworkError(
        'Tokens are unavailable while the keychain is locked',
      );
    }
    return tokens;
  }

  async function refreshTokens(tokens: TokenPair): Promise<void> {
    try {
      const newTokens = await requestPublic('post', '/auth/refresh', {
        body: {refreshToken: tokens.refreshToken},
      });
      await credentials.replaceTokens(tokens, newTokens);
    } catch (error) {
      if (!isUnauthorizedError(error)) {
        throw error;
      }
      await credentials.forceSignOut(tokens);
    }
  }

  function shareRefresh(tokens: TokenPair): Promise<void> {
    const refresh =
      pendingRefreshes.get(tokens) ??
      refreshTokens(tokens).finally(() => pendingRefreshes.delete(tokens));
    pendingRefreshes.set(tokens, refresh);
    return refresh;
  }

  return async function sendAsUser<Result>(
    userId: string | null,
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    if (userId !== null && !credentials.getTokens()) {
      await credentials.reloadTokens();
    }
    const tokens = requireTokens(userId);
    try {
      return await send(tokens.accessToken);
    } catch (error) {
      if (!isUnauthorizedError(error)) {
        throw error;
      }
    }

    // A concurrent call may have completed the refresh already.
    if (credentials.getTokens() === tokens) {
      await shareRefresh(tokens);
    }
    const newTokens = requireTokens(userId);
    try {
      return await send(newTokens.accessToken);
    } catch (error) {
      if (isUnauthorizedError(error)) {
        await credentials.forceSignOut(newTokens);
        throw new SignInRequiredError();
      }
      throw error;
    }
  };
}
