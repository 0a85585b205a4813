import {getPlainDefinition} from '../logic/definitions';

const createEntry = gloss => ({sensesZh: [{glosses: [gloss]}], sensesEn: []});

function getDefinition(definitionZh, coreEntry) {
  const match = {source: 'imported', entry: createEntry('海港'), coreEntry};
  return getPlainDefinition({match, fields: {definitionZh}}, 'zh');
}

test('the built-in definition accompanies an imported article', () => {
  expect(getDefinition('海港', createEntry('港口'))).toEqual({
    text: '港口',
    source: 'core',
  });
});

test('an imported definition is not repeated below its article', () => {
  expect(getDefinition('海港').text).toBe('');
});

test('the learner’s own definition replaces the built-in one', () => {
  expect(getDefinition('避风港', createEntry('港口'))).toEqual({
    text: '避风港',
    source: 'saved',
  });
});
