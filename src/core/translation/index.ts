export {listGlosses, type SentencePart} from './glosses';
export type {UnavailableCause} from './requests';
export {
  createTranscriptTranslator,
  type TranscriptTranslationStatus,
} from './transcriptTranslator';
export {type TextSelection, translateSelection} from './translateSelection';
