export {EditSentenceScreen} from './screens/EditSentenceScreen';
export {ReplaceWordsScreen} from './screens/ReplaceWordsScreen';
export {SubtitlesScreen} from './screens/SubtitlesScreen';
