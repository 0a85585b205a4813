export {type Account, openAccount} from './openAccount';
export type {RequestHandlers, RequestQueue} from './requestQueue';
export {getDatabaseName, getRequestQueueKey} from './storageNames';
