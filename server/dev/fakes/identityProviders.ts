import type {Identity, IdentityProviders} from '../../src/auth/providers/types';
import {emailSchema} from '../../src/auth/schemas';

function createIdentity(
  provider: Identity['provider'],
  identityToken: string,
): Identity {
  return {
    provider,
    subject: identityToken,
    email: emailSchema.safeParse(identityToken).data ?? null,
    isEmailAuthoritative: true,
    refreshToken: provider === 'apple' ? identityToken : null,
  };
}

/** Takes an email address as the identity token. Any other text is an identity without a verified email. */
export const FAKE_IDENTITY_PROVIDERS: IdentityProviders = {
  apple: {
    verifyCredential: async ({identityToken}) =>
      createIdentity('apple', identityToken),
    revokeToken: async () => undefined,
  },
  google: {
    verifyToken: async identityToken => createIdentity('google', identityToken),
  },
};
