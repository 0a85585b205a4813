import type {Response} from 'express';

/** A response with the values that earlier middleware stores in `locals`. */
export type RouteResponse = Response<
  unknown,
  {routePath?: string; userId?: string; errorCode?: string}
>;
