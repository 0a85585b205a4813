import {fireEvent, screen} from '@testing-library/react-native';

import {createTestApp, renderApp} from '@dev/testing/renderApp';

import {Sheet} from '..';

test('a Sheet that has not finished opening can be dismissed', async () => {
  const onClose = jest.fn();
  renderApp(await createTestApp(), <Sheet title="Tools" onClose={onClose} />);

  fireEvent(await screen.findByText('Tools'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});
