export {
  DECODER_OUTPUT_NAMES,
  type InferenceRuntime,
  loadSpeechModel,
  MODEL_FILE_NAMES,
  MODEL_FORMAT_VERSION,
  type ModelConfig,
  SAMPLE_RATE,
  type SpeechModel,
} from './model';
export {type Checkpoint, createRecognizer} from './recognizer';
export type {TimedText} from './sentences';
