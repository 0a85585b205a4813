export {decodeText} from './decodeText';
export {getExtension} from './fileName';
export {ImportError, type ImportErrorCode} from './importError';
export {assertTextSize, MAX_TEXT_BYTES} from './limits';
export type {ParsedDocument, ParsedSentence} from './parsedDocument';
export {parseFile} from './parseFile';
export {parseText} from './plainText/parseText';
