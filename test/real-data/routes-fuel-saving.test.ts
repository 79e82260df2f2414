import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nat, sample, tuple } from 'fast-check';
import { routesRequestSchema } from '../../contract/routes';
import { readOsmFeatures } from '../../server/src/providers/read-osm-features';
import { estimateRelativeFuel } from '../../server/src/routing/fuel-model';
import { findTopRankedRoute } from '../../server/test/support/find-top-ranked-route';
import { calculateDistanceKm } from '../../src/domain/coordinates';
import { startExtractServer } from './start-extract-server';

const SEED = Number(process.env.ROUTE_PAIR_SEED ?? 2027);
const PAIR_COUNT = 300;
const MIN_PAIR_DISTANCE_KM = 3;
const STREET_TYPES = ['primary', 'secondary', 'tertiary', 'unclassified', 'residential'];

async function sampleStreetPairs(extractPath) {
  const streets = await readOsmFeatures(extractPath, (tags) => STREET_TYPES.includes(tags.highway));
  const position = nat(streets.length - 1).map((index) => streets[index].location);
  return sample(tuple(position, position), { seed: SEED, numRuns: PAIR_COUNT * 10, unbiased: true })
    .filter(([origin, destination]) => calculateDistanceKm(origin, destination) >= MIN_PAIR_DISTANCE_KM)
    .map(([origin, destination]) => routesRequestSchema.parse({ origin, destination }));
}

function findShortestAlternate(engineRoutes) {
  return engineRoutes
    .filter((route) => route.durationSeconds <= engineRoutes[0].durationSeconds * 1.25 + 120)
    .sort((left, right) => left.distanceMeters - right.distanceMeters)[0];
}

for (const region of ['baltimore', 'harrisburg']) {
  test(`the top-ranked route in ${region} saves at least 1.5 times as much as the shortest alternate`, async (context) => {
    const { extractPath, providers, requestRoutes } = await startExtractServer(context, region);
    const fuel = { first: 0, shortestAlternate: 0, topRanked: 0 };
    let pairCount = 0;

    for (const request of await sampleStreetPairs(extractPath)) {
      const engineRoutes = await providers.routing.searchRoutes(
        { ...request, distanceWeight: 0 },
        new AbortController().signal,
      );
      if (engineRoutes.length === 0) continue;
      fuel.first += estimateRelativeFuel(engineRoutes[0]);
      fuel.shortestAlternate += estimateRelativeFuel(findShortestAlternate(engineRoutes));
      fuel.topRanked += estimateRelativeFuel(findTopRankedRoute(await requestRoutes(request)));
      pairCount += 1;
      if (pairCount === PAIR_COUNT) break;
    }

    const baselinePercent = 100 * (1 - fuel.shortestAlternate / fuel.first);
    const savingPercent = 100 * (1 - fuel.topRanked / fuel.first);
    const ratio = savingPercent / baselinePercent;
    context.diagnostic(
      `${region}, seed ${SEED}: ${savingPercent.toFixed(2)}% against ${baselinePercent.toFixed(2)}%, ratio ${ratio.toFixed(2)}`,
    );
    assert.equal(pairCount, PAIR_COUNT);
    assert.ok(ratio >= 1.5, `ratio must be at least 1.5, received ${ratio}`);
  });
}
