import type { Station } from '../../../../contract/stations';
import { FUEL_GRADES } from '../../../../src/domain/fuel/grades';
import { createBrandNormalizer, findChain } from './brands';
import type { StationRecord } from './feeds/feed';
import { createLabelKey, normalizeLabel } from './labels';

const UNNAMED_STATION = 'Fuel station';

/** Converts the records of one source to the contract's form, with each station once. */
export function buildStations(sourceName: string, records: StationRecord[]): Station[] {
  const normalizeBrand = createBrandNormalizer();

  const stations = records.map((record): Station => {
    const name = normalizeLabel(record.name);
    const brand = normalizeBrand(record.brand ?? '') ?? findChain(name);
    const hasOwnName = name !== '' && createLabelKey(name) !== createLabelKey(brand ?? '');
    return {
      id: `${sourceName}:${record.id}`,
      name: hasOwnName ? name : (brand ?? UNNAMED_STATION),
      brand,
      address: record.addressParts.map(normalizeLabel).filter(Boolean).join(', ') || null,
      location: { lat: roundDegrees(record.location.lat), lng: roundDegrees(record.location.lng) },
      prices: FUEL_GRADES.flatMap((grade) => record.prices.find((price) => price.grade === grade) ?? []),
    };
  });

  // A station that changes operator is registered again under a new id, and the old row often remains.
  return keepLatestPerKey(
    keepLatestPerKey(stations, ({ id }) => id),
    createSiteKey,
  );
}

/** Six decimals are about 0.1 m. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}

function createSiteKey({ location, brand, address }: Station): string {
  return [location.lat, location.lng, brand, createLabelKey(address ?? '')].join();
}

function keepLatestPerKey(stations: Station[], createKey: (station: Station) => string): Station[] {
  const stationsByKey = new Map<string, Station>();
  for (const station of stations) {
    const key = createKey(station);
    const duplicate = stationsByKey.get(key);
    if (!duplicate || getLastUpdateMs(station) > getLastUpdateMs(duplicate)) stationsByKey.set(key, station);
  }
  return [...stationsByKey.values()];
}

function getLastUpdateMs({ prices }: Station): number {
  return Math.max(0, ...prices.map(({ updatedAt }) => Date.parse(updatedAt)));
}
