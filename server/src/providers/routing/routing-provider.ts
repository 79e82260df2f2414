import type { Route, RoutesRequest } from '../../../../contract/routes';

export type RoutePoint = [lat: number, lng: number];

export interface RouteCandidate extends Omit<Route, 'polyline'> {
  hasFerry: boolean;
  path: RoutePoint[];
}

export interface RouteSearch extends RoutesRequest {
  /** What the search minimizes, from 0 (duration, the provider's default) to 1 (distance). */
  distanceWeight: number;
}

export interface RoutingProvider {
  attribution: string;
  /** One search for shorter routes is sent for each of these values of `distanceWeight`. */
  distanceWeights: number[];
  /** Returns the provider's routes, best first, or none. With `avoidTolls` they can still have tolls. */
  searchRoutes(search: RouteSearch, signal: AbortSignal): Promise<RouteCandidate[]>;
}
