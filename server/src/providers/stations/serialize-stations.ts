import type { Station, StationsResponse } from '../../../../contract/stations';
import type { FuelGrade } from '../../../../src/domain/fuel/grades';

const textEncoder = new TextEncoder();

/** The latest encoding of each station. A feed's stations are the same objects until its next refresh. */
const encodings = new WeakMap<Station, { grade: FuelGrade | undefined; element: Uint8Array }>();

/** Returns `response` as JSON. With a `grade`, each station has only its price of that grade. */
export function serializeStationsResponse(response: StationsResponse, grade?: FuelGrade): Buffer {
  const { stations, hasCoverage, attribution } = response;
  const [firstElement = Buffer.from(','), ...otherElements] = stations.map((station) =>
    encodeArrayElement(station, grade),
  );
  return Buffer.concat([
    Buffer.from('{"stations":['),
    firstElement.subarray(','.length),
    ...otherElements,
    Buffer.from(`],"hasCoverage":${hasCoverage},"attribution":${JSON.stringify(attribution)}}`),
  ]);
}

/** Returns a comma followed by the station's JSON. */
function encodeArrayElement(station: Station, grade?: FuelGrade): Uint8Array {
  const encoding = encodings.get(station);
  if (encoding && encoding.grade === grade) return encoding.element;

  const prices = station.prices.filter((price) => grade === undefined || price.grade === grade);
  const element = textEncoder.encode(`,${JSON.stringify({ ...station, prices })}`);
  encodings.set(station, { grade, element });
  return element;
}
