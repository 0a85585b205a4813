export * from './hooks';
export type * from './types';
export {type ConnectionState, useConnectionState} from './useConnectionState';
export {usePullToSync} from './usePullToSync';
