import type {Route} from '../http/route';

export const EXPLANATION_ROUTES: Route[] = [];
