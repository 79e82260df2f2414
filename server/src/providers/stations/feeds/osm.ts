import { OSM_ATTRIBUTION } from '../../attributions';
import { readOsmFeatures, type OsmTags } from '../../read-osm-features';
import { findChain } from '../brands';
import { createLabelKey } from '../labels';
import { SpatialIndex } from '../spatial-index';
import type { StationFeed, StationRecord } from './feed';

/** One station is often mapped several times: as a node, a roof and a building. */
const DUPLICATE_RADIUS_KM = 0.06;

export function createOsmFeed(extractPath: string): StationFeed {
  return {
    name: 'osm',
    attribution: OSM_ATTRIBUTION,
    territoryCodes: null,

    async readRecords() {
      const features = await readOsmFeatures(extractPath, isPublicFuelStation);
      const records = features.map(({ id, tags, location }) => ({
        id,
        name: tags.name ?? tags.brand ?? tags.operator,
        brand: tags.brand,
        addressParts: [tags['addr:street'], tags['addr:city']],
        location,
        prices: [],
      }));
      return removeDuplicateRecords(records);
    },
  };
}

export function isPublicFuelStation(tags: OsmTags): boolean {
  const isClosed = tags.disused === 'yes' || tags.abandoned === 'yes' || tags.opening_hours === 'closed';
  const isRestricted = tags.access === 'private' || tags.access === 'no' || tags.motorcar === 'no';
  return tags.amenity === 'fuel' && !isClosed && !isRestricted;
}

/** Drops a record that is next to a kept one, unless it has a different brand or name. */
export function removeDuplicateRecords(records: StationRecord[]): StationRecord[] {
  const index = new SpatialIndex(records);
  const labelledRecords = records.filter((record) => createIdentityKey(record) !== '');
  const unlabelledRecords = records.filter((record) => createIdentityKey(record) === '');

  const keptRecords = new Set<StationRecord>();
  for (const record of [...labelledRecords, ...unlabelledRecords]) {
    const key = createIdentityKey(record);
    const isDuplicate = index
      .findItemsInCircle({ ...record.location, radiusKm: DUPLICATE_RADIUS_KM })
      .some(
        (neighbour) => keptRecords.has(neighbour) && (key === '' || key === createIdentityKey(neighbour)),
      );
    if (!isDuplicate) keptRecords.add(record);
  }
  return [...keptRecords];
}

function createIdentityKey({ brand, name }: StationRecord): string {
  const label = brand ?? name ?? '';
  return findChain(label) ?? createLabelKey(label);
}
