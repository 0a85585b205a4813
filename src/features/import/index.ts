export {ImportScreen} from './screens/ImportScreen';
export {PasteTextScreen} from './screens/PasteTextScreen';
