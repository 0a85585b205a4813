import appleLogo from '@iconify-icons/logos/apple';

import type {AppleButtonProps, AppleSignIn, GoogleSignIn} from '@core/platform';

/** Like the system's button, it follows the phone's language and not the app's. */
function HtmlAppleButton({color, height, onPress}: AppleButtonProps) {
  const style = {
    height,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    border: 0,
    borderRadius: height / 2,
    background: color,
    color: color === 'black' ? 'white' : 'black',
    font: '600 17px system-ui',
  };
  return (
    <button data-testid="apple-button" style={style} onClick={() => onPress()}>
      <svg
        height={19}
        fill="currentColor"
        viewBox={`0 0 ${appleLogo.width} ${appleLogo.height}`}
        dangerouslySetInnerHTML={{__html: appleLogo.body}}
      />
      {navigator.language.startsWith('zh')
        ? '通过 Apple 登录'
        : 'Sign in with Apple'}
    </button>
  );
}

/** The development server takes an email address as the identity token. */
function promptForToken(providerName: string) {
  const identityToken = window.prompt(
    `Email of the ${providerName} account`,
    'learner@example.com',
  );
  return identityToken ? {identityToken} : null;
}

export const appleSignIn: AppleSignIn = {
  Button: HtmlAppleButton,
  async requestCredential() {
    const token = promptForToken('Apple');
    return token && {...token, authorizationCode: 'code', nonce: 'nonce'};
  },
};

export const googleSignIn: GoogleSignIn = {
  hasServices: async () =>
    new URLSearchParams(location.search).get('googleServices') !== 'missing',
  requestCredential: async () => promptForToken('Google'),
};
