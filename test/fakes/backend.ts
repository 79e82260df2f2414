import { feedbackRequestSchema } from '../../contract/feedback';
import { geocodeQuerySchema } from '../../contract/geocode';
import { routesRequestSchema } from '../../contract/routes';
import { stationsQuerySchema } from '../../contract/stations';
import { createFixedGeocodeResponse } from '../../dev/fakes/locations';
import { createFixedRoutesResponse } from '../../dev/fakes/routes';
import { createFixedStationsResponse } from '../../dev/fakes/stations';
import type { Clock } from '../../src/ports/clock';

/** Gets the JSON body or the query parameters. Returns the JSON reply, undefined for 204, or throws for 503. */
type Endpoint = (parameters: unknown) => unknown;

/** Answers the app's real HTTP clients in memory, and records their requests. */
export function createFakeBackend(clock: Clock) {
  const requests: { path: string; parameters: unknown; headerNames: string[] }[] = [];
  const endpoints: Record<string, Endpoint> = {
    '/routes': (body) => createFixedRoutesResponse(routesRequestSchema.parse(body)),
    '/geocode': (query) => createFixedGeocodeResponse(geocodeQuerySchema.parse(query).query),
    '/stations': (query) =>
      createFixedStationsResponse(stationsQuerySchema.parse(query), 'EUR', clock.getNow()),
    '/feedback': (body) => void feedbackRequestSchema.parse(body),
  };

  async function fetchResponse(input: RequestInfo | URL): Promise<Response> {
    const request = new Request(input);
    const { pathname, searchParams } = new URL(request.url);
    const parameters: unknown =
      request.method === 'POST' ? await request.json() : Object.fromEntries(searchParams);
    requests.push({ path: pathname, parameters, headerNames: [...request.headers.keys()] });
    try {
      const reply = await endpoints[pathname]?.(parameters);
      return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
    } catch (error) {
      return Response.json({ code: 'unavailable', message: String(error) }, { status: 503 });
    }
  }

  function failEndpoint(path: string) {
    endpoints[path] = () => Promise.reject(new Error(`${path} is set to fail`));
  }

  return { requests, endpoints, fetchResponse, failEndpoint };
}
