export {listCloudRequests} from './cloudRequests';
export {getCloudStep} from './cloudSteps';
export {
  type CloudTranscriber,
  createCloudTranscriber,
} from './cloudTranscriber';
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
export {
  canTranscribe,
  getTranscriptionError,
  isTranscriptionErrorCode,
} from './sourceState';
