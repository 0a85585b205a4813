import type {ComponentType} from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The random value whose SHA-256 is in `identityToken`. */
  nonce: string;
}

export interface AppleButtonProps {
  color: 'black' | 'white';
  height: number;
  onPress(): void;
}

export interface AppleSignIn {
  /** The system's own button, which has its logo and label. */
  Button: ComponentType<AppleButtonProps>;
  /** Resolves with null if the learner cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

export interface GoogleSignIn {
  /** Checks for Google Play services without the network. Some systems never answer. */
  hasServices(): Promise<boolean>;
  /** Resolves with null if the learner cancels. */
  requestCredential(): Promise<{identityToken: string} | null>;
}
