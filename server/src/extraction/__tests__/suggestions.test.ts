import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createExtractionFunctions} from '../jobFunctions';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {extractPhrases} = createExtractionFunctions(lexicon);
afterAll(() => lexicon.close());

async function listLemmas(texts, savedLemmas = []) {
  const {occurrences} = await extractPhrases(
    {texts, savedLemmas, level: 'cet4'},
    {signal: new AbortController().signal, reportProgress() {}},
  );
  return occurrences.map(({lemma}) => lemma);
}

test('a word that only the data files list is suggested', async () => {
  expect(await listLemmas(['We got some pushback.'])).toEqual(['pushback']);
});

test('a compound is suggested before a noun', async () => {
  expect(await listLemmas(['I saw my primary care doctor.'])).toEqual([
    'primary care',
  ]);
});

describe('names', () => {
  test.each(['Thicket’s users are happy.', 'we all use thicket now'])(
    'a word that is mostly capitalized is a name in "%s"',
    async text => {
      const texts = ['I made Thicket.', 'She likes Thicket too.', text];
      expect(await listLemmas(texts)).toEqual([]);
    },
  );

  test('a word that is lowercase as often is suggested', async () => {
    const texts = ['I made Thicket.', 'A deer hid in the thicket.'];
    expect(await listLemmas(texts)).toEqual(['thicket']);
  });

  test('the label of a speaker is a name', async () => {
    expect(await listLemmas(['Wren: The show starts now.'])).toEqual([]);
  });
});

describe('notices', () => {
  test.each([
    'This ebook is in the public domain.',
    'No part of this book may be copied, except a short excerpt.',
    '© 2019 by the proprietor.',
  ])('"%s" has no suggestions', async text => {
    expect(await listLemmas([text])).toEqual([]);
  });

  test('a notice includes the sentences between its formulas, and no others', async () => {
    const texts = [
      'She was meticulous.',
      'Read the Project Gutenberg License.',
      'You agree to indemnify us.',
      'Write to Project Gutenberg.',
      'He was skeptical.',
    ];
    expect(await listLemmas(texts)).toEqual(['meticulous', 'skeptical']);
  });

  test('the work between two notices has suggestions', async () => {
    const notice = 'All rights reserved.';
    const work = Array(8).fill('She was meticulous.');
    expect(await listLemmas([notice, ...work, notice])).toHaveLength(8);
  });

  test('a sentence about copyright is no notice', async () => {
    const texts = ['Old songs enter the public domain.'];
    expect(await listLemmas(texts)).toEqual(['domain']);
  });

  test('a sentence about work that needs a license is no notice', async () => {
    const texts = ['For this work you need a license and a meticulous mind.'];
    expect(await listLemmas(texts)).toContain('meticulous');
  });

  test('a saved lemma is found in a notice', async () => {
    const texts = ['This ebook is in the public domain.'];
    const savedLemmas = [{lemma: 'domain', origin: 'manual'}];
    expect(await listLemmas(texts, savedLemmas)).toEqual(['domain']);
  });
});
