// A transcription worker that holds its first job at 10 s of audio, so that a test can kill it there.
import {createLogger} from '../../src/logger';
import {startWorker} from '../../src/transcription/remote/startWorker';
import {parseWorkerConfig} from '../../src/transcription/remote/workerConfig';
import {createFakeTranscriber} from '../fakes/transcriber';

const transcriber = createFakeTranscriber();
void transcriber.pauseAt(10_000);
startWorker(
  parseWorkerConfig(process.env),
  transcriber,
  createLogger('silent'),
);
