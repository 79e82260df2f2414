import { readOsmFeatures, type OsmFeature, type OsmTags } from '../../server/src/providers/read-osm-features';
import { calculateDistanceKm, type Coordinates } from '../../src/domain/coordinates';
import { sendJson, startLoopbackServer } from '../loopback-server';

const SETTLEMENT_TYPES = ['city', 'town', 'village'];

/** Serves Photon's `GET /api` on loopback from the names and addresses in an `.osm.pbf` file. */
export async function startExtractGeocoder(extractPath: string) {
  const features = await readOsmFeatures(extractPath, isDestination);
  const settlements = features.filter(({ tags }) => isSettlement(tags));
  const searchIndex = features.map((feature) => {
    const { name, 'addr:housenumber': houseNumber, 'addr:street': street, 'addr:city': city } = feature.tags;
    return { feature, words: splitWords([name, houseNumber, street, city].join(' ')) };
  });

  return startLoopbackServer(({ url: { searchParams } }, response) => {
    const queryWords = splitWords(searchParams.get('q') ?? '');
    const bias = { lat: Number(searchParams.get('lat')), lng: Number(searchParams.get('lon')) };
    const matches = searchIndex
      .filter(({ words }) => queryWords.every((prefix) => words.some((word) => word.startsWith(prefix))))
      .map(({ feature }) => feature);

    const results = sortByDistance(matches, bias)
      .sort((left, right) => Number(isSettlement(right.tags)) - Number(isSettlement(left.tags)))
      .slice(0, Number(searchParams.get('limit')));
    sendJson(response, { features: results.map((feature) => createPhotonFeature(feature, settlements)) });
  });
}

function isDestination(tags: OsmTags): boolean {
  return Boolean(tags.name ?? tags['addr:street']) && !(tags.natural ?? tags.waterway ?? tags.boundary);
}

function isSettlement(tags: OsmTags): boolean {
  return SETTLEMENT_TYPES.includes(tags.place ?? '');
}

/** Lower case, without accents or punctuation. */
function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
  return normalizedText.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

function sortByDistance(features: OsmFeature[], position: Coordinates): OsmFeature[] {
  return features
    .map((feature) => ({ feature, distanceKm: calculateDistanceKm(position, feature.location) }))
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .map(({ feature }) => feature);
}

function createPhotonFeature({ tags, location }: OsmFeature, settlements: OsmFeature[]) {
  return {
    geometry: { coordinates: [location.lng, location.lat] },
    properties: {
      name: tags.name,
      housenumber: tags['addr:housenumber'],
      street: tags['addr:street'],
      city: tags['addr:city'] ?? sortByDistance(settlements, location)[0]?.tags.name,
      countrycode: tags['addr:country'],
    },
  };
}
