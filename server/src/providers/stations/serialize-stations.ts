import type { Station, StationsResponse } from '../../../../contract/stations';
import type { FuelGrade } from '../../../../src/domain/fuel/grades';

const COMMA = Buffer.from(',');
const textEncoder = new TextEncoder();

/** The JSON of a station for each grade filter. A feed's stations are the same objects until its next refresh. */
const encodingCache = new WeakMap<Station, Partial<Record<FuelGrade | 'all', Uint8Array>>>();

/**
 * Returns the response as JSON, with only the prices of `grade` if one is given. Each station is encoded
 * once, as that is most of the CPU time of a city search.
 */
export function serializeStationsResponse(
  { stations, hasCoverage, attribution }: StationsResponse,
  grade: FuelGrade | undefined,
): Buffer {
  const chunks: Uint8Array[] = [Buffer.from('{"stations":[')];
  for (const [index, station] of stations.entries()) {
    if (index > 0) chunks.push(COMMA);
    chunks.push(encodeStation(station, grade ?? 'all'));
  }
  chunks.push(Buffer.from(`],"hasCoverage":${hasCoverage},"attribution":${JSON.stringify(attribution)}}`));
  return Buffer.concat(chunks);
}

function encodeStation(station: Station, grade: FuelGrade | 'all'): Uint8Array {
  const encodings = encodingCache.get(station);
  if (encodings?.[grade]) return encodings[grade];

  const prices = station.prices.filter((price) => grade === 'all' || price.grade === grade);
  const json = textEncoder.encode(JSON.stringify({ ...station, prices }));
  encodingCache.set(station, { ...encodings, [grade]: json });
  return json;
}
