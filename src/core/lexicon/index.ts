export {
  type CoreLexicon,
  type CoreLexiconState,
  createCoreLexicon,
} from './coreLexicon';
export {
  createDictionaryDatabase,
  type DictionaryDatabase,
} from './dictionaryDatabase';
export {
  createLookupContext,
  type ExplainRequest,
  handleExplainRequest,
} from './explainRequest';
export {createLookupService, type LookupService} from './lookupService';
export type * from './types';
