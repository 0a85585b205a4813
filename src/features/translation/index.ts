export {SelectionTranslationSheet} from './components/SelectionTranslationSheet';
export {SentenceTranslation} from './components/SentenceTranslation';
