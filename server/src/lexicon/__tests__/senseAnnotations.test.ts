import {annotateSenses} from '../builder/senseAnnotations';
import {LEXICON_DIRECTORY} from '../files';
import {openLexicon} from '../openLexicon';

const lexicon = openLexicon(LEXICON_DIRECTORY);
afterAll(() => lexicon.close());

function findSense(lemma, definition) {
  return lexicon
    .findWordSenses(lemma)
    .find(({synset}) => synset.definition.includes(definition));
}

function annotateRow(row) {
  const text = `word\tpartOfSpeech\tsenseNumber\tpercentage\tzh\tcues\n${row}`;
  annotateSenses(null, [{name: 'test.tsv', text}], {sensesByLemma: new Map()});
}

it('gives a WordNet sense its share and gloss', () => {
  expect(findSense('gender', 'reproductive roles')).toMatchObject({
    share: 0.96,
    meaningZh: '性别',
  });
});

it("stores a verb's frames as grammar cues", () => {
  expect(
    findSense('allege', 'report or maintain').synset.complements,
  ).toContain('<clause>');
});

it("stores the preposition of a sense's example", () => {
  expect(
    findSense('depend', 'have faith').synset.complements.split('\t'),
  ).toContain('on');
});

it('rejects a sense that WordNet lacks', () => {
  expect(() => annotateRow('bank\tnoun\t99\t10\t银行\t')).toThrow(
    'no sense 99 of "bank"',
  );
});

it('names the file and the column of an unknown grammar cue', () => {
  expect(() => annotateRow('bank\tnoun\t1\t10\t银行\t<dative>')).toThrow(
    /test.tsv.*cues/s,
  );
});
