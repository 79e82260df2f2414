import type { Station } from '../../../../contract/stations';
import { MS_PER_DAY } from '../../../../src/domain/calendar-date';
import { createLabelKey } from './labels';
import { SpatialIndex } from './spatial-index';

/** Stations that face each other across a road are usually further apart. */
const SITE_RADIUS_KM = 0.015;
/** A registration whose prices are this much older than its neighbour's is no longer maintained. */
const MAX_UPDATE_LAG_MS = 14 * MS_PER_DAY;

/**
 * Keeps the registration with the latest price for each id and each site. A station that changes operator
 * is registered again under a new id, and the old row often remains.
 */
export function removeDuplicates(stations: Station[]): Station[] {
  const index = new SpatialIndex(stations);
  const latestFirst = [...stations].sort((left, right) => getLastUpdateMs(right) - getLastUpdateMs(left));

  const keptStationsById = new Map<string, Station>();
  const isKept = (station: Station) => keptStationsById.get(station.id) === station;
  for (const station of latestFirst) {
    if (keptStationsById.has(station.id)) continue;
    const neighbours = index.findWithin({ ...station.location, radiusKm: SITE_RADIUS_KM }).filter(isKept);
    if (!neighbours.some((neighbour) => isDuplicate(station, neighbour))) {
      keptStationsById.set(station.id, station);
    }
  }
  return stations.filter(isKept);
}

/** Position alone proves nothing, because feeds give some unrelated stations the same coordinates. */
function isDuplicate(station: Station, neighbour: Station): boolean {
  const hasSameBrand = (station.brand ?? station.name) === (neighbour.brand ?? neighbour.name);
  const hasSameAddress = includesAddress(station, neighbour) || includesAddress(neighbour, station);
  const isOutdated = getLastUpdateMs(neighbour) - getLastUpdateMs(station) > MAX_UPDATE_LAG_MS;
  return isOutdated ? hasSameBrand || hasSameAddress : hasSameBrand && hasSameAddress;
}

/** Whether the address of `station` has every word of the other address, and perhaps a postcode too. */
function includesAddress(station: Station, other: Station): boolean {
  const words = splitAddress(station);
  return splitAddress(other).every((word) => words.includes(word));
}

function splitAddress({ address }: Station): string[] {
  return (address ?? '')
    .split(/[\s,]+/)
    .map(createLabelKey)
    .filter(Boolean);
}

/** Returns 0 for a station with no prices. */
function getLastUpdateMs({ prices }: Station): number {
  return Math.max(0, ...prices.map(({ updatedAt }) => Date.parse(updatedAt)));
}
