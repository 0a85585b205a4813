export {ContentsScreen} from './screens/ContentsScreen';
export {ReaderScreen} from './screens/ReaderScreen';
