import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

import {createPhraseFields} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import {NetworkError} from '@core/api';
import {createLookupService} from '@core/lexicon';
import {createWav} from '@dev/testing/audio';

import {buildMdd} from '../../server/dev/testing/buildMdict';
import {createMdxFile, setUpPhones} from './support/dictionaryFixture';

const HEADWORDS =
  "remarkable o'clock captain hesitate well-known moss green goose fly stop new news print ice";
const ENTRIES = {
  ...Object.fromEntries(HEADWORDS.split(' ').map(word => [word, '自带释义'])),
  March: '三月',
  march: '行进',
  zorblat: '虚构的动物',
  zorblatim: '@@@LINK=zorblat',
  'break the ice': '@@@LINK=ice',
  bell: '<a href="sound://bell.wav">ring</a><img src="bell.svg">a metal cup',
};
const RECORDING = createWav(100);
const PICTURE = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>');
const QUOTED = '‘The captain’s watch said six o’clock.’';
const HYPHENATED =
  'He hesitated—a well\u2011known habit—by the moss-green door.';
const INFLECTED = 'Geese flew by without stopping, said the news.';

const createPhone = setUpPhones();
const request = vi.fn(() => Promise.reject(new NetworkError('offline')));
let importedLexicon;
let coreLexicon;

beforeAll(async () => {
  const phone = await createPhone();
  ({importedLexicon, coreLexicon} = phone.services);
  await coreLexicon.update();
  await phone.importFiles(createMdxFile('Harbor', ENTRIES), {
    name: 'Harbor.mdd',
    content: buildMdd([
      ['bell.svg', PICTURE],
      ['bell.wav', RECORDING],
    ]),
  });
});

async function tapWord(sentence, letters, hasCoreLexicon = true) {
  const offset = sentence.indexOf(letters);
  const {text, start, end} = tokenize(sentence).find(
    token => token.end > offset,
  );
  const {matches} = await createLookupService({
    api: {request},
    getProviders: () =>
      hasCoreLexicon ? [importedLexicon, coreLexicon] : [importedLexicon],
  }).lookUpText({
    text,
    offset: offset - start,
    context: {sentence, span: [start, end]},
  });
  return matches;
}

describe.each([false, true])('with the core lexicon: %s', hasCoreLexicon => {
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
    ['zorblatim', 'Two zorblatim ran.', ['zorblat']],
  ])('answers "%s" first and offline', async (letters, sentence, expected) => {
    const matches = await tapWord(sentence, letters, hasCoreLexicon);
    const imported = matches.filter(({source}) => source === 'imported');
    expect(imported.map(({entry}) => entry.headword)).toEqual(expected);
    expect(matches[0]).toBe(imported[0]);
    expect(request).not.toHaveBeenCalled();
  });
});

it('spans the whole of a word with soft hyphens', async () => {
  expect(await tapWord('A re\u00admark\u00adable day.', 'mark')).toMatchObject([
    {source: 'imported', entry: {headword: 'remarkable'}, span: [2, 14]},
  ]);
});

it('prefers a built-in headword to a guessed stem', async () => {
  expect(await tapWord('One printer jammed.', 'printer')).toMatchObject([
    {source: 'core', entry: {lemma: 'printer'}},
  ]);
});

it('does not replace an idiom with the word that it refers to', async () => {
  const {matches} = await createLookupService({
    api: {request},
    getProviders: () => [importedLexicon, coreLexicon],
  }).lookUpText({text: 'break the ice'});
  expect(matches).toMatchObject([{entry: {lemma: 'break the ice'}}]);
});

it('lists the article that an idiom refers to', async () => {
  expect(await importedLexicon.listArticles('break the ice')).toHaveLength(1);
});

it('takes a missing reading and language from the core lexicon', async () => {
  const [{entry}] = await tapWord(HYPHENATED, 'hesitated');
  expect(createPhraseFields(entry)).toMatchObject({
    reading: 'ˈhezəteɪt',
    definitionZh: '自带释义',
    definitionEn: expect.stringMatching(/^v\. /),
  });
});

it('combines homographs, the lowercase one first', async () => {
  const [entry] = await importedLexicon.findEntries(['march']);
  expect(createPhraseFields(entry).definitionZh).toBe('行进\n三月');
});

it('gives an article the files of its pictures', async () => {
  const [{dictionary}] = await importedLexicon.listArticles('bell');
  const {html} = await dictionary.loadArticle('bell');
  const [, uri] = /src="([^"]+\.svg)"/.exec(html);
  expect(readFileSync(fileURLToPath(uri))).toEqual(PICTURE);
});

it('extracts a recording under the extension of its type', async () => {
  const [{dictionary}] = await importedLexicon.listArticles('bell');
  const uri = await dictionary.getResourceUri('bell.wav');
  expect(uri).toMatch(/\.wav$/);
  expect(readFileSync(fileURLToPath(uri))).toEqual(RECORDING);
});
