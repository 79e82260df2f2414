import type { Coordinates } from '../domain/coordinates';
import type { NamedLocation, Route, RouteRequest } from '../domain/routes/route';

/** Both methods reject when the backend fails or does not answer. */
export interface RoutingService {
  findRoutes(request: RouteRequest): Promise<{ routes: Route[]; attribution: string }>;
  searchLocations(
    query: string,
    bias: Coordinates | null,
  ): Promise<{ results: NamedLocation[]; attribution: string }>;
}
