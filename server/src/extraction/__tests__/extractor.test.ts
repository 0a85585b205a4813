import {tokenize} from '@phrasetrail/text';
import fc from 'fast-check';

import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createExtractor} from '../extractor';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {extractPhrases} = createExtractor(lexicon);

const listLemmas = text => extractPhrases(text).map(({lemma}) => lemma);
const findSpans = (text, lemma) =>
  extractPhrases(text).find(phrase => phrase.lemma === lemma)?.spans;
const findParts = (text, lemma) =>
  findSpans(text, lemma)?.map(span => text.slice(...span));

describe('expressions', () => {
  test('gives a split phrasal verb one span for each part', () => {
    expect(findSpans('She turned the offer down.', 'turn down')).toEqual([
      [4, 10],
      [21, 25],
    ]);
  });

  test.each([
    ['He turned down the job.', 'turn down', ['turned down']],
    ['The game was called off.', 'call off', ['called off']],
    ['We called the game off last night.', 'call off', ['called', 'off']],
    ['Pick it right up.', 'pick up', ['Pick', 'up']],
    ['We ran out of coffee.', 'run out of', ['ran out of']],
    ['She made up her mind.', "make up one's mind", ['made up her mind']],
    ['He is pulling Tom’s leg.', "pull someone's leg", ['pulling', 'leg']],
    [
      'Pull yourself together.',
      'pull oneself together',
      ['Pull yourself together'],
    ],
    ['They took good care of us.', 'take care of', ['took', 'care of']],
    ['You’re supposed to wait.', 'be supposed to', ['You’re supposed to']],
    ['In spite of the rain, we left.', 'in spite of', ['In spite of']],
    ['HE GAVE UP.', 'give up', ['GAVE UP']],
    [
      'The old king kicked the bucket.',
      'kick the bucket',
      ['kicked the bucket'],
    ],
    ['He jumped the gun again.', 'jump the gun', ['jumped the gun']],
  ])('in "%s" finds "%s"', (text, lemma, expected) => {
    expect(findParts(text, lemma)).toEqual(expected);
  });

  test.each([
    'He put the book on the table.',
    'She looked up the street.',
    'She tried the hat on him.',
    'The castle was taken in 1999.',
    'It was my turn, down by the lake.',
    'The young man said the same.',
    'She opened the door and walked in.',
    'The bus came on Monday.',
    'It took over 40 minutes.',
    'They were able to swim.',
  ])('finds none in "%s"', text => {
    expect(listLemmas(text).filter(lemma => lemma.includes(' '))).toEqual([]);
  });

  test('prefers the longer of two overlapping expressions', () => {
    expect(listLemmas('I put up with it.')).toEqual(['put up with']);
  });
});

describe('words', () => {
  test('reduces inflections and possessives to lemmas', () => {
    expect(listLemmas('The captain’s geese hesitated.')).toEqual([
      'captain',
      'goose',
      'hesitate',
    ]);
  });

  test('omits names that are also dictionary words', () => {
    expect(listLemmas('Kitty met Mr. Bennet and Harry.')).toEqual(['meet']);
  });

  test('keeps a rare word at the start of a sentence', () => {
    expect(listLemmas('Meticulous planning helps.')).toContain('meticulous');
  });

  test.each(['It is as it was to them.', '', '你好 1999 😀'])(
    'finds nothing in "%s"',
    text => {
      expect(listLemmas(text)).toEqual([]);
    },
  );
});

describe('spans', () => {
  test('count UTF-16 code units and include soft hyphens', () => {
    expect(findSpans('😀 A re\u00admark\u00adable day.', 'remarkable')).toEqual(
      [[5, 17]],
    );
  });

  test('always start and end where tokens do', () => {
    const part = fc.constantFrom(
      'gave',
      'it',
      'up',
      'moss',
      ' ',
      ' ',
      ' ',
      '\u00ad',
      '’s',
      '-',
      '😀',
      '—',
      'İ',
      '中',
      '\n',
    );
    fc.assert(
      fc.property(fc.array(part, {size: 'medium'}), parts => {
        const text = parts.join('');
        const tokens = tokenize(text);
        for (const [start, end] of extractPhrases(text).flatMap(
          ({spans}) => spans,
        )) {
          expect(tokens.map(token => token.start)).toContain(start);
          expect(tokens.map(token => token.end)).toContain(end);
        }
      }),
      {seed: 1},
    );
  });
});
