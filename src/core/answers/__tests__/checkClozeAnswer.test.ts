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

function checkAnswer(answer, typedText) {
  const blanks = answer.spans.map(span => answer.text.slice(...span));
  return checkClozeAnswer(answer, typedText, blanks);
}

function getDifference(answer, typedText) {
  const {expectedText, missedSpans, extraSpans} = checkAnswer(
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
  expect(checkAnswer(TURN_DOWN, typedText).verdict).toBe(verdict);
});

test('the lemma of an irregular form is an inflection', () => {
  const answer = buildAnswer('😀 Grant ran past.', 'ran', 'run');
  expect(checkAnswer(answer, 'run').verdict).toBe('inflection');
});

test('a typographic apostrophe equals a plain one', () => {
  const answer = buildAnswer("It was six o'clock.", "o'clock");
  expect(checkAnswer(answer, 'o’clock').verdict).toBe('correct');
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

test.each(['run', 'run ran'])(
  '"%s" is correct for a repeated word with two blanks',
  typedText => {
    const answer = buildAnswer('Told to run, we ran.', 'run');
    expect(checkClozeAnswer(answer, typedText, ['run', 'ran']).verdict).toBe(
      'correct',
    );
  },
);
