export {ArticlePreview} from './components/ArticlePreview';
export {ArticleReader} from './components/ArticleReader';
export {ArticleSection} from './components/ArticleSection';
export {DictionariesRow} from './components/DictionariesRow';
export {useArticles, useEnabledDictionaries} from './logic/articles';
export {DictionariesScreen} from './screens/DictionariesScreen';
