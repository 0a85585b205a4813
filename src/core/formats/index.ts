export {decodeText} from './decodeText';
export * from './epub/epubFormat';
export {FeedError} from './feed/feedError';
export {findFeedLinks} from './feed/findFeedLinks';
export {assertFeedLimit, FEED_LIMITS} from './feed/limits';
export {type Episode, type ParsedFeed, parseFeed} from './feed/parseFeed';
export {readFileHeader} from './fileHeader';
export {getExtension, removeExtension} from './fileName';
export {ImportError, isSourceLimitError} from './importError';
export {assertTextSize, MAX_TEXT_BYTES} from './limits';
export {
  detectMediaExtension,
  isUnsupportedMedia,
  MATROSKA_EXTENSION,
} from './media/containers';
export {inspectMatroska} from './media/matroska';
export {readDurationSec} from './media/mediaFormats';
export type {ParsedDocument} from './parsedDocument';
export {assertTextExtension, parseFile} from './parseFile';
export {parseText} from './plainText/parseText';
export * from './sourceFormat';
export {createSourceFormats} from './sourceFormats';
export {ChineseOnlyError, parseSubtitles} from './subtitles/parseSubtitles';
export {hasSubtitleExtension} from './subtitles/subtitleFormat';
export * from './wordList';
