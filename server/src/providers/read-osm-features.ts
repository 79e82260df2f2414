import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { Coordinates } from '../../../src/domain/coordinates';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmFeature {
  /** `node/123` or `way/123`. */
  id: string;
  tags: OsmTags;
  /** For a way, the mean of its nodes. */
  location: Coordinates;
}

type OsmNode = { type: 'node'; id: number; lat: number; lon: number; tags?: OsmTags };
type OsmWay = { type: 'way'; id: number; refs: number[]; tags?: OsmTags };
type OsmElement = OsmNode | OsmWay | { type?: 'relation' };

/**
 * Returns the nodes and ways of an `.osm.pbf` file whose tags satisfy `isMatch`. Nodes precede ways in
 * the file, so it is read twice instead of keeping every node in memory.
 */
export async function readOsmFeatures(
  path: string,
  isMatch: (tags: OsmTags) => boolean,
): Promise<OsmFeature[]> {
  const ways: OsmWay[] = [];
  await visitElements(path, (element) => {
    if (element.type === 'way' && element.tags && isMatch(element.tags)) ways.push(element);
  });

  const features: OsmFeature[] = [];
  const wayNodeIds = new Set(ways.flatMap((way) => way.refs));
  const locationsByNodeId = new Map<number, Coordinates>();
  await visitElements(path, (element) => {
    if (element.type !== 'node') return;
    const { id, tags, lat, lon: lng } = element;
    if (wayNodeIds.has(id)) locationsByNodeId.set(id, { lat, lng });
    if (tags && isMatch(tags)) features.push({ id: `node/${id}`, tags, location: { lat, lng } });
  });

  for (const { id, refs, tags = {} } of ways) {
    // A closed way repeats its first node, and a clipped extract omits the nodes beyond its boundary.
    const locations = [...new Set(refs)].flatMap((nodeId) => locationsByNodeId.get(nodeId) ?? []);
    if (locations.length > 0)
      features.push({ id: `way/${id}`, tags, location: calculateCentroid(locations) });
  }
  return features;
}

function visitElements(path: string, visitElement: (element: OsmElement) => void): Promise<void> {
  return pipeline(createReadStream(path), new OSMTransform(), async (blocks: AsyncIterable<OsmElement[]>) => {
    for await (const elements of blocks) elements.forEach(visitElement);
  });
}

function calculateCentroid(locations: Coordinates[]): Coordinates {
  return {
    lat: locations.reduce((sum, { lat }) => sum + lat, 0) / locations.length,
    lng: locations.reduce((sum, { lng }) => sum + lng, 0) / locations.length,
  };
}
