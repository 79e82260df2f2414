import { decode as decodePolyline } from '@googlemaps/polyline-codec';
import Big from 'big.js';
import type { KyInstance } from 'ky';
import { geocodeResponseSchema } from '../../contract/geocode';
import { routesResponseSchema, type Route as RouteBody } from '../../contract/routes';
import type { Route } from '../domain/routes/route';
import type { RoutingService } from '../ports/routing';

function toRoute(body: RouteBody): Route {
  return {
    distanceKm: new Big(body.distanceMeters).div(1000),
    durationSeconds: body.durationSeconds,
    hasToll: body.hasToll,
    tollPrice: body.tollPrice === null ? null : new Big(body.tollPrice),
    path: decodePolyline(body.polyline).map(([lat, lng]) => ({ lat, lng })),
  };
}

export function createRoutingClient(backend: KyInstance): RoutingService {
  return {
    async findRoutes(request) {
      const json = { ...request, alternatives: true, computeTolls: true };
      const { routes, attribution } = routesResponseSchema.parse(
        await backend.post('routes', { json }).json(),
      );
      return { routes: routes.map(toRoute), attribution };
    },

    async searchLocations(query, bias) {
      const searchParams = { query, ...bias };
      return geocodeResponseSchema.parse(await backend.get('geocode', { searchParams }).json());
    },
  };
}
