export {type Account, openAccount} from './openAccount';
export type {RequestQueue} from './requestQueue';
export {getDatabaseName, getRequestQueueKey} from './storageNames';
