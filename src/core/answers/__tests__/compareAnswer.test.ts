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
