import {getDisplayStatus} from '../logic/displayStatus';

const QUEUED_SOURCE = {
  status: 'queued',
  isReadable: true,
  isDownloading: false,
  isRefused: false,
};

test.each<[string, string, any, any]>([
  ['a stored Source', 'extracting', {}, 'online'],
  ['a stored Source while offline', 'waitingForConnection', {}, 'offline'],
  ['a stored Source after a failed sync', 'waitingForSync', {}, 'failed'],
  ['a stored Source of a guest', 'waitingForSignIn', {}, 'guest'],
  ['a partly uploaded Source', 'preparing', {isReadable: false}, 'online'],
  ['a ready Source while offline', 'ready', {status: 'ready'}, 'offline'],
  [
    'a ready Source with rows to pull',
    'downloading',
    {status: 'ready', isDownloading: true},
    'online',
  ],
  [
    'an interrupted download',
    'waitingForConnection',
    {status: 'ready', isDownloading: true},
    'offline',
  ],
  ['a refused Source', 'refused', {isRefused: true}, 'online'],
  [
    'a PDF before its upload',
    'waitingForUpload',
    {type: 'pdf', isReadable: false},
    'online',
  ],
  ['a failed Source while offline', 'failed', {status: 'failed'}, 'offline'],
])('%s has the status %s', (_name, expectedStatus, fields, connection) => {
  expect(
    getDisplayStatus({...QUEUED_SOURCE, ...fields}, connection, false),
  ).toBe(expectedStatus);
});

test('a running import has the status storing while offline', () => {
  expect(getDisplayStatus(QUEUED_SOURCE as any, 'offline', true)).toBe(
    'storing',
  );
});
