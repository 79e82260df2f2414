import type { Station, StationPrice } from '../../../../contract/stations';
import { FUEL_GRADES } from '../../../../src/domain/fuel/grades';
import { createBrandNormalizer, findChain } from './brands';
import type { StationRecord } from './feeds/feed';
import { createLabelKey, normalizeLabel } from './labels';

const UNNAMED_STATION = 'Fuel station';

/** Against the station's regular grade. Some stations enter 1.000 for a higher grade that they do not sell. */
const MIN_PETROL_PRICE_RATIO = 0.75;

/** Converts the records of one source to the contract's form, with each id once. */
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
      prices: selectPrices(record.prices),
    };
  });

  return [...new Map(stations.map((station) => [station.id, station])).values()];
}

/** The first price of each grade that is not a placeholder. */
function selectPrices(prices: StationPrice[]): StationPrice[] {
  const regularPrice = Number(prices.find(({ grade }) => grade === 'regular')?.price ?? 0);
  const validPrices = prices.filter(
    ({ grade, price }) => grade === 'diesel' || Number(price) >= regularPrice * MIN_PETROL_PRICE_RATIO,
  );
  return FUEL_GRADES.flatMap((grade) => validPrices.find((price) => price.grade === grade) ?? []);
}

/** Six decimals are about 0.1 m. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}
