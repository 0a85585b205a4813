import type {Route} from '../http/route';

export const LEXICON_ROUTES: Route[] = [];
