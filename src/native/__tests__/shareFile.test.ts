import {readdirSync, readFileSync, rmSync} from 'node:fs';

import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import {shareFile} from '../shareFile';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('@dev/testing/reactNativeFs').createFakeReactNativeFs();
  return {...fs, CachesDirectoryPath: fs.DocumentDirectoryPath};
});

const FILE = {
  name: '语料-1.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.of(0, 255, 7),
};

afterAll(() => rmSync(CachesDirectoryPath, {recursive: true}));

test('shares the bytes by the URL of a cached file', async () => {
  await shareFile(FILE);

  const [{url, ...options}] = Share.open.mock.lastCall;
  expect([...readFileSync(new URL(url))]).toEqual([0, 255, 7]);
  expect(options).toEqual({type: 'application/pdf', failOnCancel: false});
});

test('keeps only the last shared file', async () => {
  await shareFile(FILE);
  await shareFile({...FILE, name: 'next.csv'});

  expect(readdirSync(`${CachesDirectoryPath}/shared`)).toEqual(['next.csv']);
});
