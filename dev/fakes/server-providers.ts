import { decode } from '@googlemaps/polyline-codec';
import type { Providers } from '../../server/src/providers/create-providers';
import { createFixedGeocodeResponse } from './locations';
import { createFixedRoutesResponse, FIXED_ROUTES_ATTRIBUTION } from './routes';
import { fakeStationProvider } from './stations';

/** Fixed routes, locations and stations. Mail is printed to the console. */
export const fakeProviders: Providers = {
  routing: {
    attribution: FIXED_ROUTES_ATTRIBUTION,
    distanceWeights: [],
    searchRoutes: async (search) =>
      createFixedRoutesResponse(search).routes.map(({ polyline, ...route }) => ({
        ...route,
        hasFerry: false,
        path: decode(polyline),
      })),
  },
  geocoding: { searchLocations: async ({ query, bias }) => createFixedGeocodeResponse(query, bias) },
  stations: fakeStationProvider,
  mail: { sendMail: async ({ subject, text }) => console.log(`\nSubject: ${subject}\n\n${text}\n`) },
};
