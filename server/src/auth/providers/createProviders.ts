import {createAppleProvider} from './apple';
import type {ProviderConfig} from './config';
import {createGoogleProvider} from './google';
import type {IdentityProviders, ProviderDependencies} from './types';

export function createIdentityProviders(
  {appleSignIn, googleWebClientId}: ProviderConfig,
  dependencies: ProviderDependencies,
): IdentityProviders {
  return {
    apple: appleSignIn && createAppleProvider(appleSignIn, dependencies),
    google: googleWebClientId
      ? createGoogleProvider(googleWebClientId, dependencies)
      : null,
  };
}
