export const FUEL_GRADES = ['regular', 'midgrade', 'premium', 'diesel'] as const;
export type FuelGrade = (typeof FUEL_GRADES)[number];

export const GRADE_LABELS: Record<FuelGrade, string> = {
  regular: 'Regular',
  midgrade: 'Midgrade',
  premium: 'Premium',
  diesel: 'Diesel',
};

export type FuelType = 'petrol' | 'diesel';

export function getFuelType(grade: FuelGrade): FuelType {
  return grade === 'diesel' ? 'diesel' : 'petrol';
}
