export {WordListResultScreen} from './screens/WordListResultScreen';
export {WordListsScreen} from './screens/WordListsScreen';
