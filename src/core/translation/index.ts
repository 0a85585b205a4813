export {listGlosses, type SentencePart} from './glosses';
export {
  createTranscriptTranslator,
  type TranscriptTranslationStatus,
} from './transcriptTranslator';
export {type TextSelection, translateSelection} from './translateSelection';
