export {isTranscriptPartial} from './localTasks';
export {
  createLocalTranscriber,
  type LocalTranscriber,
} from './localTranscriber';
export type {LocalProgress} from './localTypes';
export {
  createSpeechModelFiles,
  SPEECH_MODEL_BYTES,
  type SpeechModelFiles,
} from './modelFiles';
