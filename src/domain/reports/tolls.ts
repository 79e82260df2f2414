import type { Money } from '../money';
import { sumRowMoney, type RowMoney } from './fixed-point';
import type { ReportExpense, ReportTrip } from './report-rows';

/** Each toll of a report is in exactly one of the two parts. */
export interface TollSplit {
  byTripId: Map<string, RowMoney>;
  /** Tolls with no trip, with a trip outside the report, or in a second currency of their trip. */
  unassignedTotals: Money[];
}

export function splitTolls(trips: readonly ReportTrip[], expenses: readonly ReportExpense[]): TollSplit {
  const tripIds = new Set(trips.map((trip) => trip.id));
  const byTripId = new Map<string, RowMoney>();
  const unassignedTolls: RowMoney[] = [];

  for (const { tripId, amount } of expenses.filter((expense) => expense.category === 'toll')) {
    if (tripId === null || !tripIds.has(tripId)) {
      unassignedTolls.push(amount);
      continue;
    }
    const { hundredths, currency } = byTripId.get(tripId) ?? { hundredths: 0, currency: amount.currency };
    if (currency === amount.currency)
      byTripId.set(tripId, { hundredths: hundredths + amount.hundredths, currency });
    else unassignedTolls.push(amount);
  }
  return { byTripId, unassignedTotals: sumRowMoney(unassignedTolls) };
}
