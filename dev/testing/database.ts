import {openDatabase} from '@core/db';

import {openNodeConnection} from '../node/databaseDriver';

/** Opens an empty, migrated database in memory. */
export function openTestDatabase() {
  const driver = {open: async () => openNodeConnection(':memory:')};
  return openDatabase(driver, 'test');
}
