export * from './hooks';
export type * from './types';
export {usePullToSync} from './usePullToSync';
