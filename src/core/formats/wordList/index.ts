export {cleanCell} from './cleanCell';
export {hasChinese, type Entry as WordListEntry} from './entry';
export type {WordColumns} from './guessColumns';
export {listWords, type ParsedWordList, type SkippedRow} from './listWords';
export {
  MAX_WORD_LIST_ROWS,
  readWordTable,
  type WordTable,
} from './readWordTable';
