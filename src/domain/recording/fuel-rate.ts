import { getFuelType, type FuelType } from '../fuel/grades';
import type { ObdSample } from '../obd/sample';
import type { Reading } from './reading';
import type { RecordingVehicle } from './recording-vehicle';

/** `value` is in L/h. An estimate comes from airflow and includes the vehicle's correction factor. */
export interface FuelRate extends Reading {
  isEstimate: boolean;
}

export const FUEL_PROPERTIES: Record<FuelType, { airFuelRatio: number; gramsPerLitre: number }> = {
  petrol: { airFuelRatio: 14.7, gramsPerLitre: 745 },
  diesel: { airFuelRatio: 14.5, gramsPerLitre: 832 },
};

/** At 25 °C and 101.3 kPa, the reference of absolute load in SAE J1979. */
const AIR_GRAMS_PER_LITRE = 1.184;
const SECONDS_PER_HOUR = 3600;

function estimateAirflowFromLoad(sample: ObdSample, vehicle: RecordingVehicle): number | null {
  const { absoluteLoadPercent, rpm } = sample;
  const { fuelGrade, displacementL } = vehicle;
  if (fuelGrade === 'diesel' || displacementL === null) return null;
  if (absoluteLoadPercent === null || rpm === null) return null;
  // A four-stroke engine fills its displacement once in two revolutions.
  const intakesPerSecond = rpm / 60 / 2;
  return (absoluteLoadPercent / 100) * AIR_GRAMS_PER_LITRE * displacementL * intakesPerSecond;
}

/** Uses the best fuel signal in `sample`. Returns null if it has none. */
export function calculateFuelRate(sample: ObdSample, vehicle: RecordingVehicle): FuelRate | null {
  const { recordedAt, rpm, fuelRateLph, fuelRateGramsPerSecond } = sample;
  const { airFuelRatio, gramsPerLitre } = FUEL_PROPERTIES[getFuelType(vehicle.fuelGrade)];
  const convertToLph = (gramsPerSecond: number) => (gramsPerSecond * SECONDS_PER_HOUR) / gramsPerLitre;

  // Hybrids keep reporting their last airflow or fuel rate after the engine stops.
  if (rpm === 0) return { recordedAt, value: 0, isEstimate: false };
  if (fuelRateLph !== null) return { recordedAt, value: fuelRateLph, isEstimate: false };
  if (fuelRateGramsPerSecond !== null) {
    return { recordedAt, value: convertToLph(fuelRateGramsPerSecond), isEstimate: false };
  }

  const airflowGramsPerSecond = sample.airflowGramsPerSecond ?? estimateAirflowFromLoad(sample, vehicle);
  if (airflowGramsPerSecond === null) return null;
  const value = convertToLph(airflowGramsPerSecond / airFuelRatio) * vehicle.fuelCorrectionFactor;
  return { recordedAt, value, isEstimate: true };
}
