import {describeFailure} from '../failures';
import {assertCompleteGroup, groupDictionaryFiles} from '../fileGroups';

const groupNames = names =>
  groupDictionaryFiles(names.split(' ').map(name => ({name})));

function findFailure(group) {
  try {
    assertCompleteGroup(group);
    return null;
  } catch (error) {
    return describeFailure(error);
  }
}

test.each([
  ['a.mdx other.mdd look.css', ['a.mdx other.mdd look.css']],
  ['a.mdx b.MDX A.1.mdd b.mdd', ['a.mdx A.1.mdd', 'b.MDX b.mdd']],
  ['a.mdx a.v2.mdx a.v2.mdd', ['a.mdx', 'a.v2.mdx a.v2.mdd']],
  ['a.mdx b.mdx look.css', ['a.mdx look.css', 'b.mdx look.css']],
  ['a.csv b.ifo b.idx b.dict.dz', ['a.csv', 'b.ifo b.idx b.dict.dz']],
  ['a.mdx a.mdd a.ifo a.idx a.dict', ['a.mdx a.mdd', 'a.ifo a.idx a.dict']],
  ['a.zip a.mdx a.css', ['a.zip', 'a.mdx a.css']],
  ['a.mdx b.mdx c.mdd', ['a.mdx', 'b.mdx', 'c.mdd']],
  ['a.mdx b.idx b.dict', ['a.mdx', 'b.idx b.dict']],
])('the selection "%s" is grouped by dictionary', (names, expected) => {
  const groups = groupNames(names).map(({files}) =>
    files.map(({name}) => name).join(' '),
  );
  expect(groups).toEqual(expected);
});

test('a cancelled selection has no group', () => {
  expect(groupDictionaryFiles([])).toEqual([]);
});

test.each([
  ['朗道.ifo', ['朗道.idx', '朗道.dict']],
  ['terms.ifo terms.dict.dz', ['terms.idx']],
  ['terms.idx.gz terms.dict.dz', ['terms.ifo']],
  ['look.css harbor.1.mdd', ['harbor.mdx']],
])('the selection "%s" lacks %j', (names, expected) => {
  expect(findFailure(groupNames(names)[0]).missingFiles).toEqual(expected);
});

test('a file of another format is refused', () => {
  expect(findFailure(groupNames('a.eudic')[0]).code).toBe('unsupportedFormat');
});
