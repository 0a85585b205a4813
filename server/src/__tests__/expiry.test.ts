import supertest from 'supertest';

import {createSeededAccount} from '../../dev/testing/seededAccount';
import {startTestServer} from '../../dev/testing/startTestServer';
import {EXPIRY_INTERVAL_MS} from '../expiry';
import {DAY_MS} from '../time';

afterEach(() => vi.useRealTimers());

test.each([
  ['sign_in_codes', 1],
  ['sessions', 180],
  ['refresh_tokens', 180],
  ['applied_changes', 180],
])(
  'a row of %s expires after %i days without a request',
  async (tableName, dayCount) => {
    vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
    const startTime = Date.now();
    let now = startTime;
    const server = await startTestServer({
      startJobs: false,
      getTime: () => now,
    });
    onTestFinished(server.close);
    const {records, syncChanges} = await createSeededAccount(
      server,
      'Tides',
      Buffer.from('audio'),
    );
    await syncChanges([
      {
        operation: 'update',
        entity: 'folder',
        id: records.folder.id,
        fields: {name: 'Sea'},
      },
    ]);
    await supertest(server.url)
      .post('/auth/code/request')
      .send({email: 'mei@example.com'});

    function countRowsAfter(elapsedMs) {
      now = startTime + elapsedMs;
      vi.advanceTimersByTime(EXPIRY_INTERVAL_MS);
      return server.dependencies.database.selectAll(
        `SELECT 1 FROM ${tableName}`,
      ).length;
    }

    expect(countRowsAfter(dayCount * DAY_MS - 1)).toBe(1);
    expect(countRowsAfter(dayCount * DAY_MS)).toBe(0);
  },
);
