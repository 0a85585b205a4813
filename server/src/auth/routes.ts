import type {Route} from '../http/route';

export const AUTH_ROUTES: Route[] = [];
