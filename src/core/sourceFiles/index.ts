export {
  createDataPolicy,
  isWaitingForWifi,
  LARGE_FILE_BYTES,
} from './dataPolicy';
export {type FileStatus, getFileStatus} from './fileStatus';
export {
  getPlayableMedia,
  isUnplayable,
  type PlayableMedia,
} from './playableMedia';
export {subscribeToReconnection} from './reconnection';
export {createSourceFiles, type SourceFiles} from './sourceFiles';
export {
  type CachedSource,
  countUnsentSources,
  measureStorage,
} from './storageUsage';
