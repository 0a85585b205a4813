import {readFile} from 'node:fs/promises';
import {join} from 'node:path';

import {loadSpeechModel, type SpeechModel} from '@phrasetrail/speech';
import {InferenceSession, Tensor} from 'onnxruntime-node';

/** One core for each transcription, so that the API and other jobs keep theirs. */
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  logSeverityLevel: 3,
};

/** Loads a `directory` of `prepareSpeechModel`. */
export function openModel(directory: string): Promise<SpeechModel> {
  return loadSpeechModel({
    Tensor,
    createSession: fileName =>
      InferenceSession.create(join(directory, fileName), SESSION_OPTIONS),
    readText: fileName => readFile(join(directory, fileName), 'utf8'),
  });
}
