import {findSpans} from '@dev/testing/corpus';

import {
  createCloze,
  formatCloze,
  groupIntoRuns,
  maskAnswer,
} from '../logic/cloze';

function buildAnswer(text, form, lemma = form) {
  return {text, lemma, spans: findSpans(text, form)};
}

const getFront = (text, form, lemma?) =>
  formatCloze(createCloze(buildAnswer(text, form, lemma)));

describe('createCloze', () => {
  test('blanks only the words of a split Phrase', () => {
    expect(
      getFront('She turned the offer down.', 'turned ... down', 'turn down'),
    ).toBe('She ____ the offer ____.');
  });

  test('keeps an emoji and the words that contain the answer', () => {
    expect(getFront('😀 Grant ran past the ranch.', 'ran', 'run')).toBe(
      '😀 Grant ____ past the ranch.',
    );
  });

  test('blanks a repetition in another case or inflection', () => {
    expect(getFront('Run as he ran, and keep running.', 'ran', 'run')).toBe(
      '____ as he ____, and keep ____.',
    );
  });

  test('blanks a split repetition of a Phrase', () => {
    expect(
      getFront('I gave up tea, so he gives it up.', 'gave up', 'give up'),
    ).toBe('I ____ tea, so he ____ it ____.');
  });

  test('keeps one word of a Phrase that stands alone', () => {
    expect(getFront('The cat on a mat is on the fence.', 'on the fence')).toBe(
      'The cat on a mat is ____.',
    );
  });

  test('blanks a repetition in a possessive or a compound', () => {
    expect(getFront('A moss bed, moss-green, the moss’s own.', 'moss')).toBe(
      'A ____ bed, ____-green, the ____ own.',
    );
  });

  test('covers a word with soft hyphens and nothing adjacent', () => {
    const word = 're\u00ADmark\u00ADable';
    expect(getFront(`A ${word} day.`, word, 'remarkable')).toBe('A ____ day.');
  });
});

describe('maskAnswer', () => {
  test('blanks an irregular form of the answer', () => {
    expect(maskAnswer('one who ran', buildAnswer('I run.', 'run'))).toBe(
      'one who ____',
    );
  });

  test('blanks a word of the same family', () => {
    const answer = buildAnswer('Such resilience!', 'resilience');
    expect(maskAnswer('being resilient', answer)).toBe('being ____');
  });

  test('blanks English inside a Chinese definition', () => {
    expect(maskAnswer('run的过去式', buildAnswer('I ran.', 'ran'))).toBe(
      '____的过去式',
    );
  });

  test('keeps the function words of a Phrase', () => {
    const answer = buildAnswer('Break the ice.', 'break the ice');
    expect(maskAnswer('ease the tension', answer)).toBe('ease the tension');
  });
});

test('a blank and its punctuation form one run', () => {
  const runs = groupIntoRuns(createCloze(buildAnswer('I said “no”.', 'no')));
  expect(runs.map(run => formatCloze(run))).toEqual(['I ', 'said ', '“____”.']);
});
