import {act, fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import {createTestApp, renderApp} from '@dev/testing/renderApp';

import {Sheet, showSnackbar} from '..';

test('a Sheet that has not finished opening can be dismissed', async () => {
  const onClose = jest.fn();
  renderApp(await createTestApp(), <Sheet title="Tools" onClose={onClose} />);

  fireEvent(await screen.findByText('Tools'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a snackbar is at the top while a Sheet is open', async () => {
  renderApp(await createTestApp(), <Sheet title="Tools" onClose={jest.fn()} />);
  await screen.findByText('Tools');

  act(() => showSnackbar({message: 'Saved'}));

  const {style} = screen.getByTestId('snackbar', {
    includeHiddenElements: true,
  }).props;
  expect(StyleSheet.flatten(style)).toHaveProperty('top');
});
