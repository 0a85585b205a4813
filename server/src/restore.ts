import {restoreBackup} from './backups/restoreBackup';
import {DEFAULT_DATA_DIRECTORY} from './config';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const [backupDirectory] = process.argv.slice(2);
  if (!backupDirectory) {
    throw new Error('Usage: npm run restore -- BACKUP_DIRECTORY');
  }
  const {createdAt, replacedDirectory, hasKeptDeletions, hasKeptTransactions} =
    await restoreBackup(
      backupDirectory,
      process.env.DATA_DIRECTORY || DEFAULT_DATA_DIRECTORY,
    );
  console.log(`Restored the backup of ${createdAt}.`);
  console.log(`Any previous data is in ${replacedDirectory}.`);
  if (!hasKeptDeletions) {
    console.log(
      'No previous database was readable, so accounts that were deleted after the backup exist again.',
    );
  }
  if (!hasKeptTransactions) {
    console.log(
      'The purchases, renewals and refunds that followed the backup were not readable, and are lost.',
    );
  }
});
