import Big from 'big.js';
import { calculateRatedFuelL } from '../fuel/consumption';
import { MONEY_DECIMAL_PLACES } from '../money';
import type { Route } from './route';

export type RouteOrder = 'cost' | 'time';

interface PricedRoute extends Route {
  /** The index in the backend's reply, which identifies the route in any order. */
  index: number;
  fuelL: Big;
  /** Null with no fuel price. Rounded, so that the displayed parts add up to the displayed total. */
  fuelCost: Big | null;
  /** Null with no fuel price, or with a toll of unknown price. */
  totalCost: Big | null;
}

export interface RankedRoute extends PricedRoute {
  isFastest: boolean;
  /** Against the fastest route, from the displayed minutes. */
  extraMinutes: number;
  /** Against the fastest route; negative for a saving. Null if either total is unknown. */
  extraCost: Big | null;
  extraFuelCost: Big | null;
}

interface CostBasis {
  ratedLPer100: Big;
  pricePerLitre: Big | null;
}

function priceRoute(route: Route, index: number, { ratedLPer100, pricePerLitre }: CostBasis): PricedRoute {
  const fuelL = calculateRatedFuelL(route.distanceKm, ratedLPer100);
  const fuelCost = pricePerLitre && fuelL.times(pricePerLitre).round(MONEY_DECIMAL_PLACES);
  const tollCost = route.hasToll ? route.tollPrice : new Big(0);
  return { ...route, index, fuelL, fuelCost, totalCost: fuelCost && tollCost && fuelCost.plus(tollCost) };
}

function compareByTime(first: PricedRoute, second: PricedRoute): number {
  return first.durationSeconds - second.durationSeconds;
}

/** Known totals come first. Among unknown totals, toll-free routes come first, then less fuel. */
function compareByCost(first: PricedRoute, second: PricedRoute): number {
  if (first.totalCost && second.totalCost)
    return first.totalCost.cmp(second.totalCost) || compareByTime(first, second);
  if (first.totalCost) return -1;
  if (second.totalCost) return 1;
  return Number(first.hasToll) - Number(second.hasToll) || first.fuelL.cmp(second.fuelL);
}

function subtractNullableAmounts(value: Big | null, reference: Big | null): Big | null {
  return value && reference && value.minus(reference);
}

export function rankRoutes(routes: readonly Route[], basis: CostBasis, order: RouteOrder): RankedRoute[] {
  const pricedRoutes = routes.map((route, index) => priceRoute(route, index, basis)).sort(compareByTime);
  const [fastest] = pricedRoutes;
  if (!fastest) return [];

  return pricedRoutes.sort(order === 'cost' ? compareByCost : compareByTime).map((route) => ({
    ...route,
    isFastest: route === fastest,
    extraMinutes: Math.round(route.durationSeconds / 60) - Math.round(fastest.durationSeconds / 60),
    extraCost: subtractNullableAmounts(route.totalCost, fastest.totalCost),
    extraFuelCost: subtractNullableAmounts(route.fuelCost, fastest.fuelCost),
  }));
}
