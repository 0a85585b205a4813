export {alignText} from './alignText';
export {alignTranslations} from './cues/alignTranslations';
export {buildTranscript, layOutTranscript} from './cues/buildTranscript';
export {joinCues} from './cues/joinCues';
export {groupSimultaneousCues} from './cues/sequenceCues';
export type {SpeechCue, TimedText} from './cues/types';
export {buildDocument} from './document/buildDocument';
export {splitLongChapters} from './document/sections';
export type {
  Block,
  DocumentContent,
  DocumentOptions,
  DocumentSentence,
} from './document/types';
export {ENCODING_LABELS} from './encodings';
export {hasHyphenatedEnd, joinLines} from './joinLines';
export {countHanCharacters, detectLanguage} from './language';
export {truncateText} from './limitLength';
export {normalizeText} from './normalizeText';
export {searchBinary} from './searchBinary';
export {splitSentences, type TextRange} from './sentences/splitSentences';
export {countWords, type Token, tokenize} from './tokenize';
