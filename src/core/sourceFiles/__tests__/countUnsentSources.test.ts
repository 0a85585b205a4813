import {setCacheState} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

import {countUnsentSources} from '../storageUsage';

test.each([
  ['only on this phone', 'cached', false, 1],
  ['uploaded', 'cached', true, 0],
  ['only on another phone', 'none', false, 0],
])(
  'the count for a file that is %s',
  async (_name, cacheState, isFileUploaded, expectedCount) => {
    const database = await openTestDatabase();
    const file = {name: 'Tides.epub', size: 1, sha256: '0'.repeat(64)};
    const {source} = await seedSource(database, {file, isFileUploaded});
    await setCacheState(database, source.id, cacheState);

    expect(await countUnsentSources(database)).toBe(expectedCount);
  },
);
