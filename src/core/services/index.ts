export * from './hooks';
export type * from './types';
export {type ConnectionState, useConnectionState} from './useConnectionState';
export {usePlaybackRate} from './usePlaybackRate';
export {usePullToSync} from './usePullToSync';
