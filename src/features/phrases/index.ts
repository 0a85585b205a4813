export {useResumeCard} from './logic/useResumeCard';
export {EditPhraseScreen} from './screens/EditPhraseScreen';
export {PhrasesScreen} from './screens/PhrasesScreen';
export {WordDetailScreen} from './screens/WordDetailScreen';
