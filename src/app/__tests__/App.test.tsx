import {render, screen, userEvent} from '@testing-library/react-native';

import {createTestPlatform} from '@dev/testing/platform';

import {App} from '../App';

async function submitEmail(email) {
  await userEvent.paste(await screen.findByLabelText('Email address'), email);
  await userEvent.press(screen.getByRole('button', {name: 'Email me a code'}));
}

test('an invalid email address gets an inline error', async () => {
  render(<App platform={createTestPlatform()} />);

  await submitEmail('learner@');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a valid email address.',
  );
});

test('the learner can continue offline when the server is unreachable', async () => {
  render(<App platform={createTestPlatform()} />);
  await submitEmail('learner@example.com');

  await userEvent.press(await screen.findByText('Continue offline'));

  expect(await screen.findByTestId('library-screen')).toBeOnTheScreen();
});

test('a failed start can be retried', async () => {
  const platform = createTestPlatform();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest
    .spyOn(platform.storage, 'getItem')
    .mockRejectedValueOnce(new Error('storage is locked'));
  render(<App platform={platform} />);

  await userEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByTestId('sign-in-screen')).toBeOnTheScreen();
});
