export {type FileStatus, getFileStatus} from './fileStatus';
export {subscribeToReconnection} from './reconnection';
export {createSourceFiles, type SourceFiles} from './sourceFiles';
