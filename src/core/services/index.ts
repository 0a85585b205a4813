export * from './hooks';
export type * from './types';
export {type ConnectionState, useConnectionState} from './useConnectionState';
export {useIsMember} from './useIsMember';
export {usePlaybackRate} from './usePlaybackRate';
export {usePullToSync} from './usePullToSync';
export {useStudyDay} from './useStudyDay';
