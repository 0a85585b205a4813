import {resolveLanguage} from '..';
import {RESOURCES} from '../resources';

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : listKeys(value, `${prefix}${key}.`),
  );
}

test('Chinese has every English key except the singular forms', () => {
  const expectedKeys = listKeys(RESOURCES.en).filter(
    key => !key.endsWith('_one'),
  );

  expect(listKeys(RESOURCES.zh).sort()).toEqual(expectedKeys.sort());
});

test.each([
  ['system', ['zh-Hans-CN', 'en-US'], 'zh'],
  ['system', ['ja-JP', 'zh-TW'], 'zh'],
  ['system', ['en-GB', 'zh-CN'], 'en'],
  ['system', ['fr-FR'], 'en'],
  ['zh', ['en-US'], 'zh'],
])(
  'preference %s with tags %j resolves to %s',
  (preference, tags, expected) => {
    expect(resolveLanguage(preference, tags)).toBe(expected);
  },
);
