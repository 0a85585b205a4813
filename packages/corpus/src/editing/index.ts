export {mapCardContext, mapOccurrences, type SentenceEdit} from './followEdit';
export {mapSpans} from './mapSpans';
