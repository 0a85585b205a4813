import {createBackup} from './backups/createBackup';
import {DEFAULT_DATA_DIRECTORY} from './config';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const [outputDirectory] = process.argv.slice(2);
  if (!outputDirectory) {
    throw new Error('Usage: npm run backup -- NEW_DIRECTORY');
  }
  const {files} = await createBackup(
    process.env.DATA_DIRECTORY || DEFAULT_DATA_DIRECTORY,
    outputDirectory,
  );
  const totalBytes = files.reduce((sum, {size}) => sum + size, 0);
  console.log(
    `Wrote ${files.length} files (${totalBytes} bytes) to ${outputDirectory}`,
  );
});
