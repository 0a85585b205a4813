export {FileMark} from './components/FileMark';
export {SourceCover} from './components/SourceCover';
export {SourceFileGate} from './components/SourceFileGate';
export {formatFileSize} from './logic/formatFileSize';
export {getImportErrorMessage} from './logic/importError';
export {usePlayableMedia} from './logic/usePlayableMedia';
export {useTransferActions} from './logic/useSourceFile';
