import {compareAnswer} from '..';

function listDifferences(expectedText: string, answer: string) {
  const {missedSpans, extraSpans} = compareAnswer(expectedText, answer);
  return {
    missed: missedSpans.map(span => expectedText.slice(...span)),
    extra: extraSpans.map(span => answer.slice(...span)),
  };
}

test.each([
  ['case and punctuation', 'Well, come in!', 'well come in'],
  ['apostrophe style', 'Don’t go.', "don't go"],
  ['accents', 'A small café.', 'a small cafe'],
  ['hyphens', 'A well-known face.', 'a well known face'],
  ['full-width letters', 'Go home.', 'ｇｏ　ｈｏｍｅ。'],
  ['thousands separators', 'It cost 1,500.', 'it cost 1500'],
])('ignores %s', (_, expectedText, answer) => {
  expect(compareAnswer(expectedText, answer).isCorrect).toBe(true);
});

test.each([
  ['Wait 20 minutes.', 'wait twenty minutes'],
  ['She is forty-two.', 'she is 42'],
  ['From 20 to 21.', 'from twenty to twenty one'],
  ['Room 105.', 'room one hundred and five'],
  ['About 100 boats.', 'about a hundred boats'],
  ['It cost 2,500,000.', 'it cost two million five hundred thousand'],
  ['It cost 1,500.', 'it cost fifteen hundred'],
  ['In 1999.', 'in nineteen ninety-nine'],
  ['In 1905.', 'in nineteen oh five'],
  ['The 21st and the 30th.', 'the twenty-first and the thirtieth'],
  ['Add 2.5 cups.', 'add two point five cups'],
])('digits equal their spelling in %s', (expectedText, answer) => {
  expect(compareAnswer(expectedText, answer).isCorrect).toBe(true);
});

test('the spelling of another number is a difference', () => {
  expect(listDifferences('Gate 13.', 'gate thirty')).toEqual({
    missed: ['13'],
    extra: ['thirty'],
  });
});

test('an omitted word does not shift the words after it', () => {
  expect(listDifferences('We ran out of time.', 'we ran of time')).toEqual({
    missed: ['out'],
    extra: [],
  });
});

test('a misheard word is both missed and extra', () => {
  expect(listDifferences('We’re late.', 'were late')).toEqual({
    missed: ['We’re'],
    extra: ['were'],
  });
});

test('an extra word makes the answer incorrect', () => {
  expect(compareAnswer('Sit down.', 'sit it down')).toMatchObject({
    isCorrect: false,
    correctWordCount: 2,
  });
});

test('an empty answer misses every word', () => {
  expect(compareAnswer('Sit down.', '')).toMatchObject({
    wordCount: 2,
    correctWordCount: 0,
  });
});
