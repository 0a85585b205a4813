import {once} from 'node:events';
import {constants, getPriority, setPriority} from 'node:os';

import {createLogger, exitOnUncaughtError} from './logger';
import {prepareSpeechModel} from './speech/prepareModel';
import {recognizeFile} from './speech/recognizeFile';
import type {SpeechMessage, SpeechTask} from './transcription/transcriber';

function sendMessage(message: SpeechMessage): void {
  process.send?.(message);
}

exitOnUncaughtError(createLogger('fatal'));
// The API and the extraction workers get the CPU first. A higher value is a lower priority.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
const disconnection = new AbortController();
process.once('disconnect', () => disconnection.abort());

const [task] = (await once(process, 'message')) as [SpeechTask];
const {directory} = await prepareSpeechModel(task.speechModelDirectory);
const sentences = await recognizeFile(task.input, directory, {
  signal: disconnection.signal,
  onCheckpoint: sendMessage,
});
sendMessage({sentences});
