import type Big from 'big.js';
import { MISSING_VALUE, type Formatter } from '../formatter';
import { MONEY_DECIMAL_PLACES } from '../money';
import type { Vehicle } from '../vehicles/vehicle';
import type { Trip } from './trip';
import type { TripTotals } from './trip-totals';

/** `Home → Office`, `To Office` or `From Home`. Returns null if neither endpoint has a label. */
export function describeTripRoute({ startLabel, endLabel }: Trip): string | null {
  if (startLabel === null) return endLabel && `To ${endLabel}`;
  return endLabel === null ? `From ${startLabel}` : `${startLabel} → ${endLabel}`;
}

/** Trips with no price yet have an unknown total, not a total of 0. */
export function formatTripTotal(
  totals: TripTotals,
  field: 'costs' | 'savings',
  formatter: Formatter,
): string {
  return totals.tripCount > 0 && totals[field].length === 0
    ? MISSING_VALUE
    : formatter.formatTotals(totals[field]);
}

/** Whether `amount` is still above 0 once it is rounded for display. */
export function isVisibleSaving({ amount }: { amount: Big }): boolean {
  return amount.round(MONEY_DECIMAL_PLACES).gt(0);
}

/** Returns null if `totals` include engine data, or are zero only because nothing was driven. */
export function explainZeroSavings(totals: TripTotals, vehicle: Vehicle): string | null {
  if (totals.adapterTripCount > 0) return null;
  if (vehicle.adapterId === null)
    return 'Savings stay at zero without an OBD-II adapter to measure your fuel.';
  return totals.tripCount > 0 ? 'Savings are zero because the adapter measured none of these trips.' : null;
}
