export {ContextMeaning} from './components/ContextMeaning';
export {Headword} from './components/Headword';
export {LookupSheet} from './components/LookupSheet';
export {PronounceButton} from './components/PronounceButton';
export {TappableSentence} from './components/TappableSentence';
export type {LookupTarget} from './logic/candidates';
export {selectDefinition, selectMeaning} from './logic/explanations';
export {usePronounce} from './logic/pronunciation';
export {useLookupSheetHeight} from './logic/sheetHeight';
