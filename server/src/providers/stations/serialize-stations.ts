import type { Station, StationsResponse } from '../../../../contract/stations';

const COMMA = Buffer.from(',');
const textEncoder = new TextEncoder();

/** A feed's stations are the same objects until its next refresh. */
const encodedStations = new WeakMap<Station, Uint8Array>();

/** Returns `response` as JSON. Each station is encoded once, as that is most of the CPU time of a city search. */
export function serializeStationsResponse({ stations, hasCoverage, attribution }: StationsResponse): Buffer {
  const chunks: Uint8Array[] = [Buffer.from('{"stations":[')];
  for (const [index, station] of stations.entries()) {
    if (index > 0) chunks.push(COMMA);
    chunks.push(encodeStation(station));
  }
  chunks.push(Buffer.from(`],"hasCoverage":${hasCoverage},"attribution":${JSON.stringify(attribution)}}`));
  return Buffer.concat(chunks);
}

function encodeStation(station: Station): Uint8Array {
  let json = encodedStations.get(station);
  if (!json) {
    json = textEncoder.encode(JSON.stringify(station));
    encodedStations.set(station, json);
  }
  return json;
}
