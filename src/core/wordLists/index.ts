export {importWordList} from './importWordList';
export {readWordListFile} from './readWordListFile';
export {listWordLists} from './repository';
export {countOutcomes, OUTCOME_GROUPS} from './result';
export {
  WORD_LIST_STATES,
  type WordList,
  type WordListResult,
  type WordListState,
} from './types';
export {undoUnfinishedWordLists, undoWordList} from './undoWordList';
