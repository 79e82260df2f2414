import { getUnitPriceDigitRule } from '../form-fields';
import { MONEY_DECIMAL_PLACES, UNIT_PRICE_DECIMAL_PLACES } from '../money';
import { convertFromKm, convertFromLitres, convertFromPricePerLitre, type Units } from '../units';
import type { ExpenseDraft } from './expense-draft';

/** US pumps measure thousandths of a gallon. */
export const VOLUME_DECIMAL_PLACES = 3;
export const MAX_STATION_LENGTH = 80;

export type ExpenseFormValues = ReturnType<typeof toExpenseFormValues>;

/** Three, as pumps print, except where the field would read them as a group of thousands. */
function getUnitPriceDecimalPlaces(currency: string): number {
  return getUnitPriceDigitRule(currency) === 'thousands' ? MONEY_DECIMAL_PLACES : UNIT_PRICE_DECIMAL_PLACES;
}

/** The figures of `draft` as the form shows them: in the user's units, and rounded. */
export function toDisplayedFigures(
  { volumeL, pricePerLitre, odometerKm, currency }: ExpenseDraft,
  units: Units,
) {
  return {
    volume: volumeL && convertFromLitres(volumeL, units.volume).round(VOLUME_DECIMAL_PLACES),
    unitPrice:
      pricePerLitre &&
      convertFromPricePerLitre(pricePerLitre, units.volume).round(getUnitPriceDecimalPlaces(currency)),
    odometer: odometerKm && convertFromKm(odometerKm, units.distance).round(1),
  };
}

export function toExpenseFormValues(draft: ExpenseDraft, units: Units) {
  const { volume, unitPrice, odometer } = toDisplayedFigures(draft, units);
  return {
    tripId: draft.tripId,
    vehicleId: draft.vehicleId,
    purpose: draft.purpose,
    date: draft.date,
    category: draft.category,
    amount: draft.amount?.toFixed(MONEY_DECIMAL_PLACES) ?? '',
    currency: draft.currency,
    station: draft.station?.slice(0, MAX_STATION_LENGTH) ?? '',
    photoPath: draft.photoPath,
    volume: volume?.toFixed() ?? '',
    unitPrice: unitPrice?.toFixed(getUnitPriceDecimalPlaces(draft.currency)) ?? '',
    /** Null stands for the grade of the vehicle. */
    grade: draft.grade,
    odometer: odometer?.toFixed() ?? '',
    isFullTank: draft.isFullTank,
    hasMissedFill: draft.hasMissedFill,
  };
}
