import {createImportedLexicon} from '..';

test('a damaged dictionary does not hide the next one', async () => {
  const onError = jest.fn();
  const lexicon = createImportedLexicon(onError);
  const row = {key: 'harbor', headword: 'harbor', sense: '港口'};
  lexicon.store.setState({
    dictionaries: [
      {findSenses: () => Promise.reject(new Error('SQLITE_CORRUPT'))},
      {findSenses: async () => [row]},
    ],
  });
  expect(await lexicon.findEntries(['harbor'])).toHaveLength(1);
  expect(onError).toHaveBeenCalledTimes(1);
});
