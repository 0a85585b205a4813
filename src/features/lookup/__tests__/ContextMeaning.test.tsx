import {screen} from '@testing-library/react-native';

import {
  createLookupApp,
  renderSentences,
  tapWord,
} from '@dev/testing/lookupSheet';
import {pressButton} from '@dev/testing/pressButton';

beforeEach(async () => {
  const app = await createLookupApp(
    {bat: ['蝙蝠', '球棒']},
    {bat: ['蝙蝠 / 球棒', '蝙蝠', '球棒']},
  );
  await renderSentences(app, ['What a bat!']);
  await tapWord('bat');
  await screen.findByTestId('context-meaning');
});

it('presents the senses of an unsure ranking as likely', () => {
  expect(screen.getByText('Likely meanings here')).toBeOnTheScreen();
  expect(screen.getByTestId('context-meaning')).toHaveTextContent(
    '1. 蝙蝠 2. 球棒',
  );
});

it('offers each likely sense by itself', async () => {
  await pressButton('Change');

  expect(await screen.findAllByTestId('meaning-option')).toHaveLength(2);
});
