import assert from 'node:assert/strict';
import { test } from 'node:test';
import { array, boolean, integer, sample, tuple } from 'fast-check';
import { estimateRelativeFuel } from '../../src/routing/fuel-model';
import { selectRoutes } from '../../src/routing/select-routes';
import { findTopRankedRoute } from '../support/find-top-ranked-route';
import { createCandidate } from '../support/provider-fixtures';

const arbitraryCandidate = tuple(integer({ min: 15, max: 30 }), integer({ min: 12, max: 45 }), boolean()).map(
  ([distanceKm, durationMinutes, hasToll]) => createCandidate(distanceKm, durationMinutes, { hasToll }),
);
const CANDIDATE_LISTS = sample(array(arbitraryCandidate, { minLength: 1, maxLength: 9 }), {
  seed: 1,
  numRuns: 2000,
});

test("the app's top route is the provider's first, or burns least of the offered routes of its toll status", () => {
  for (const candidates of CANDIDATE_LISTS) {
    const routes = selectRoutes(candidates);

    const topRoute = findTopRankedRoute(routes);

    const minFuel = Math.min(
      ...routes.filter(({ hasToll }) => hasToll === topRoute.hasToll).map(estimateRelativeFuel),
    );
    assert.ok(topRoute === candidates[0] || estimateRelativeFuel(topRoute) * 0.995 <= minFuel);
  }
});

test("the app's top route is within the duration limit if any toll-free route is", () => {
  for (const candidates of CANDIDATE_LISTS) {
    const isWithinLimit = (route) => route.durationSeconds <= candidates[0].durationSeconds * 1.25 + 120;
    if (!candidates.some((route) => !route.hasToll && isWithinLimit(route))) continue;

    assert.ok(isWithinLimit(findTopRankedRoute(selectRoutes(candidates))));
  }
});
