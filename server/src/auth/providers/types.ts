export interface Identity {
  provider: 'apple' | 'google';
  /** The provider's permanent id of the user. */
  subject: string;
  /** Null unless the provider has verified it. */
  email: string | null;
  /** False if the mailbox may have changed owner since the verification. */
  isEmailAuthoritative: boolean;
  refreshToken: string | null;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

export interface AppleProvider {
  verifyCredential(credential: AppleCredential): Promise<Identity>;
  revokeToken(refreshToken: string): Promise<void>;
}

export interface GoogleProvider {
  verifyToken(identityToken: string): Promise<Identity>;
}

/** A provider is null if it is not configured. */
export interface IdentityProviders {
  apple: AppleProvider | null;
  google: GoogleProvider | null;
}

export interface ProviderDependencies {
  getTime(): number;
  fetchImplementation: typeof fetch;
}
