import Big from 'big.js';
import { calculateCo2Kg, calculateRatedFuelL } from '../fuel/consumption';
import { getFuelType, type FuelGrade } from '../fuel/grades';
import { FUEL_PROPERTIES } from '../recording/fuel-rate';
import { INITIAL_FUEL_TOTALS, summarizeFuel } from '../recording/fuel-totals';
import type { Vehicle } from '../vehicles/vehicle';
import type { RecordedTrip } from './recorded-trip';
import type { Trip } from './trip';

type Rating = Pick<Vehicle, 'fuelGrade' | 'ratedLPer100'>;

type RecordedFuel = Pick<
  RecordedTrip,
  'fuelL' | 'fuelMethod' | 'fuelSignalKm' | 'airflowFuelL' | 'uncorrectedAirflowFuelL'
>;

/** The distance of a trip, and every field that follows from its distance and vehicle. */
type TripFuel = Pick<Trip, 'distanceKm' | 'baselineFuelL' | 'co2Kg' | keyof Rating | keyof RecordedFuel>;

const NO_FUEL_SIGNAL: RecordedFuel = {
  fuelL: 0,
  fuelMethod: 'rated',
  fuelSignalKm: 0,
  airflowFuelL: 0,
  uncorrectedAirflowFuelL: 0,
};

export function calculateTripFuel(
  distanceKm: Big,
  { fuelGrade, ratedLPer100 }: Rating,
  recordedFuel = NO_FUEL_SIGNAL,
): TripFuel {
  const baselineFuelL = calculateRatedFuelL(distanceKm, ratedLPer100);
  const fuelL = recordedFuel.fuelMethod === 'rated' ? baselineFuelL : new Big(recordedFuel.fuelL);
  return {
    distanceKm,
    fuelGrade,
    ratedLPer100,
    baselineFuelL,
    fuelL,
    co2Kg: calculateCo2Kg(fuelL, getFuelType(fuelGrade)),
    fuelMethod: recordedFuel.fuelMethod,
    fuelSignalKm: new Big(recordedFuel.fuelSignalKm),
    airflowFuelL: new Big(recordedFuel.airflowFuelL),
    uncorrectedAirflowFuelL: new Big(recordedFuel.uncorrectedAirflowFuelL),
  };
}

/** The part of the trip's fuel that the car reported as a fuel rate. */
function calculateMeasuredFuelL(trip: TripFuel): number {
  const ratedKm = trip.distanceKm.gt(trip.fuelSignalKm)
    ? trip.distanceKm.minus(trip.fuelSignalKm)
    : new Big(0);
  const ratedFuelL = calculateRatedFuelL(ratedKm, trip.ratedLPer100);
  return Math.max(0, trip.fuelL.minus(trip.airflowFuelL).minus(ratedFuelL).toNumber());
}

/** Applies the recorder's rule again: engine data stands, and only distance without it uses the rating. */
function recalculateTripFuel(trip: TripFuel, changes: Partial<TripFuel>): TripFuel {
  const corrected = { ...trip, ...changes };
  if (trip.fuelMethod === 'rated') return calculateTripFuel(corrected.distanceKm, corrected);

  const fuelSignalKm = corrected.fuelSignalKm.toNumber();
  const airflowFuelL = corrected.airflowFuelL.toNumber();
  const totals = {
    ...INITIAL_FUEL_TOTALS,
    measuredL: calculateMeasuredFuelL(trip),
    airflowL: airflowFuelL,
    signalKm: fuelSignalKm,
  };
  return calculateTripFuel(corrected.distanceKm, corrected, {
    ...summarizeFuel(totals, corrected.distanceKm.toNumber(), corrected.ratedLPer100.toNumber()),
    fuelSignalKm,
    airflowFuelL,
    uncorrectedAirflowFuelL: corrected.uncorrectedAirflowFuelL.toNumber(),
  });
}

export function correctTripDistance(trip: TripFuel, distanceKm: Big): TripFuel {
  return recalculateTripFuel(trip, { distanceKm });
}

function calculateAirGramsPerFuelLitre(grade: FuelGrade): number {
  const { airFuelRatio, gramsPerLitre } = FUEL_PROPERTIES[getFuelType(grade)];
  return airFuelRatio * gramsPerLitre;
}

/** The recorded airflow is converted again with the fuel type and correction factor of `vehicle`. */
export function correctTripVehicle(trip: TripFuel, vehicle: Vehicle): TripFuel {
  const airGrams = trip.uncorrectedAirflowFuelL.times(calculateAirGramsPerFuelLitre(trip.fuelGrade));
  const uncorrectedAirflowFuelL = airGrams.div(calculateAirGramsPerFuelLitre(vehicle.fuelGrade));
  return recalculateTripFuel(trip, {
    fuelGrade: vehicle.fuelGrade,
    ratedLPer100: vehicle.ratedLPer100,
    uncorrectedAirflowFuelL,
    airflowFuelL: uncorrectedAirflowFuelL.times(vehicle.fuelCorrectionFactor),
  });
}
