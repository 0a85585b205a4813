export {useMediaSources} from './logic/useMediaSources';
export {ChooseMediaScreen} from './screens/ChooseMediaScreen';
export {ImportScreen} from './screens/ImportScreen';
export {PasteTextScreen} from './screens/PasteTextScreen';
export {VideoLinkScreen} from './screens/VideoLinkScreen';
