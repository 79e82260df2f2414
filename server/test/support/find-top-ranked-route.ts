import Big from 'big.js';
import { rankRoutes } from '../../../src/domain/routes/rank-routes';

const COST_BASIS = { ratedLPer100: new Big(8), pricePerLitre: new Big('1.50') };

/** Returns the element of `routes` that the app lists first. */
export function findTopRankedRoute(routes) {
  const appRoutes = routes.map((route) => ({
    ...route,
    distanceKm: new Big(route.distanceMeters).div(1000),
  }));
  return routes[rankRoutes(appRoutes, COST_BASIS, 'cost')[0].index];
}
