import {createTokenVerifier} from './identityToken';
import type {GoogleProvider, ProviderDependencies} from './types';

export const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
export const GOOGLE_ISSUERS = [
  'https://accounts.google.com',
  'accounts.google.com',
];

export function createGoogleProvider(
  webClientId: string,
  dependencies: ProviderDependencies,
): GoogleProvider {
  const verifyToken = createTokenVerifier(
    {
      keySetUrl: GOOGLE_KEY_SET_URL,
      issuer: GOOGLE_ISSUERS,
      audience: webClientId,
    },
    dependencies,
  );
  return {
    async verifyToken(identityToken) {
      const {subject, email, hostedDomain} = await verifyToken(identityToken);
      return {
        provider: 'google',
        subject,
        email,
        // Google verifies a mailbox that it does not host only once, at registration.
        isEmailAuthoritative: Boolean(
          hostedDomain || email?.endsWith('@gmail.com'),
        ),
        refreshToken: null,
      };
    },
  };
}
