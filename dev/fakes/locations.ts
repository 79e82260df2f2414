import type { GeocodeResponse } from '../../contract/geocode';
import type { Coordinates } from '../../src/domain/coordinates';

/** Andorra la Vella, where the dev app starts. */
export const DEFAULT_POSITION: Coordinates = { lat: 42.5069, lng: 1.5212 };

/** Offsets are degrees from the bias position. */
const LOCATIONS = [
  { label: 'Central Station, 1 Station Road', latitudeOffset: 0.03, longitudeOffset: 0.06 },
  { label: 'Airport, Terminal 1', latitudeOffset: -0.17, longitudeOffset: -0.11 },
  { label: 'Riverside Office Park, 40 Mill Lane', latitudeOffset: 0.04, longitudeOffset: 0.21 },
  { label: 'General Hospital, 200 Park Avenue', latitudeOffset: 0.05, longitudeOffset: -0.02 },
  { label: 'Market Square, 12 Main Street', latitudeOffset: -0.04, longitudeOffset: -0.03 },
];

/** The fixed locations whose label contains `query`, or all of them if none does. */
export function createFixedGeocodeResponse(query: string, bias = DEFAULT_POSITION): GeocodeResponse {
  const matches = LOCATIONS.filter(({ label }) => label.toLowerCase().includes(query.trim().toLowerCase()));
  const results = (matches.length > 0 ? matches : LOCATIONS).map(
    ({ label, latitudeOffset, longitudeOffset }) => ({
      label,
      location: {
        lat: addDegrees(bias.lat, latitudeOffset, 90),
        lng: addDegrees(bias.lng, longitudeOffset, 180),
      },
    }),
  );
  return { results, attribution: 'Sample locations' };
}

/** Returns the sum, clamped to ±`limit` and rounded to five decimals. */
function addDegrees(degrees: number, offset: number, limit: number): number {
  return Number(Math.max(-limit, Math.min(limit, degrees + offset)).toFixed(5));
}
