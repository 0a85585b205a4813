import {tokenize} from '@phrasetrail/text';

import {NetworkError} from '@core/api';

import {createLookupService} from '..';

function createEntry(lemma) {
  return {
    lemma,
    headword: lemma,
    sensesZh: [{partOfSpeech: 'n', glosses: ['春天', '弹簧']}],
    sensesEn: [],
  };
}

function createProvider(headwords, source = 'imported') {
  return {
    source,
    findEntries: async lemmas =>
      headwords.filter(headword => lemmas.includes(headword)).map(createEntry),
  };
}

function createOfflineService(...providers) {
  const request = jest.fn().mockRejectedValue(new NetworkError('offline'));
  const service = createLookupService({
    api: {request},
    getProviders: () => providers,
  });
  function tapWord(sentence, letters) {
    const offset = sentence.indexOf(letters);
    const {text, start, end} = tokenize(sentence).find(
      token => token.end > offset,
    );
    return service.lookUpText({
      text,
      offset: offset - start,
      context: {sentence, span: [start, end]},
    });
  }
  return {...service, request, tapWord};
}

const listHeadwords = ({matches}) => matches.map(({entry}) => entry.headword);

const HEADWORDS =
  "o'clock captain hesitate well-known well moss green goose fly stop new news saw see".split(
    ' ',
  );
const QUOTED = '‘The captain’s watch said six o’clock.’';
const HYPHENATED =
  'He hesitated—a well\u2011known habit—by the moss-green door.';
const INFLECTED = 'Geese flew by without stopping, said the news.';

it.each([
  ['clock', QUOTED, ["o'clock"]],
  ['captain', QUOTED, ['captain']],
  ['hesitated', HYPHENATED, ['hesitate']],
  ['known', HYPHENATED, ['well-known']],
  ['green', HYPHENATED, ['green', 'moss']],
  ['Geese', INFLECTED, ['goose']],
  ['flew', INFLECTED, ['fly']],
  ['stopping', INFLECTED, ['stop']],
  ['news', INFLECTED, ['news']],
  ['saw', 'The saw is sharp.', ['saw', 'see']],
  ['saw', 'She saw it.', ['see', 'saw']],
])(
  'resolves "%s" in "%s" without a request',
  async (letters, sentence, expected) => {
    const {tapWord, request} = createOfflineService(createProvider(HEADWORDS));
    expect(listHeadwords(await tapWord(sentence, letters))).toEqual(expected);
    expect(request).not.toHaveBeenCalled();
  },
);

it('spans the whole of a word with soft hyphens', async () => {
  const {tapWord} = createOfflineService(createProvider(['remarkable']));
  const {matches} = await tapWord('A re\u00admark\u00adable day.', 'mark');
  expect(matches).toMatchObject([
    {entry: {lemma: 'remarkable'}, span: [2, 14]},
  ]);
});

it('takes the answer of the first provider that has one', async () => {
  const {lookUpText} = createOfflineService(
    createProvider(['moss']),
    createProvider(['moss', 'green'], 'core'),
  );
  const {matches} = await lookUpText({text: 'moss-green'});
  expect(matches.map(({source}) => source)).toEqual(['imported', 'core']);
});

it('offers a built-in compound before its imported parts', async () => {
  const {lookUpText} = createOfflineService(
    createProvider(['well']),
    createProvider(['well-known', 'known'], 'core'),
  );
  const result = await lookUpText({text: 'well-known'});
  expect(listHeadwords(result)).toEqual(['well-known', 'well']);
});

it('needs a connection for a word that the phone lacks', async () => {
  expect(await createOfflineService().lookUpText({text: 'curricle'})).toEqual({
    status: 'needsConnection',
    matches: [],
  });
});

it('finds nothing for a text without Latin letters', async () => {
  expect((await createOfflineService().lookUpText({text: '春天'})).status).toBe(
    'notFound',
  );
});

it('looks up a known lemma without its base form', async () => {
  const {lookUpLemma} = createOfflineService(createProvider(HEADWORDS));
  expect(listHeadwords(await lookUpLemma('saw'))).toEqual(['saw']);
});

it('offers unranked meanings offline', async () => {
  const result = await createOfflineService().getContextMeanings(
    createEntry('spring'),
    {sentence: 'The spring broke.', span: [4, 10]},
  );
  expect(result).toMatchObject({
    status: 'needsConnection',
    meanings: [{meaningZh: '春天'}, {meaningZh: '弹簧'}],
  });
});
