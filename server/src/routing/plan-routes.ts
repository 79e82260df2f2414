import type { RoutesRequest } from '../../../contract/routes';
import type { RouteCandidate, RoutingProvider } from '../providers/routing/routing-provider';
import { UpstreamError } from '../providers/upstream-error';
import { findLeastFuelRoute, selectRoutes } from './select-routes';

interface PlanningContext {
  provider: RoutingProvider;
  /** For all searches of one request together. */
  timeoutMs: number;
  logWarning: (message: string) => void;
}

/**
 * Searches wider than the provider's own alternates and selects the routes to offer. Throws
 * `UpstreamError` only if the provider's default search fails: any other failure narrows the choice.
 */
export async function planRoutes(
  request: RoutesRequest,
  context: PlanningContext,
): Promise<RouteCandidate[]> {
  const deadlineMs = performance.now() + context.timeoutMs;
  const candidates = await searchCandidates(request, context);
  if (!request.alternatives) return candidates.slice(0, 1);
  if (!needsTollFreeSearch(candidates)) return selectRoutes(candidates);

  const timeoutMs = Math.max(0, Math.floor(deadlineMs - performance.now()));
  const tollFreeSearch = searchCandidates({ ...request, avoidTolls: true }, { ...context, timeoutMs });
  return selectRoutes([...candidates, ...(await ignoreUpstreamError(tollFreeSearch, context))]);
}

function needsTollFreeSearch(candidates: RouteCandidate[]): boolean {
  const [firstRoute] = candidates;
  if (!firstRoute) return false;
  return firstRoute.hasToll || findLeastFuelRoute(candidates, firstRoute).hasToll;
}

/** Runs the default search and the searches for shorter routes in parallel, and keeps that order. */
async function searchCandidates(request: RoutesRequest, context: PlanningContext): Promise<RouteCandidate[]> {
  const { provider, timeoutMs } = context;
  const defaultSearch = provider.searchRoutes(
    { ...request, distanceWeight: 0 },
    AbortSignal.timeout(timeoutMs),
  );

  // An optional search that hangs must leave time for the toll-free search.
  const optionalSignal = AbortSignal.timeout(Math.floor(timeoutMs / 2));
  const optionalSearches = (request.alternatives ? provider.distanceWeights : []).map((distanceWeight) =>
    ignoreUpstreamError(provider.searchRoutes({ ...request, distanceWeight }, optionalSignal), context),
  );

  const candidates = (await Promise.all([defaultSearch, ...optionalSearches])).flat();
  return candidates.filter((route) => !(request.avoidTolls && route.hasToll));
}

async function ignoreUpstreamError(
  search: Promise<RouteCandidate[]>,
  { logWarning }: PlanningContext,
): Promise<RouteCandidate[]> {
  try {
    return await search;
  } catch (error) {
    if (!(error instanceof UpstreamError)) throw error;
    logWarning(`Optional route search failed: ${error.message}`);
    return [];
  }
}
