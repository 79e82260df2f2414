import type Big from 'big.js';
import { containsDate, type DateRange } from '../date-range';
import {
  RATE_DECIMAL_PLACES,
  type MileageRate,
  type RatePeriod,
  type RateTier,
} from '../mileage-rates/mileage-rate';
import { fromHundredths, fromTenths } from './fixed-point';
import { includesRow, type ReportFilter } from './report-filter';
import type { ReportTrip } from './report-rows';

export interface VehicleDistance {
  vehicleId: string;
  distanceTenths: number;
}

export interface ReportRatePeriod extends RatePeriod {
  /** Business distance in the rate's unit, from the start of its tax year to the day before the report. */
  priorDistances: readonly VehicleDistance[];
}

/** The distance of a report that one amount per unit applies to. */
export interface RateBand extends DateRange {
  rate: MileageRate;
  isAboveThreshold: boolean;
  amountPerUnit: Big;
  /** In the rate's unit. */
  distance: Big;
  /** `distance` × `amountPerUnit`, rounded once. */
  amount: Big;
}

/** A trip's share of the rate bands. Distances are in the rate's unit. */
export interface MileageClaim {
  tripId: string;
  rate: MileageRate;
  belowThresholdTenths: number;
  aboveThresholdTenths: number;
  amountHundredths: number;
}

const RATE_SCALE = 10 ** RATE_DECIMAL_PLACES;

function createBandAccumulator(amountPerUnit: Big) {
  const scaledRate = amountPerUnit.times(RATE_SCALE).toNumber();
  let distanceTenths = 0;
  let amountHundredths = 0;
  return {
    /** Returns the increase of the rounded amount, so that the trips' shares add up to the band's amount. */
    addDistance(tenths: number): number {
      const previousHundredths = amountHundredths;
      distanceTenths += tenths;
      amountHundredths = Math.round((distanceTenths * scaledRate) / (RATE_SCALE / 10));
      return amountHundredths - previousHundredths;
    },
    getTotals: () => ({
      amountPerUnit,
      distance: fromTenths(distanceTenths),
      amount: fromHundredths(amountHundredths),
    }),
  };
}

function createTierCounter(tier: RateTier | null) {
  const thresholdTenths = tier ? tier.threshold * 10 : Infinity;
  const totalsByScope = new Map<string | null, number>();
  return {
    /** Returns the part of `tenths` that is below the threshold. */
    addDistance(vehicleId: string, tenths: number): number {
      const scopeKey = tier?.scope === 'per-vehicle' ? vehicleId : null;
      const previousTenths = totalsByScope.get(scopeKey) ?? 0;
      totalsByScope.set(scopeKey, previousTenths + tenths);
      return Math.min(tenths, Math.max(0, thresholdTenths - previousTenths));
    },
  };
}

/**
 * Prices the business trips of `period` that `filter` selects. `trips` are those of every vehicle in the
 * report's dates, oldest first, because trips outside the filter or under an earlier rate use up the tier too.
 */
export function applyRatePeriod(
  period: ReportRatePeriod,
  trips: readonly ReportTrip[],
  filter: ReportFilter,
): { bands: RateBand[]; claims: MileageClaim[] } {
  const { rate } = period;
  const tierCounter = createTierCounter(rate.tier);
  for (const prior of period.priorDistances) tierCounter.addDistance(prior.vehicleId, prior.distanceTenths);

  const lowerBand = createBandAccumulator(rate.amountPerUnit);
  const upperBand = createBandAccumulator(rate.tier?.amountPerUnit ?? rate.amountPerUnit);
  const claims: MileageClaim[] = [];
  for (const trip of trips) {
    if (trip.purpose !== 'business' || !containsDate(period.taxYear, trip.date)) continue;
    const distanceTenths = trip.distanceTenths[rate.unit];
    const belowThresholdTenths = tierCounter.addDistance(trip.vehicleId, distanceTenths);
    if (!containsDate(period, trip.date) || !includesRow(filter, trip)) continue;

    const aboveThresholdTenths = distanceTenths - belowThresholdTenths;
    const amountHundredths =
      lowerBand.addDistance(belowThresholdTenths) + upperBand.addDistance(aboveThresholdTenths);
    claims.push({ tripId: trip.id, rate, belowThresholdTenths, aboveThresholdTenths, amountHundredths });
  }

  const startDate = period.startDate > filter.startDate ? period.startDate : filter.startDate;
  const endDate = period.endDate < filter.endDate ? period.endDate : filter.endDate;
  const bands = [
    { rate, startDate, endDate, isAboveThreshold: false, ...lowerBand.getTotals() },
    { rate, startDate, endDate, isAboveThreshold: true, ...upperBand.getTotals() },
  ];
  return { bands: bands.filter((band) => band.distance.gt(0)), claims };
}
