import {render, screen, userEvent} from '@testing-library/react-native';

import {App} from '@app/App';
import {createTestPlatform} from '@dev/testing/platform';

async function pressGoogleButton(googleSignIn) {
  const platform = createTestPlatform({
    googleSignIn: {hasServices: async () => true, ...googleSignIn},
  });
  render(<App platform={platform} />);
  await userEvent.press(await screen.findByText('Sign in with Google'));
}

test('a phone without Google services is told what it cannot do', async () => {
  await pressGoogleButton({hasServices: async () => false});

  expect(
    await screen.findByText(/doesn’t have Google services/),
  ).toBeOnTheScreen();
});

test('email stays usable while Google does not answer', async () => {
  await pressGoogleButton({requestCredential: () => new Promise(() => {})});
  await screen.findByText('Signing in');

  expect(screen.getByTestId('request-code-button')).toBeEnabled();
});

test('a failure of the provider suggests an email code', async () => {
  await pressGoogleButton({
    requestCredential: () => Promise.reject(new Error('NETWORK_ERROR')),
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Couldn’t sign in with Google. Try again, or use an email code.',
  );
});
