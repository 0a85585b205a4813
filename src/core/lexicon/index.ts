export {
  type CoreLexicon,
  type CoreLexiconState,
  createCoreLexicon,
} from './coreLexicon';
export {createLookupService, type LookupService} from './lookupService';
export type * from './types';
