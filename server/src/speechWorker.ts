import type {JobControls} from './jobs/types';
import {createTaskHandler} from './jobs/workerTask';
import {prepareSpeechModel} from './speech/prepareModel';
import {type RecognitionInput, recognizeFile} from './speech/recognizeFile';

const functions = {
  async recognizeFile(
    input: RecognitionInput & {speechModelDirectory: string | undefined},
    {signal, reportProgress}: JobControls,
  ) {
    const {directory} = await prepareSpeechModel(input.speechModelDirectory);
    return recognizeFile(input, directory, {
      signal,
      onCheckpoint: state =>
        reportProgress(state.checkpoint.positionMs / input.durationMs, state),
    });
  },
};

export type SpeechFunctions = typeof functions;

export default createTaskHandler(functions);
