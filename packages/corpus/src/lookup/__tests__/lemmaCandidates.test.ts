import {listLemmaCandidates, selectEntries} from '../lemmaCandidates';

function resolveLemmas(form, headwords) {
  return selectEntries(listLemmaCandidates(form), lemma =>
    headwords.find(headword => headword === lemma),
  );
}

it.each([
  ['geese', 'goose'],
  ['flew', 'fly'],
  ['flies', 'fly'],
  ['stopping', 'stop'],
  ['hesitated', 'hesitate'],
  ['agreed', 'agree'],
  ['boxes', 'box'],
  ['wolves', 'wolf'],
  ['knives', 'knife'],
  ['dying', 'die'],
  ['panicked', 'panic'],
  ['happiest', 'happy'],
  ['bigger', 'big'],
  ['firemen', 'fireman'],
  ['cafés', 'cafe'],
  ['to-day', 'today'],
  ['u.s', 'u.s.'],
  ['gave up', 'give up'],
  ['ice creams', 'ice cream'],
  ['pulled it off', 'pull off'],
  ['made up her mind', "make up one's mind"],
  ['enjoyed himself', 'enjoy oneself'],
])('resolves "%s" to "%s"', (form, lemma) => {
  expect(resolveLemmas(form, [lemma])).toEqual([lemma]);
});

it.each([
  ['hoping', 'hope'],
  ['hopping', 'hop'],
  ['singing', 'sing'],
  ['breathed', 'breathe'],
])('tells by spelling that "%s" is from "%s"', (form, lemma) => {
  expect(
    resolveLemmas(form, ['hop', 'hope', 'sing', 'singe', 'breath', 'breathe']),
  ).toEqual([lemma]);
});

it('offers a headword and its irregular base form', () => {
  expect(resolveLemmas('saw', ['see', 'saw'])).toEqual(['saw', 'see']);
});

it('does not guess a base form for a headword', () => {
  expect(resolveLemmas('teacher', ['teach', 'teacher'])).toEqual(['teacher']);
});

it.each([
  ['news', 'new'],
  ['thing', 'the'],
  ['bed', 'be'],
  ['corner', 'corn'],
])('never resolves "%s" to "%s"', (form, headword) => {
  expect(resolveLemmas(form, [headword])).toEqual([]);
});
