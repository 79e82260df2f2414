import Big from 'big.js';
import type { CalendarDate } from '../calendar-date';
import type { Expense } from '../expenses/expense';
import { sumDecimals } from '../money';

export type FillUp = Pick<Expense, 'date' | 'volumeL' | 'odometerKm' | 'isFullTank' | 'hasMissedFill'>;

/** From one full tank to the next, so the fuel bought in it equals the fuel burned. */
export interface FillUpInterval {
  startDate: CalendarDate;
  endDate: CalendarDate;
  distanceKm: Big;
  volumeL: Big;
}

/** Outside this range, an odometer reading or a volume was mistyped. */
const MIN_L_PER_100 = 1;
const MAX_L_PER_100 = 50;

export function sumIntervalDistances(intervals: readonly FillUpInterval[]): Big {
  return sumDecimals(intervals.map((interval) => interval.distanceKm));
}

/** Total volume over total distance. `intervals` must not be empty. */
export function calculateLPer100(intervals: readonly FillUpInterval[]): Big {
  const volumeL = sumDecimals(intervals.map((interval) => interval.volumeL));
  return volumeL.times(100).div(sumIntervalDistances(intervals));
}

function isPlausibleInterval({ distanceKm, volumeL }: FillUpInterval): boolean {
  return (
    volumeL.gte(distanceKm.times(MIN_L_PER_100 / 100)) && volumeL.lte(distanceKm.times(MAX_L_PER_100 / 100))
  );
}

/** The receipts of one date may be entered in any order. Those with an odometer reading are sorted by it. */
function sortByOdometerWithinDates(fillUps: readonly FillUp[]): FillUp[] {
  const fillUpsWithReading = fillUps
    .filter((fillUp): fillUp is FillUp & { odometerKm: Big } => fillUp.odometerKm !== null)
    .sort(
      (first, second) =>
        Date.parse(first.date) - Date.parse(second.date) || first.odometerKm.cmp(second.odometerKm),
    );
  // A fill-up with no reading keeps its index.
  return fillUps.map((fillUp) =>
    fillUp.odometerKm === null ? fillUp : (fillUpsWithReading.shift() ?? fillUp),
  );
}

/**
 * `fillUps` are those of one vehicle, oldest first. Only a full tank with an odometer reading bounds an
 * interval, and any other volume is carried forward. An interval with a missed fill or an unknown volume is dropped.
 */
export function findFillUpIntervals(fillUps: readonly FillUp[]): FillUpInterval[] {
  const sortedFillUps = sortByOdometerWithinDates(fillUps);
  const intervals: FillUpInterval[] = [];
  let start: { date: CalendarDate; odometerKm: Big } | null = null;
  let volumeL = new Big(0);

  for (const [index, fillUp] of sortedFillUps.entries()) {
    const { date, odometerKm } = fillUp;
    if (fillUp.hasMissedFill || fillUp.volumeL === null) start = null;
    else volumeL = volumeL.plus(fillUp.volumeL);

    if (!fillUp.isFullTank || odometerKm === null) continue;
    // With two payments at one stop, as when a pump has a card limit, the tank is full only after the second.
    const nextFillUp = sortedFillUps[index + 1];
    if (nextFillUp?.isFullTank && nextFillUp.odometerKm?.eq(odometerKm)) continue;

    if (start) {
      intervals.push({
        startDate: start.date,
        endDate: date,
        distanceKm: odometerKm.minus(start.odometerKm),
        volumeL,
      });
    }
    start = { date, odometerKm };
    volumeL = new Big(0);
  }
  return intervals.filter(isPlausibleInterval);
}
