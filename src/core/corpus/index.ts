export {CorpusError} from './corpusError';
export type {Page} from './page';
export {QUERY_TABLES} from './queryTables';
export {resumeInterruptedWork} from './resumeWork';

// Library
export {
  createFolder,
  deleteFolder,
  type Folder,
  listFolders,
  renameFolder,
  setFolderSortMode,
} from './folders/folders';
export {
  assertCapacity,
  assertFreeSpace,
  detectFullDisk,
} from './importing/diskSpace';
export {DuplicateSourceError} from './importing/duplicates';
export {createImporter, type Importer} from './importing/importer';
export {getInputDirectory} from './importing/inputFiles';
export {readPickedText} from './importing/readPickedText';
export {
  assertFileSize,
  assertSameFile,
  copyPickedFile,
  restoreSourceFile,
} from './importing/restoreFile';
export type {
  FileDependencies,
  ImportRequest,
  MediaLinkInput,
} from './importing/types';
export {setCacheState, type TransferError} from './sources/cacheState';
export {deleteSource, purgeDeletedSources} from './sources/deletion';
export {
  markSourceOpened,
  moveSource,
  renameSource,
  savePosition,
} from './sources/editing';
export * from './sources/media';
export * from './sources/paths';
export {
  type SourceErrorCode,
  TRANSCRIPTION_ERROR_CODES,
  type TranscriptionErrorCode,
} from './sources/errorCodes';
export {
  type ContinueReading,
  getContinueReading,
} from './sources/continueReading';
export {
  countSources,
  type FileSource,
  getSource,
  hasFile,
  LIBRARY_PAGE_SIZE,
  listSources,
  listSourcesByIds,
  listSourcesWhere,
  listSourcesWithFiles,
  type Source,
  type SourceQuery,
  type SourceSummary,
} from './sources/queries';
export {
  getSourceVocabulary,
  type SourcePhrase,
  type SourceVocabulary,
} from './sources/vocabulary';

// Reading
export {listCues} from './reading/cues';
export {
  MAX_SENTENCE_SEARCH_LENGTH,
  searchSentences,
  type SentenceMatch,
} from './reading/search';
export {
  findSentence,
  getSentence,
  listMarkedSentences,
  listSectionSentences,
  listSentences,
  type Mark,
  type SentenceDetail,
  type SentenceOccurrence,
} from './reading/sentences';
export {
  findOccurrencesAt,
  splitIntoSegments,
  type TextSegment,
} from './reading/spans';
export {listTimedSentences, type TimedSentence} from './reading/timedSentences';
export {findSectionIndex, getSectionRange} from './sources/sections';

// Transcripts
export {attachSubtitles} from './transcripts/attachSubtitles';
export {editSentence} from './transcripts/editSentences';
export {readSubtitleFile, type Subtitles} from './transcripts/readSubtitleFile';
export {
  replaceTranscript,
  writeTranscript,
} from './transcripts/replaceTranscript';
export {
  previewReplacement,
  type ReplacementResult,
  replaceWords,
  type SentenceReplacement,
  undoReplacement,
} from './transcripts/replaceWords';
export {
  getTranscriptSummary,
  type TranscriptSummary,
} from './transcripts/transcript';
export type {WordReplacement} from './transcripts/wordReplacement';

// Phrases
export {
  type BulkChange,
  type BulkOptions,
  type BulkResult,
  changePhrases,
  undoBulkSave,
} from './phrases/bulk';
export type {PhraseFilter} from './phrases/conditions';
export type {ContextMeaning, PhraseContext} from './phrases/context';
export {
  fillPhrase,
  findPhraseInContext,
  listContextOccurrences,
  setContextMeaning,
} from './phrases/contextMeanings';
export {countPhrases} from './phrases/count';
export {
  commitPendingDeletions,
  commitPhraseDeletion,
  commitPhraseDeletions,
  deletePhrase,
  undoPhraseDeletion,
} from './phrases/deletion';
export {
  findPhraseByLemma,
  getPhrase,
  listPhrasesById,
  type Phrase,
  type PhraseDetail,
} from './phrases/details';
export {
  getDisplayText,
  selectDefinition,
  selectMeaning,
} from './phrases/displayText';
export {
  editPhrase,
  type PhraseEdit,
  setPhraseFavorite,
} from './phrases/editing';
export {markKnown, unmarkKnown} from './phrases/known';
export {
  listPhraseIds,
  listPhrases,
  PHRASE_SORT_MODES,
  type PhraseCursor,
  type PhraseListItem,
  type PhraseQuery,
  type PhraseSortMode,
} from './phrases/list';
export {
  listOccurrences,
  listOccurrencesWhere,
  type OccurrenceCursor,
  type PhraseOccurrence,
} from './phrases/occurrences';
export {
  addToReviewNow,
  type PhraseInput,
  savePhrase,
  savePhrases,
} from './phrases/saving';
export {
  joinSentences,
  saveSnippet,
  type SnippetSelection,
} from './phrases/snippets';
export {truncateStart} from './truncateStart';

// Review
export {type Card, refreshSchedules} from './review/cards';
export {gradeCard, undoGrade} from './review/grading';
export {getNextCard, getReviewCard, type ReviewCard} from './review/queue';
export {getReviewResults, type ReviewResults} from './review/results';
export {listReviewScopes, type ReviewScope} from './review/scope';
export {getReviewSummary, type ReviewSummary} from './review/summary';
export {
  countSuspendedPhrases,
  listSuspendedPhrases,
  setCardSuspended,
} from './review/suspension';
