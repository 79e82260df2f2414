import Big from 'big.js';
import { MS_PER_DAY } from '../calendar-date';
import { calculateRatedFuelL } from '../fuel/consumption';
import type { FuelGrade } from '../fuel/grades';
import { MONEY_DECIMAL_PLACES } from '../money';
import type { Vehicle } from '../vehicles/vehicle';
import type { NearbyStation, StationPrice } from './station';

const TYPICAL_FILL_SHARE = new Big('0.75');

/** There and back, on roads that are 1.3 times as long as the straight line. */
const DRIVEN_KM_PER_STRAIGHT_KM = new Big('2.6');

/** A station that stopped reporting keeps its last price in the feed, often the lowest of the area. */
const MAX_PRICE_LAG_MS = 60 * MS_PER_DAY;

export type StationOrder = 'value' | 'price' | 'distance';

type ComparedOffer = {
  kind: 'compared';
  station: NearbyStation;
  price: StationPrice;
  /** A typical fill plus the fuel to get there and back, in the currency of `price`. */
  totalCost: Big;
};

/** What a station asks for one grade. */
export type StationOffer =
  | ComparedOffer
  | { kind: 'other-currency' | 'outdated'; station: NearbyStation; price: StationPrice }
  | { kind: 'no-price'; station: NearbyStation; price: null };

export interface BestValue {
  offer: ComparedOffer;
  /** The nearest station that is compared. */
  nearestOffer: ComparedOffer;
  savings: Big;
}

interface Comparison {
  grade: FuelGrade;
  homeCurrency: string;
  vehicle: Pick<Vehicle, 'tankL' | 'ratedLPer100'>;
}

export function calculateTypicalFillL(tankL: Big): Big {
  return tankL.times(TYPICAL_FILL_SHARE);
}

/** `stations` must be nearest first. Where no price is in the home currency, the nearest price's is compared. */
export function createOffers(stations: readonly NearbyStation[], comparison: Comparison): StationOffer[] {
  const { grade, homeCurrency, vehicle } = comparison;
  const findPrice = (station: NearbyStation) => station.prices.find((price) => price.grade === grade);
  const prices = stations.map(findPrice).filter((price) => price !== undefined);
  const comparedCurrency = (prices.find(({ currency }) => currency === homeCurrency) ?? prices[0])?.currency;
  const outdatedBefore = getMedianUpdateTime(prices) - MAX_PRICE_LAG_MS;
  const fillL = calculateTypicalFillL(vehicle.tankL);
  const fuelLPerStraightKm = calculateRatedFuelL(DRIVEN_KM_PER_STRAIGHT_KM, vehicle.ratedLPer100);

  return stations.map((station): StationOffer => {
    const price = findPrice(station);
    if (!price) return { kind: 'no-price', station, price: null };
    if (price.currency !== comparedCurrency) return { kind: 'other-currency', station, price };
    if (price.updatedAt < outdatedBefore) return { kind: 'outdated', station, price };

    const driveFuelL = fuelLPerStraightKm.times(station.distanceKm.toFixed(3));
    return { kind: 'compared', station, price, totalCost: fillL.plus(driveFuelL).times(price.pricePerLitre) };
  });
}

/** Of an even count, the later of the middle two. */
function getMedianUpdateTime(prices: readonly StationPrice[]): number {
  const times = prices.map(({ updatedAt }) => updatedAt).sort((left, right) => left - right);
  return times[Math.floor(times.length / 2)] ?? 0;
}

/** By value or price, offers that are not compared come last. Ties go to the nearer station. */
export function sortOffers(offers: readonly StationOffer[], order: StationOrder): StationOffer[] {
  return offers
    .map((offer) => ({ offer, sortKey: getSortKey(offer, order) }))
    .sort(
      (left, right) =>
        left.sortKey - right.sortKey || left.offer.station.distanceKm - right.offer.station.distanceKm,
    )
    .map(({ offer }) => offer);
}

function getSortKey(offer: StationOffer, order: StationOrder): number {
  if (order === 'distance') return offer.station.distanceKm;
  if (offer.kind !== 'compared') return Number.MAX_VALUE;
  return (order === 'value' ? offer.totalCost : offer.price.pricePerLitre).toNumber();
}

/** `offers` must be nearest first. Returns null unless at least two are compared. */
export function findBestValue(offers: readonly StationOffer[]): BestValue | null {
  const [nearestOffer, ...fartherOffers] = offers.filter((offer) => offer.kind === 'compared');
  if (!nearestOffer || fartherOffers.length === 0) return null;

  const offer = fartherOffers.reduce(
    (best, next) => (next.totalCost.lt(best.totalCost) ? next : best),
    nearestOffer,
  );
  return {
    offer,
    nearestOffer,
    savings: nearestOffer.totalCost.minus(offer.totalCost).round(MONEY_DECIMAL_PLACES),
  };
}
