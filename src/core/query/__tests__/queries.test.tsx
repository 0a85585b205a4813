import {useMutation} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';

import {Button, Text} from '@ui/components';
import {createFolder, listFolders} from '@core/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

import {useDatabaseQuery} from '..';

function FolderCount() {
  const {data} = useDatabaseQuery({
    queryKey: ['folders'],
    tables: ['folders'],
    read: listFolders,
  });
  return <Text>{data?.length} folders</Text>;
}

function FailingButton() {
  const mutation = useMutation({
    mutationFn: () => Promise.reject(new Error('disk full')),
  });
  return <Button label="Save" onPress={() => mutation.mutate()} />;
}

test('a query shows a commit to a table that it reads', async () => {
  const app = await createTestApp();
  renderApp(app, <FolderCount />);
  await screen.findByText('0 folders');

  await act(() => createFolder(app.database, 'Novels', 1));

  expect(await screen.findByText('1 folders')).toBeOnTheScreen();
});

test('a failed mutation is reported to the learner', async () => {
  renderApp(await createTestApp(), <FailingButton />);

  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
});
