import {type ApiClient, type ApiSchemas, createApiClient} from '@core/api';
import type {Platform} from '@core/platform';

import {createSessionStore} from './sessionStore';
import type {Session} from './types';

export function createSession(platform: Platform): {
  api: ApiClient;
  session: Session;
} {
  const sessionStore = createSessionStore(platform);
  const api = createApiClient(platform, sessionStore);
  const {store, restore, continueAsGuest, updateUser, removeStoredUser} =
    sessionStore;

  async function completeProviderSignIn({
    user,
    ...tokens
  }: ApiSchemas['Credentials']): Promise<void> {
    // A provider can answer long after the learner has signed in another way.
    if (sessionStore.getUserId() === null) {
      await sessionStore.signIn(user, tokens);
    }
  }

  const session: Session = {
    store,
    restore,
    continueAsGuest,
    updateUser,
    removeStoredUser,

    requestCode: (email, lang) =>
      api.requestPublic('post', '/auth/code/request', {body: {email, lang}}),

    async verifyCode(email, code) {
      const {user, ...tokens} = await api.requestPublic(
        'post',
        '/auth/code/verify',
        {body: {email, code}},
      );
      await sessionStore.signIn(user, tokens);
    },

    signInWithApple: body =>
      api
        .requestPublic('post', '/auth/apple', {body})
        .then(completeProviderSignIn),

    signInWithGoogle: body =>
      api
        .requestPublic('post', '/auth/google', {body})
        .then(completeProviderSignIn),

    async signOut() {
      const refreshToken = sessionStore.getTokens()?.refreshToken;
      await sessionStore.signOut();
      if (refreshToken) {
        // If this fails, the server's session expires unused: its tokens are deleted.
        api
          .requestPublic('post', '/auth/sign-out', {body: {refreshToken}})
          .catch(() => undefined);
      }
    },
  };
  return {api, session};
}
