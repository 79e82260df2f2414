import type Big from 'big.js';
import type { CalendarDate } from '../calendar-date';
import type { FuelGrade } from '../fuel/grades';
import type { Purpose } from '../trips/trip';

export const EXPENSE_CATEGORIES = ['fuel', 'toll', 'parking', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  fuel: 'Fuel',
  toll: 'Toll',
  parking: 'Parking',
  other: 'Other',
};

/** `plan` marks a toll that was taken from a handed-off route, and `trip` one that was typed on its trip. */
export const EXPENSE_SOURCES = ['manual', 'scan', 'plan', 'trip'] as const;

export interface Expense {
  id: string;
  /** An expense that is linked to a trip has that trip's vehicle and purpose. */
  tripId: string | null;
  vehicleId: string;
  purpose: Purpose;
  date: CalendarDate;
  category: ExpenseCategory;
  amount: Big;
  currency: string;
  station: string | null;
  /** Relative to the documents directory, whose absolute path changes with an app update on iOS. */
  photoPath: string | null;
  source: (typeof EXPENSE_SOURCES)[number];
  /** Epoch ms. */
  createdAt: number;

  volumeL: Big | null;
  pricePerLitre: Big | null;
  grade: FuelGrade | null;
  odometerKm: Big | null;
  isFullTank: boolean;
  /** Whether a fill-up since the previous one was not logged. */
  hasMissedFill: boolean;
}

/** The fields that the user enters in the expense form. */
export type ExpenseDetails = Omit<Expense, 'id' | 'source' | 'createdAt'>;

export function canLinkToTrip(category: ExpenseCategory): boolean {
  return category === 'toll' || category === 'parking';
}

/** The unit price of a fuel expense, or else amount ÷ volume. Null if it has neither. */
export function getPaidPricePerLitre({ amount, pricePerLitre, volumeL }: ExpenseDetails): Big | null {
  return pricePerLitre ?? (volumeL && amount.div(volumeL));
}
