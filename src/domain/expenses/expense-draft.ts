import type Big from 'big.js';
import type { CalendarDate } from '../calendar-date';
import { getFuelType, type FuelGrade } from '../fuel/grades';
import type { ReceiptFields } from '../receipts/parse-receipt';
import type { Trip } from '../trips/trip';
import type { Vehicle } from '../vehicles/vehicle';
import type { ExpenseDetails } from './expense';

/** What the expense form opens with. */
export type ExpenseDraft = Omit<ExpenseDetails, 'amount'> & { amount: Big | null };

export function createBlankDraft(vehicle: Vehicle, currency: string, today: CalendarDate): ExpenseDraft {
  return {
    tripId: null,
    vehicleId: vehicle.id,
    purpose: vehicle.defaultPurpose,
    date: today,
    category: 'fuel',
    amount: null,
    currency,
    station: null,
    photoPath: null,
    volumeL: null,
    pricePerLitre: null,
    grade: null,
    odometerKm: null,
    // This has no effect without an odometer reading, and the form shows the two together.
    isFullTank: true,
    hasMissedFill: false,
  };
}

/** A grade that equals the vehicle's becomes null, so that it follows a change of vehicle. */
export function createEditDraft(expense: ExpenseDetails, vehicles: readonly Vehicle[]): ExpenseDraft {
  const vehicle = vehicles.find(({ id }) => id === expense.vehicleId);
  return expense.grade === vehicle?.fuelGrade ? { ...expense, grade: null } : expense;
}

/** The unarchived vehicle that can burn `grade`, if there is exactly one. */
export function findVehicleForGrade(vehicles: readonly Vehicle[], grade: FuelGrade): Vehicle | undefined {
  const matches = vehicles.filter(
    (vehicle) => !vehicle.isArchived && getFuelType(vehicle.fuelGrade) === getFuelType(grade),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

export function applyTripToDraft(draft: ExpenseDraft, { id, vehicleId, purpose, date }: Trip): ExpenseDraft {
  return { ...draft, tripId: id, vehicleId, purpose, date };
}

export function applyReceiptToDraft(draft: ExpenseDraft, fields: ReceiptFields): ExpenseDraft {
  const { amount, volumeL, grade, station } = fields;
  return {
    ...draft,
    amount,
    volumeL,
    grade,
    station,
    pricePerLitre: fields.unitPrice,
    currency: fields.foreignCurrency ?? draft.currency,
    date: fields.date ?? draft.date,
    category: fields.category ?? draft.category,
  };
}
