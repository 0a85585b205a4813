import {assertRestoreComplete} from './backups/restoreBackup';
import {parseProductionConfig} from './config';
import {lockDataDirectory} from './dataDirectory';
import {exitOnUncaughtError} from './logger';
import {runCommand} from './runCommand';
import {startServer} from './server';
import {waitForShutdownSignal} from './shutdown';

const shutdownSignal = waitForShutdownSignal();
const {server, releaseLock} = await runCommand(async () => {
  const config = parseProductionConfig(process.env);
  const release = lockDataDirectory(config.dataDirectory);
  assertRestoreComplete(config.dataDirectory);
  return {server: await startServer(config), releaseLock: release};
});
const {embeddings, logger} = server.dependencies;
exitOnUncaughtError(logger);
try {
  embeddings.preload();
} catch (error) {
  // Routes that need no embeddings still work.
  logger.error({err: error}, 'Loading the embeddings failed');
}
logger.info({url: server.url}, 'Server ready');

logger.info({signal: await shutdownSignal}, 'Shutting down');
await server.close();
releaseLock();
