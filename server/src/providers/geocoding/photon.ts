import { z } from 'zod';
import { coordinatesSchema } from '../../../../contract/coordinates';
import { OSM_ATTRIBUTION } from '../attributions';
import { buildUpstreamUrl } from '../build-upstream-url';
import { fetchUpstreamJson } from '../fetch-upstream';
import { MAX_GEOCODE_RESULT_COUNT, type GeocodingProvider } from './geocoding-provider';

const COUNTRIES_WITH_HOUSE_NUMBER_FIRST = ['AU', 'CA', 'FR', 'GB', 'IE', 'IN', 'LU', 'NZ', 'US', 'ZA'];

const propertiesSchema = z
  .object({
    name: z.string(),
    housenumber: z.string(),
    street: z.string(),
    district: z.string(),
    city: z.string(),
    county: z.string(),
    state: z.string(),
    country: z.string(),
    countrycode: z.string(),
  })
  .partial();

const geoJsonPositionSchema = z
  .tuple([z.number(), z.number()])
  .transform(([lng, lat]) => ({ lat, lng }))
  .pipe(coordinatesSchema);

const responseSchema = z.object({
  features: z.array(
    z.object({ geometry: z.object({ coordinates: geoJsonPositionSchema }), properties: propertiesSchema }),
  ),
});

export function createPhotonProvider(baseUrl: string): GeocodingProvider {
  return {
    async searchLocations({ query, bias }, signal) {
      const parameters = { q: query, lat: bias?.lat, lon: bias?.lng, limit: MAX_GEOCODE_RESULT_COUNT };
      const url = buildUpstreamUrl(baseUrl, '/api', parameters);
      const { features } = await fetchUpstreamJson({ providerName: 'Photon', url, signal }, responseSchema);
      const results = features.map(({ geometry, properties }) => ({
        label: formatLabel(properties),
        location: geometry.coordinates,
      }));
      return { results, attribution: OSM_ATTRIBUTION };
    },
  };
}

function formatLabel(properties: z.infer<typeof propertiesSchema>): string {
  const { name, housenumber, street, district, city, county, state, country, countrycode = '' } = properties;
  const isNumberFirst = COUNTRIES_WITH_HOUSE_NUMBER_FIRST.includes(countrycode);
  const address = (isNumberFirst ? [housenumber, street] : [street, housenumber]).filter(Boolean).join(' ');
  const parts = [name, address || district, city ?? county, state, country].filter(Boolean);
  return [...new Set(parts)].join(', ');
}
