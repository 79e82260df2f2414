import { z } from 'zod';
import { coordinatesSchema } from '../../../../contract/coordinates';
import { formatCoordinates } from '../../../../src/domain/coordinates';
import { HERE_ATTRIBUTION } from '../attributions';
import { buildUpstreamUrl } from '../build-upstream-url';
import { fetchUpstreamJson } from '../fetch-upstream';
import { MAX_GEOCODE_RESULT_COUNT, type GeocodingProvider } from './geocoding-provider';

interface HereGeocodingOptions {
  apiKey: string;
  autosuggestUrl: string;
  geocodeUrl: string;
}

const responseSchema = z.object({
  items: z.array(
    z.object({
      title: z.string(),
      address: z.object({ label: z.string().optional() }).optional(),
      // Absent from suggested follow-up queries, such as a category or a chain.
      position: coordinatesSchema.optional(),
      // Where a road reaches the item. The centre of an airport or a park can be far from its entrance.
      access: z.array(coordinatesSchema).optional(),
    }),
  ),
});

export function createHereGeocodingProvider({
  apiKey,
  autosuggestUrl,
  geocodeUrl,
}: HereGeocodingOptions): GeocodingProvider {
  return {
    async searchLocations({ query, bias }, signal) {
      const parameters = { q: query, limit: MAX_GEOCODE_RESULT_COUNT, apiKey };
      // Autosuggest rejects a request that has no position.
      const url = bias
        ? buildUpstreamUrl(autosuggestUrl, '/v1/autosuggest', {
            ...parameters,
            at: formatCoordinates(bias),
          })
        : buildUpstreamUrl(geocodeUrl, '/v1/geocode', parameters);
      const { items } = await fetchUpstreamJson({ providerName: 'HERE Search', url, signal }, responseSchema);

      const results = items.flatMap(({ title, address, position, access }) =>
        position ? [{ label: formatLabel(title, address?.label), location: access?.[0] ?? position }] : [],
      );
      return { results, attribution: HERE_ATTRIBUTION };
    },
  };
}

/** The address label usually includes the title, or else the same parts in another order. */
function formatLabel(title: string, addressLabel = title): string {
  const missingParts = title.split(', ').filter((part) => !addressLabel.includes(part));
  return [...missingParts, addressLabel].join(', ');
}
