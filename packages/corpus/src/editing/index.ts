export {mapCardContext, mapOccurrences, type SentenceEdit} from './followEdit';
export {mapSpans} from './mapSpans';
export {createCardRelocator, relocatePosition} from './relocation';
