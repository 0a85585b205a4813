export {importWordList} from './importWordList';
export {readWordListFile} from './readWordListFile';
export {listWordLists} from './repository';
export {countOutcomes, OUTCOME_GROUPS, type OutcomeGroup} from './result';
export {
  WORD_LIST_STATES,
  type WordList,
  type WordListResult,
  type WordListState,
} from './types';
export {undoUnfinishedWordLists, undoWordList} from './undoWordList';
