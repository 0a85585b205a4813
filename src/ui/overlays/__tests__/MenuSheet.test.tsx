import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {createTestApp, renderApp} from '@dev/testing/renderApp';

import {MenuSheet} from '..';

test('an action runs after the sheet has closed', async () => {
  const events = [];
  renderApp(
    await createTestApp(),
    <MenuSheet
      title="Source"
      items={[{label: 'Rename', onPress: () => events.push('rename')}]}
      onClose={() => events.push('close')}
    />,
  );

  await userEvent.press(await screen.findByRole('button', {name: 'Rename'}));

  await waitFor(() => expect(events).toEqual(['close', 'rename']));
});
