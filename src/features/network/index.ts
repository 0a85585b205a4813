export {RelatedPhrases} from './components/RelatedPhrases';
export {NetworkScreen} from './screens/NetworkScreen';
