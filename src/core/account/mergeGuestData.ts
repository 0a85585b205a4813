import {
  BATCH_SIZE,
  decodeRow,
  ENTITY_NAMES,
  type SqlRow,
  TABLES,
} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';
import {
  commitPhraseDeletions,
  purgeDeletedSources,
  refreshSchedules,
} from '@core/corpus';
import {
  appendChange,
  type Database,
  insertRecords,
  openDatabase,
  type TableName,
  type Transaction,
} from '@core/db';
import type {KeyValueStore, Platform} from '@core/platform';

import {appendRequest, loadRequests, saveRequests} from './requestStorage';
import {getDatabaseName} from './storageNames';

const GUEST_DATA_KEY = 'hasGuestData';

async function copyTable(
  guest: Database,
  account: Database,
  tableName: TableName,
  writeRows: (transaction: Transaction, rows: SqlRow[]) => Promise<unknown>,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  let lastRowId = 0;
  while (true) {
    const rows = await guest.selectAll(
      `SELECT rowid AS row_id, * FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [lastRowId, BATCH_SIZE],
    );
    if (rows.length === 0) {
      return;
    }
    await account.write(transaction => writeRows(transaction, rows));
    lastRowId = Number(rows[rows.length - 1]?.row_id);
    await yieldIfDue();
  }
}

async function insertChanges(
  transaction: Transaction,
  rows: SqlRow[],
): Promise<void> {
  for (const row of rows) {
    await appendChange(
      transaction,
      JSON.parse(String(row.payload)),
      String(row.change_id),
    );
  }
}

/** Copies a table that only this device has. */
function copyLocalTable(
  guest: Database,
  account: Database,
  tableName: TableName,
): Promise<void> {
  return copyTable(guest, account, tableName, async (transaction, rows) => {
    for (const row of rows) {
      const columns = Object.keys(row).filter(name => name !== 'row_id');
      await transaction.modify(
        tableName,
        `INSERT OR IGNORE INTO ${tableName} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
        columns.map(name => row[name] ?? null),
      );
    }
  });
}

/** The guest has never synced, so its change log describes all of its rows. */
async function copyDatabase(guest: Database, account: Database): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    await copyTable(guest, account, TABLES[entity].name, (transaction, rows) =>
      insertRecords(
        transaction,
        entity,
        rows.map(row => decodeRow(entity, row)),
        'ON CONFLICT DO NOTHING',
      ),
    );
  }
  await copyTable(guest, account, 'cards', (transaction, rows) =>
    refreshSchedules(
      transaction,
      rows.map(row => String(row.id)),
    ),
  );
  await copyLocalTable(guest, account, 'local_transcriptions');
  await copyLocalTable(guest, account, 'staged_sentences');
  await copyLocalTable(guest, account, 'word_lists');
  await copyLocalTable(guest, account, 'word_list_entries');
  await copyTable(guest, account, 'changes', insertChanges);
}

async function moveRequests(
  storage: KeyValueStore,
  userId: string,
): Promise<void> {
  const guestRequests = await loadRequests(storage, null);
  const accountRequests = await loadRequests(storage, userId);
  await saveRequests(
    storage,
    userId,
    guestRequests.reduce(appendRequest, accountRequests),
  );
  await saveRequests(storage, null, []);
}

/** Call this before the guest writes. Without the mark, `mergeGuestData` does not open its file. */
export function markGuestData(storage: KeyValueStore): Promise<void> {
  return storage.setItem(GUEST_DATA_KEY, 'true');
}

/**
 * Moves the guest's work into the account. Each step is idempotent and the
 * guest's file is deleted last, so the next call completes an interrupted one.
 */
export async function mergeGuestData(
  {
    databases,
    files,
    storage,
  }: Pick<Platform, 'databases' | 'files' | 'storage'>,
  userId: string,
  account: Database,
): Promise<void> {
  if ((await storage.getItem(GUEST_DATA_KEY)) === null) {
    return;
  }
  const guest = await openDatabase(databases, getDatabaseName(null));
  try {
    await commitPhraseDeletions(guest);
    await purgeDeletedSources(guest, files);
    await copyDatabase(guest, account);
  } finally {
    await guest.close();
  }
  await moveRequests(storage, userId);
  await databases.delete(getDatabaseName(null));
  await storage.removeItem(GUEST_DATA_KEY);
}
