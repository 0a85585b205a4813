export {decodeText} from './decodeText';
export {ImportError, type ImportErrorCode} from './importError';
export {MAX_TEXT_BYTES} from './limits';
export type {ParsedDocument, ParsedSentence} from './parsedDocument';
export {parseFile} from './parseFile';
export {parseText} from './plainText/parseText';
