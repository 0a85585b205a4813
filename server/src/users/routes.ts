import type {Route} from '../http/route';

export const USER_ROUTES: Route[] = [];
