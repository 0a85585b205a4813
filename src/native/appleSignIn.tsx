import {
  appleAuth,
  AppleButton,
} from '@invertase/react-native-apple-authentication';

import type {
  AppleButtonProps,
  AppleCredential,
  AppleSignIn,
} from '@core/platform';

function SystemButton({color, height, onPress}: AppleButtonProps) {
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={
        color === 'black' ? AppleButton.Style.BLACK : AppleButton.Style.WHITE
      }
      cornerRadius={height / 2}
      style={{height}}
      onPress={() => onPress()}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  try {
    // The library draws the nonce, gives Apple its hash and returns the original.
    const {identityToken, authorizationCode, nonce} =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or authorizationCode');
    }
    return {identityToken, authorizationCode, nonce};
  } catch (error) {
    if ((error as {code?: string}).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createAppleSignIn(): AppleSignIn | null {
  return appleAuth.isSupported
    ? {Button: SystemButton, requestCredential}
    : null;
}
