import {CARD_DEFAULTS} from '../../../dev/recordDefaults';
import {mergeCardFields, mergePhraseFields} from '..';

const suggestion = {
  lemma: 'give in',
  kind: 'phrasalVerb',
  reading: null,
  definitionZh: '屈服',
  definitionEn: 'to yield',
  state: 'suggested',
  origin: 'auto',
  isFavorite: false,
  createdAt: 1,
  updatedAt: 1,
};
const saved = {...suggestion, state: 'saved', origin: 'manual'};
const edited = {...saved, definitionZh: '让步', updatedAt: 2};

describe('mergePhraseFields', () => {
  test('saved outranks known', () => {
    expect(mergePhraseFields({...saved, state: 'known'}, saved).state).toBe(
      'saved',
    );
  });

  test.each([
    [suggestion, edited],
    [saved, edited],
    [edited, saved],
  ])(
    'an edited definition replaces an unedited one (%#)',
    (target, duplicate) => {
      expect(mergePhraseFields(target, duplicate).definitionZh).toBe('让步');
    },
  );

  test.each([
    [{...saved, kind: 'snippet'}, saved],
    [
      {...saved, lemma: 'gave in'},
      {...saved, kind: 'snippet'},
    ],
  ])(
    'a phrase merged with a snippet keeps its kind (%#)',
    (target, duplicate) => {
      expect(mergePhraseFields(target, duplicate).kind).toBe('phrasalVerb');
    },
  );

  test('two edited definitions keep each line once', () => {
    const other = {...edited, definitionZh: '认输\n让步'};

    expect(mergePhraseFields(edited, other).definitionZh).toBe('让步\n认输');
  });

  test('an empty definition takes the other one', () => {
    expect(
      mergePhraseFields({...edited, definitionEn: ''}, suggestion).definitionEn,
    ).toBe('to yield');
  });
});

describe('mergeCardFields', () => {
  const card = {...CARD_DEFAULTS, createdAt: 1};
  const clozeCard = {
    ...card,
    mode: 'cloze',
    context: {text: 'Never give in.'},
    createdAt: 2,
  };

  test('the older context is kept', () => {
    const newer = {
      ...clozeCard,
      context: {text: 'They give in.'},
      createdAt: 3,
    };

    expect(mergeCardFields(newer, clozeCard).context).toBe(clozeCard.context);
  });

  test('a Card without a context takes the other one with its mode', () => {
    expect(mergeCardFields(card, clozeCard)).toMatchObject({
      mode: 'cloze',
      context: clozeCard.context,
    });
  });

  test.each([
    ['a saved', {savedDay: 7}, 7],
    ['an imported', {isImported: true}, 9],
  ])('%s Card gets the day of the first save', (_, fields, expectedDay) => {
    const merged = mergeCardFields(
      {...card, ...fields},
      {...clozeCard, savedDay: 9},
    );

    expect(merged.savedDay).toBe(expectedDay);
  });

  test('a prioritization of either Card is kept', () => {
    expect(
      mergeCardFields(card, {...card, prioritizedAt: 5}).prioritizedAt,
    ).toBe(5);
  });
});
