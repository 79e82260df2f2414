import { deletePlannedRoute, replacePlannedRoute } from '../database/planned-routes';
import { coarsenCoordinates, type Coordinates } from '../domain/coordinates';
import type { Handoff, NavigationApp } from '../domain/routes/navigation-apps';
import type { Route, RouteRequest } from '../domain/routes/route';
import { requestBackend } from './backend-request';
import { openNavigationApp, type HandoffResult } from './navigation-apps';
import type { ServiceContext } from './service-context';

type RouteSearchResult =
  | { kind: 'found'; routes: Route[]; attribution: string }
  | { kind: 'no-route' | 'no-toll-free-route' | 'offline' | 'unavailable' };

export interface RouteChoice {
  handoff: Handoff;
  route: Route;
  destinationLabel: string;
  currency: string;
}

export function createRouteService({ database, ports, write }: ServiceContext) {
  const { clock, connectivity, linking, routing } = ports;

  async function findRoutes(request: RouteRequest): Promise<RouteSearchResult> {
    const result = await requestBackend(connectivity, () => routing.findRoutes(request));
    if (result.kind !== 'answered') return result;
    if (result.reply.routes.length > 0) return { kind: 'found', ...result.reply };
    return { kind: request.avoidTolls ? 'no-toll-free-route' : 'no-route' };
  }

  function searchLocations(query: string, position: Coordinates | null) {
    return requestBackend(connectivity, () =>
      routing.searchLocations(query, position && coarsenCoordinates(position)),
    );
  }

  async function handOffRoute(app: NavigationApp, choice: RouteChoice): Promise<HandoffResult> {
    const { handoff, route, destinationLabel, currency } = choice;
    // The plan is stored first, because the system may suspend this app once the other one opens.
    await write(
      replacePlannedRoute(database, {
        handedOffAt: clock.getNow(),
        destinationLabel,
        destinationLat: handoff.destination.lat,
        destinationLng: handoff.destination.lng,
        distanceKm: route.distanceKm,
        tollPrice: route.tollPrice,
        currency,
      }),
    );
    const result = await openNavigationApp(linking, app, handoff);
    if (result.kind === 'not-opened') await write([deletePlannedRoute(database)]);
    return result;
  }

  return { findRoutes, searchLocations, handOffRoute };
}
