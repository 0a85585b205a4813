import {createLogger, exitOnUncaughtError} from './logger';
import {runCommand} from './runCommand';
import {waitForShutdownSignal} from './shutdown';
import {prepareSpeechModel} from './speech/prepareModel';
import {assertFfmpegInstalled} from './startFfmpeg';
import {startWorker} from './transcription/remote/startWorker';
import {parseWorkerConfig} from './transcription/remote/workerConfig';
import {createTranscriber} from './transcription/transcriber';

const shutdownSignal = waitForShutdownSignal();
const config = await runCommand(async () => {
  const workerConfig = parseWorkerConfig(process.env);
  // A worker without ffmpeg or its model would fail every job in the queue.
  assertFfmpegInstalled();
  await prepareSpeechModel(workerConfig.speechModelDirectory);
  return workerConfig;
});
const logger = createLogger(config.logLevel);
exitOnUncaughtError(logger);
const transcriber = createTranscriber(config.speechModelDirectory);
const worker = startWorker(config, transcriber, logger);

logger.info({signal: await shutdownSignal}, 'Shutting down');
await worker.close();
// After a timeout in `close`, a connection may still be retrying.
process.exit(0);
