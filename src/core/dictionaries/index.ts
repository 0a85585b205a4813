export type {Dictionary} from './catalog';
export {
  type Dictionaries,
  handleDeleteDictionaryRequest,
  openDictionaries,
} from './dictionaries';
export type {DictionaryFile} from './dictionaryFile';
export {type DictionaryFailure, isRetryableFailure} from './failures';
export {
  type ArticleSummary,
  createImportedLexicon,
  type ImportedLexicon,
} from './importedLexicon';
export {getArticlePagePath, getDictionaryDirectory} from './paths';
export type {DictionaryTask} from './tasks';
