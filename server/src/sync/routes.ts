import type {Route} from '../http/route';

export const SYNC_ROUTES: Route[] = [];
