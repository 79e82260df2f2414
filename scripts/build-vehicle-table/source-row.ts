import type { FuelGrade } from '../../src/domain/fuel/grades';

/** One rated configuration, in the form that all three official lists are converted to. */
export interface SourceRow {
  year: number;
  make: string;
  model: string;
  trim: string;
  /** Appended to `trim`, in this order, only where rows with different figures would have the same name. */
  qualifiers: string[];
  fuelGrade: FuelGrade;
  ratedLPer100: number;
  displacementL: number | null;
}
