import { MS_PER_DAY } from '../calendar-date';
import { calculateDistanceKm } from '../coordinates';
import { normalizeForSearch } from '../text-search';
import type { NearbyStation, Station } from './station';

/** Stations that face each other across a road are usually further apart. */
const SITE_RADIUS_KM = 0.015;
/** A registration whose prices are this much older than its neighbour's is no longer maintained. */
const MAX_UPDATE_LAG_MS = 14 * MS_PER_DAY;

/**
 * Keeps the registration with the latest price for each site. A station that changes operator is registered
 * again under a new id, and the old row often stays in the feed. `stations` must be sorted nearest first.
 */
export function removeDuplicateStations(stations: readonly NearbyStation[]): NearbyStation[] {
  const duplicates = new Set<NearbyStation>();
  let equidistantStations: NearbyStation[] = [];
  for (const station of stations) {
    equidistantStations = equidistantStations.filter(
      (other) => station.distanceKm - other.distanceKm <= SITE_RADIUS_KM,
    );
    for (const other of equidistantStations) {
      if (isSameSite(station, other))
        duplicates.add(getLastUpdateMs(station) > getLastUpdateMs(other) ? other : station);
    }
    equidistantStations.push(station);
  }
  return stations.filter((station) => !duplicates.has(station));
}

/** Position alone proves nothing, because feeds give some unrelated stations the same coordinates. */
function isSameSite(station: Station, other: Station): boolean {
  if (calculateDistanceKm(station.location, other.location) > SITE_RADIUS_KM) return false;
  const hasSameBrand = (station.brand ?? station.name) === (other.brand ?? other.name);
  const hasSameAddress = includesAddress(station, other) || includesAddress(other, station);
  const isOneOutdated = Math.abs(getLastUpdateMs(station) - getLastUpdateMs(other)) > MAX_UPDATE_LAG_MS;
  return isOneOutdated ? hasSameBrand || hasSameAddress : hasSameBrand && hasSameAddress;
}

/** Whether the address of `station` has every word of the other address, and perhaps a postcode too. */
function includesAddress(station: Station, other: Station): boolean {
  const words = splitAddress(station);
  return other.address !== null && splitAddress(other).every((word) => words.includes(word));
}

function splitAddress({ address }: Station): string[] {
  return (address ?? '')
    .split(/[\s,]+/)
    .map(normalizeForSearch)
    .filter(Boolean);
}

/** Returns 0 for a station with no prices. */
function getLastUpdateMs({ prices }: Station): number {
  return Math.max(0, ...prices.map(({ updatedAt }) => updatedAt));
}
