import {useMutation} from '@tanstack/react-query';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';

import {NetworkError} from '@core/api';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Render failed');
  const FailingScreen = jest.fn(() => {
    throw error;
  });
  const app = await createTestApp();
  renderApp(app, <FailingScreen />);
  return {...app, error, FailingScreen};
}

test('a render error is reported', async () => {
  const {platform, error} = await renderFailingScreen();

  expect(platform.crashReporter.errors).toEqual([error]);
});

test('the learner can restart the screens after a render error', async () => {
  const {FailingScreen} = await renderFailingScreen();
  FailingScreen.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByText('Back to the start'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('a failed mutation leaves a breadcrumb with its job', async () => {
  function ImportButton() {
    const {mutate} = useMutation({
      mutationFn: () => Promise.reject(new NetworkError()),
      meta: {isErrorHandled: true, job: 'import'},
    });
    return <Text onPress={() => mutate()}>Import</Text>;
  }
  const app = await createTestApp();
  renderApp(app, <ImportButton />);

  fireEvent.press(screen.getByText('Import'));

  await waitFor(() =>
    expect(app.platform.crashReporter.jobFailures).toEqual([
      {job: 'import', cause: 'NetworkError'},
    ]),
  );
});
