import fc from 'fast-check';

import {splitSentences} from '../splitSentences';

function getSentences(text: string): string[] {
  return splitSentences(text).map(({start, end}) => text.slice(start, end));
}

// "|" marks each expected boundary.
test.each([
  ['splits at terminators', 'It rained. |Did it? |Yes!! |Really?! |Fine.'],
  ['keeps abbreviations', 'Mr. Smith went to the U.S. today.'],
  [
    'separates abbreviations, dialogue and examples',
    'They flew to the U.K. |It rained. |"Are you sure?" said Mrs. Lee, e.g. to be polite.',
  ],
  ['keeps a title before a no-break space', 'Ask Mr.\u00A0Wu.\u00A0|He knows.'],
  ['keeps a title before a surname that is a word', 'We met Dr. He there.'],
  ['keeps an abbreviation before a name', 'She joined the U.N. Assembly.'],
  [
    'keeps an exclamation late in a long sentence',
    `We ran ${'and ran '.repeat(20)}but alas! it left.`,
  ],
  ['keeps initials', 'The map by J. A. Okafor is old.'],
  ['splits after the pronoun I', 'Nobody knew but I. |Martha left.'],
  ['keeps an abbreviation before its number', 'See Fig. 3 in No. 12.'],
  [
    'splits after a word spelled like an abbreviation',
    'He said no. |Ann sat. |Bo left.',
  ],
  ['keeps an introductory phrase', 'By 7 p.m. I was home.'],
  ['splits after a time that ends a clause', 'We ate at 7 p.m. |I was full.'],
  [
    'keeps numbers and addresses',
    'Pay 3.50 to Li.Wei@example.org. |See example.org/a?B=1.',
  ],
  [
    'splits where the space is missing',
    'I like tea.|Do you?|Yes, I do.|Bring some.',
  ],
  [
    'keeps spaced closing quotation marks',
    '“She said ‘Go.’ ” |’Tis late. |“Say ‘no.’ ”',
  ],
  ['splits inside a quotation', '“Sit down. |Eat something.” |She obeyed.'],
  [
    'keeps a reporting clause that starts with a name',
    '“Who is it?” Aunt May asked.',
  ],
  [
    'splits before an action after a quotation',
    '“Who is it?” |May opened the door.',
  ],
  ['keeps an exclamation inside a sentence', 'Alas! the boat was gone.'],
  ['keeps questions joined by a conjunction', 'Will you stay? or must you go?'],
  ['splits after a period and a dash', 'He is gone.—|But why?—and where?'],
  [
    'keeps a parenthesis inside a sentence',
    'The inn (It was old. Very old.) had closed.',
  ],
  [
    'splits a parenthesis of whole sentences',
    '(It was old. |It had closed.) |We left.',
  ],
  ['keeps an ellipsis inside a sentence', 'Well... maybe . . . I could… try.'],
  ['splits at an ellipsis before a capital', 'We waited… |Nobody came.'],
  ['keeps an editorial omission', 'He wrote that [...] Paris was cold.'],
  [
    'starts a sentence with its omission',
    'The tide turned. |. . . The boats left.',
  ],
  ['splits a numbered list', '1. Boil water |2. Add rice |3. Wait'],
  ['splits a lettered list', 'a.) tea |b.) coffee'],
  ['splits a bulleted list', '• Boil water |• Add rice'],
  ['keeps a reference inside a list item', '1. Turn to page 2. |Read it.'],
  [
    'keeps the first list label after a colon',
    'Steps: 1. Boil water. |2. Add rice.',
  ],
  ['splits lowercase chat', 'got it. |see you there! |ok? |bye'],
  ['attaches emoji to the sentence before', 'We won! 🎉 |See you. :) |Bye.'],
  [
    'attaches footnote marks to the sentence before',
    'It sank.[2][3] |Nobody saw it.',
  ],
  ['splits at Chinese terminators', '别放弃。|“快到了！”|Hang in there.|走吧'],
])('%s', (_name, markedText) => {
  expect(getSentences(markedText.replaceAll('|', ''))).toEqual(
    markedText.split('|').map(sentence => sentence.trim()),
  );
});

test('returns no sentence for whitespace', () => {
  expect(splitSentences(' \n')).toEqual([]);
});

test('keeps every visible character exactly once', () => {
  const unit = fc.constantFrom(
    ...'.!?…。"”() \n•—好😀',
    'Mr',
    'It',
    'go',
    '1. ',
    '2. ',
    ' . . .',
  );
  fc.assert(
    fc.property(fc.string({unit, maxLength: 40, size: 'max'}), text => {
      expect(getSentences(text).join('').replace(/\s/g, '')).toBe(
        text.replace(/\s/g, ''),
      );
    }),
    {seed: 1},
  );
});
