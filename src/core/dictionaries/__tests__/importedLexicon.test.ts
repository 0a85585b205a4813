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

test('the senses of a bilingual entry leave out its labels', async () => {
  const lexicon = createImportedLexicon(jest.fn());
  const row = {key: 'harbor', sense: 'noun\ncalm water 港口\nSee also bay'};
  lexicon.store.setState({dictionaries: [{findSenses: async () => [row]}]});
  const [{sensesZh}] = await lexicon.findEntries(['harbor']);
  expect(sensesZh).toMatchObject([{glosses: ['calm water 港口']}]);
});
