import {screen, userEvent} from '@testing-library/react-native';

import {createTestApp, renderApp} from '@dev/testing/renderApp';

import {OwnDefinition} from '../components/OwnDefinition';

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', {name}));
const queryInput = () =>
  screen.queryByTestId('own-definition-input', {includeHiddenElements: true});

async function cancelDefinition(text) {
  renderApp(
    await createTestApp(),
    <OwnDefinition
      entry={{
        headword: 'zorblat',
        isUnlisted: true,
        fields: {lemma: 'zorblat'},
      }}
      language="en"
    />,
  );
  await pressButton('Write my own definition');
  await userEvent.paste(queryInput(), text);
  await pressButton('Cancel');
}

test('Keep editing returns to the typed definition', async () => {
  await cancelDefinition('a guest');
  await pressButton('Keep editing');

  expect(queryInput()).toHaveDisplayValue('a guest');
});

test('Discard closes the dialog', async () => {
  await cancelDefinition('a guest');
  await pressButton('Discard');

  expect(queryInput()).toBeNull();
});

test('Cancel closes an empty dialog without a question', async () => {
  await cancelDefinition('');

  expect(queryInput()).toBeNull();
});
