import {classifyDictionaryFiles} from '../files';

const classifyNames = (names: string) =>
  classifyDictionaryFiles(names.split(' ').map(name => ({name})));

test.each([
  ['a.MDX a.css readme.txt', 'mdx'],
  ['a.ifo a.idx.gz a.dict.dz a.syn', 'starDict'],
  ['a.tsv readme.txt', 'csv'],
  ['a.txt', 'csv'],
  ['a.zip a.mdd', 'zip'],
])('%s is a dictionary in the format %s', (names, format) => {
  expect(classifyNames(names)).toMatchObject({format});
});

test('an MDX takes all of its resource archives', () => {
  expect(classifyNames('a.mdd a.mdx a.1.mdd')).toMatchObject({
    mdds: [{name: 'a.mdd'}, {name: 'a.1.mdd'}],
  });
});

test.each([
  ['a.ifo a.idx', 'missingStarDictFile'],
  ['a.dict.dz', 'missingStarDictFile'],
  ['a.mdd readme.txt', 'missingMdx'],
  ['a.mdx b.mdx', 'multipleDictionaries'],
  ['a.mdx b.ifo b.idx b.dict', 'multipleDictionaries'],
  ['a.eudic', 'unsupportedFormat'],
])('%s is refused with %s', (names, errorCode) => {
  expect(classifyNames(names)).toEqual({errorCode});
});
