import {readdirSync} from 'node:fs';

import {dependencies} from '../../../../package.json';
import {LICENSES} from '../licenses.generated';

const names = LICENSES.map(({name}) => name);

test('every dependency of the app has a notice', () => {
  const missingNames = Object.keys(dependencies).filter(
    name => !name.startsWith('@phrasetrail/') && !names.includes(name),
  );

  expect(missingNames).toEqual([]);
});

test("the libraries inside the Reader's page have notices", () => {
  expect(names).toEqual(expect.arrayContaining(['jszip', 'pako']));
});

test('build tools and the preview have no notice', () => {
  expect(
    names.filter(name => ['jest', 'metro', 'react-native-web'].includes(name)),
  ).toEqual([]);
});

test('every packaged font has a notice', () => {
  const families = ['assets/fonts', 'generated/fonts']
    .flatMap(directory => readdirSync(directory))
    .map(fileName => fileName.split('-')[0]);

  expect(names.map(name => name.replaceAll(' ', ''))).toEqual(
    expect.arrayContaining(families),
  );
});

test('a standard text names the copyright holder in place of its placeholder', () => {
  const {notice} = LICENSES.find(({name}) => name === 'Silero VAD');

  expect(notice.match(/^Copyright.*/gm)).toEqual([
    'Copyright (c) 2020-present Silero Team',
  ]);
});
