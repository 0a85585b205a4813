import {
  createPhraseFields,
  decodeEntryRow,
  encodeEntryRow,
  listDistinctMeanings,
  listEntryMeanings,
} from '..';

const ENTRY = {
  lemma: 'saw',
  headword: 'saw',
  kind: 'word',
  reading: 'sɔː',
  sensesZh: [
    {partOfSpeech: 'n', glosses: ['锯子', '谚语']},
    {partOfSpeech: null, glosses: ['锯']},
  ],
  sensesEn: [{partOfSpeech: 'n', glosses: ['a tool', 'a saying']}],
};

it('formats a definition with one line per part of speech', () => {
  expect(createPhraseFields(ENTRY)).toEqual({
    lemma: 'saw',
    kind: 'word',
    reading: 'sɔː',
    definitionZh: 'n. 锯子；谚语\n锯',
    definitionEn: 'n. a tool; a saying',
  });
});

it('reads back a stored entry', () => {
  expect(decodeEntryRow(encodeEntryRow(ENTRY))).toEqual(ENTRY);
});

it('does not pair Chinese glosses with one of several English ones', () => {
  expect(listEntryMeanings(ENTRY)[0]).toEqual({
    partOfSpeech: 'n',
    meaningZh: '锯子',
    meaningEn: null,
  });
});

it('lists each meaning of a language once', () => {
  const meanings = [
    {meaningZh: '岸', meaningEn: 'a shore'},
    {meaningZh: '岸', meaningEn: 'a slope'},
    {meaningZh: null, meaningEn: 'a row'},
  ];
  expect(listDistinctMeanings(meanings, 'zh')).toEqual([meanings[0]]);
});
