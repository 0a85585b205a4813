export {PdfContentsScreen} from './pdf/PdfContentsScreen';
export {ContentsScreen} from './screens/ContentsScreen';
export {ReaderScreen} from './screens/ReaderScreen';
export {SearchScreen} from './screens/SearchScreen';
