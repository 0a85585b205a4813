export {alignText} from './alignText';
export {buildDocument} from './document/buildDocument';
export type {Block, DocumentContent, DocumentSentence} from './document/types';
export {hasHyphenatedEnd, joinLines} from './joinLines';
export {detectLanguage} from './language';
export {truncateText} from './limitLength';
export {normalizeText} from './normalizeText';
export {splitSentences, type TextRange} from './sentences/splitSentences';
export {countWords, findTokenAt, type Token, tokenize} from './tokenize';
