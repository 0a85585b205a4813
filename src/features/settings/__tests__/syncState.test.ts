import {createI18n} from '@core/i18n/createI18n';

import {formatSyncTime, getSyncState} from '../logic/syncState';

const SYNCED_STATUS = {
  phase: 'idle',
  pendingChangeCount: 0,
  rejectedChangeCount: 0,
  lastSyncedAt: 1,
};

test.each([
  [{}, 'synced'],
  [{pendingChangeCount: 2}, 'pending'],
  [{lastSyncedAt: null}, 'pending'],
  [{rejectedChangeCount: 1}, 'incomplete'],
  [{isStorageFull: true}, 'storageFull'],
  [{phase: 'offline', pendingChangeCount: 2}, 'offline'],
])('a status with %j is %s', (fields, expected) => {
  expect(getSyncState({...SYNCED_STATUS, ...fields})).toBe(expected);
});

test.each([
  ['en', 'Mar 4, 2020, 09:05'],
  ['zh', '2020 年 3 月 4 日 09:05'],
])('an earlier day is a full date in %s', (language, expected) => {
  const t = createI18n(language).getFixedT(null, 'settings');
  expect(formatSyncTime(t, Date.parse('2020-03-04T09:05'))).toBe(expected);
});
