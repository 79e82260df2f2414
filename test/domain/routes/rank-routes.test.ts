import Big from 'big.js';
import { rankRoutes } from '../../../src/domain/routes/rank-routes';

const COST_BASIS = { ratedLPer100: new Big(8), pricePerLitre: new Big('1.5') };

function buildRoute(km, minutes, toll = {}) {
  return {
    distanceKm: new Big(km),
    durationSeconds: minutes * 60,
    hasToll: false,
    tollPrice: null,
    path: [],
    ...toll,
  };
}

function rankIndexes(routes, basis = COST_BASIS) {
  return rankRoutes(routes, basis, 'cost').map((route) => route.index);
}

test('adds the toll to the fuel cost', () => {
  const [route] = rankRoutes(
    [buildRoute(100, 60, { hasToll: true, tollPrice: new Big('4.5') })],
    COST_BASIS,
    'cost',
  );

  expect(route.totalCost.toString()).toBe('16.5');
});

test('prefers the faster of two routes that cost the same', () => {
  expect(rankIndexes([buildRoute(10, 20), buildRoute('10.01', 15)])).toEqual([1, 0]);
});

test('orders tolls of unknown price by fuel, after every known total', () => {
  const routes = [
    buildRoute(20, 10, { hasToll: true }),
    buildRoute(10, 15, { hasToll: true }),
    buildRoute(90, 70),
  ];

  expect(rankIndexes(routes)).toEqual([2, 1, 0]);
});

test('orders toll-free routes first, by fuel, when there is no fuel price', () => {
  const routes = [
    buildRoute(10, 10, { hasToll: true, tollPrice: new Big(3) }),
    buildRoute(14, 12),
    buildRoute(12, 15),
  ];

  expect(rankIndexes(routes, { ...COST_BASIS, pricePerLitre: null })).toEqual([2, 1, 0]);
});
