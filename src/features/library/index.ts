export {
  SourceOverlay,
  type SourceOverlayState,
} from './components/SourceOverlay';
export {SourceStatus} from './components/SourceStatus';
export {getActivity} from './logic/activity';
export {useSourceNavigation} from './logic/sourceActions';
export {useLengthLabel} from './logic/useLengthLabel';
export {LibraryScreen} from './screens/LibraryScreen';
