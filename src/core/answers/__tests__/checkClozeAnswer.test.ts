import {findSpans} from '@dev/testing/corpus';

import {checkClozeAnswer} from '..';

function buildAnswer(text, form, lemma = form) {
  return {text, lemma, spans: findSpans(text, form)};
}

const TURN_DOWN = buildAnswer(
  'She turned the offer down.',
  'turned ... down',
  'turn down',
);
const METICULOUS = buildAnswer('We were meticulous.', 'meticulous');

function getDifference(answer, typedText) {
  const {expectedText, missedSpans, extraSpans} = checkClozeAnswer(
    answer,
    typedText,
  );
  return {
    missed: missedSpans.map(span => expectedText.slice(...span)),
    extra: extraSpans.map(span => typedText.slice(...span)),
  };
}

test.each([
  ['turned down', 'correct'],
  ['turned the offer down', 'correct'],
  ['Turned … DOWN.', 'correct'],
  ['turned，down', 'correct'],
  ['ｔｕｒｎｅｄ　ｄｏｗｎ', 'correct'],
  ['turn down', 'inflection'],
  ['turning the offer down', 'inflection'],
  ['turned dwon', 'spelling'],
  ['turneddown', 'spelling'],
  ['turned off', 'incorrect'],
  ['turned', 'incorrect'],
  ['down turned', 'incorrect'],
  ['拒绝', 'incorrect'],
  ['?', 'incorrect'],
])('"%s" for a split Phrase has the verdict %s', (typedText, verdict) => {
  expect(checkClozeAnswer(TURN_DOWN, typedText).verdict).toBe(verdict);
});

test('the lemma of an irregular form is an inflection', () => {
  const answer = buildAnswer('😀 Grant ran past.', 'ran', 'run');
  expect(checkClozeAnswer(answer, 'run').verdict).toBe('inflection');
});

test('a typographic apostrophe equals a plain one', () => {
  const answer = buildAnswer("It was six o'clock.", "o'clock");
  expect(checkClozeAnswer(answer, 'o’clock').verdict).toBe('correct');
});

test('a misspelling marks only its letters', () => {
  expect(getDifference(METICULOUS, 'maticulos')).toEqual({
    missed: ['e', 'u'],
    extra: ['a'],
  });
});

test('another word is marked whole', () => {
  expect(getDifference(METICULOUS, 'careful')).toEqual({
    missed: ['meticulous'],
    extra: ['careful'],
  });
});

test('a wrong particle leaves the verb unmarked', () => {
  expect(getDifference(TURN_DOWN, 'turned off')).toEqual({
    missed: ['down'],
    extra: ['off'],
  });
});

test('typed words of the gap are not marked', () => {
  expect(getDifference(TURN_DOWN, 'turned the offer up')).toEqual({
    missed: ['down'],
    extra: ['up'],
  });
});
