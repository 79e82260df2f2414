import type { RouteCandidate } from '../providers/routing/routing-provider';
import { estimateRelativeFuel } from './fuel-model';
import { areRoutesSimilar } from './route-similarity';

const MAX_ROUTE_COUNT = 3;
const MAX_DURATION_FACTOR = 1.25;
const DURATION_MARGIN_SECONDS = 120;

/** A smaller saving is the same route with another lane or slip road. */
const MIN_FUEL_SAVING_FRACTION = 0.005;

/**
 * Selects at most three distinct routes, in the order of `candidates`: the provider's first, which must
 * be `candidates[0]`; the one with the least modelled fuel; and the best toll-free route, or else the
 * next best.
 */
export function selectRoutes(candidates: RouteCandidate[]): RouteCandidate[] {
  const [firstRoute] = candidates;
  if (!firstRoute) return [];

  const leastFuelRoute = findLeastFuelRoute(candidates, firstRoute);
  const tollFreeRoutes = leastFuelRoute.hasToll ? selectTollFreeRoutes(candidates, firstRoute) : [];
  const selectedRoutes = [...new Set([firstRoute, leastFuelRoute, ...tollFreeRoutes])];

  // The app prices fuel by distance alone, so it would rank a shorter route above one that burns less.
  const minDistanceMeters = Math.max(leastFuelRoute.distanceMeters, tollFreeRoutes[0]?.distanceMeters ?? 0);
  for (const route of rankByFuel(candidates, firstRoute)) {
    if (selectedRoutes.length >= MAX_ROUTE_COUNT) break;
    if (route.distanceMeters <= minDistanceMeters) continue;
    if (!selectedRoutes.some((other) => areRoutesSimilar(route, other))) selectedRoutes.push(route);
  }

  return selectedRoutes
    .slice(0, MAX_ROUTE_COUNT)
    .sort((left, right) => candidates.indexOf(left) - candidates.indexOf(right));
}

/** Returns `referenceRoute` unless an acceptable alternative to it saves fuel. */
export function findLeastFuelRoute(routes: RouteCandidate[], referenceRoute: RouteCandidate): RouteCandidate {
  return findFuelSavingRoute(rankByFuel(routes, referenceRoute), referenceRoute);
}

/** The first of `rankedRoutes` that saves fuel against `referenceRoute`, or else `referenceRoute`. */
function findFuelSavingRoute(rankedRoutes: RouteCandidate[], referenceRoute: RouteCandidate): RouteCandidate {
  const maxFuel = estimateRelativeFuel(referenceRoute) * (1 - MIN_FUEL_SAVING_FRACTION);
  return rankedRoutes.find((route) => estimateRelativeFuel(route) < maxFuel) ?? referenceRoute;
}

/** The acceptable alternatives to `referenceRoute`, least modelled fuel first. */
function rankByFuel(routes: RouteCandidate[], referenceRoute: RouteCandidate): RouteCandidate[] {
  return routes
    .filter((route) => isWithinDurationLimit(route, referenceRoute) && !addsFerry(route, referenceRoute))
    .sort((left, right) => estimateRelativeFuel(left) - estimateRelativeFuel(right));
}

/**
 * The toll-free route with the least modelled fuel, then the fastest. They exceed the duration limit only if
 * every toll-free route does.
 */
function selectTollFreeRoutes(routes: RouteCandidate[], firstRoute: RouteCandidate): RouteCandidate[] {
  const tollFreeRoutes = routes
    .filter((route) => !route.hasToll && !addsFerry(route, firstRoute))
    .sort((left, right) => left.durationSeconds - right.durationSeconds);
  const fastestRoute = firstRoute.hasToll ? tollFreeRoutes[0] : firstRoute;
  if (!fastestRoute) return [];

  const limitRoute = isWithinDurationLimit(fastestRoute, firstRoute) ? firstRoute : fastestRoute;
  const leastFuelRoute = findFuelSavingRoute(rankByFuel(tollFreeRoutes, limitRoute), fastestRoute);
  const isFastestLonger = fastestRoute.distanceMeters > leastFuelRoute.distanceMeters;
  return isFastestLonger ? [leastFuelRoute, fastestRoute] : [leastFuelRoute];
}

function isWithinDurationLimit(route: RouteCandidate, referenceRoute: RouteCandidate): boolean {
  return (
    route.durationSeconds <= referenceRoute.durationSeconds * MAX_DURATION_FACTOR + DURATION_MARGIN_SECONDS
  );
}

/** Ferry fares are unknown, so a ferry route would be ranked as if the crossing were free. */
function addsFerry(route: RouteCandidate, referenceRoute: RouteCandidate): boolean {
  return route.hasFerry && !referenceRoute.hasFerry;
}
