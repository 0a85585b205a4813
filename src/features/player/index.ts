export {MiniPlayer} from './components/MiniPlayer';
export {PlayerScreen} from './screens/PlayerScreen';
export * from './transcriptEditing';
