import Big from 'big.js';
import {
  calculateTripFuel,
  correctTripDistance,
  correctTripVehicle,
} from '../../../src/domain/trips/trip-fuel';
import { buildVehicle } from '../../support/builders';

const CAR = buildVehicle();
const DIESEL_VAN = buildVehicle({ fuelGrade: 'diesel', ratedLPer100: new Big(10) });

function createAdapterTrip(recordedFuel) {
  return calculateTripFuel(new Big(100), CAR, {
    fuelSignalKm: 100,
    airflowFuelL: 0,
    uncorrectedAirflowFuelL: 0,
    ...recordedFuel,
  });
}

function describeFuel({ fuelMethod, fuelL, baselineFuelL, co2Kg }) {
  return `${fuelMethod} ${fuelL.round(3)} L, baseline ${baselineFuelL.round(3)} L, CO2 ${co2Kg.round(3)} kg`;
}

const RATED_TRIP = calculateTripFuel(new Big(100), CAR);
const MEASURED_TRIP = createAdapterTrip({ fuelMethod: 'measured', fuelL: 6 });
/** 3 L measured over 50 km, and 4 L rated for the other 50 km. */
const MIXED_TRIP = createAdapterTrip({ fuelMethod: 'estimated', fuelL: 7, fuelSignalKm: 50 });

describe('correctTripDistance', () => {
  test('scales all fuel of a trip with no engine data', () => {
    expect(describeFuel(correctTripDistance(RATED_TRIP, new Big(50)))).toBe(
      'rated 4 L, baseline 4 L, CO2 9.24 kg',
    );
  });

  test('keeps measured fuel when the distance is shortened', () => {
    expect(describeFuel(correctTripDistance(MEASURED_TRIP, new Big(90)))).toBe(
      'measured 6 L, baseline 7.2 L, CO2 13.86 kg',
    );
  });

  test('adds rated fuel for added distance, which therefore saves nothing', () => {
    expect(describeFuel(correctTripDistance(MEASURED_TRIP, new Big(150)))).toBe(
      'estimated 10 L, baseline 12 L, CO2 23.1 kg',
    );
  });

  test('removes only rated fuel from a shortened mixed trip', () => {
    expect(describeFuel(correctTripDistance(MIXED_TRIP, new Big(75)))).toBe(
      'estimated 5 L, baseline 6 L, CO2 11.55 kg',
    );
  });

  test.each([10, 1000])('restores the fuel when a mistyped %d km is corrected back', (mistypedKm) => {
    const mistypedTrip = correctTripDistance(MEASURED_TRIP, new Big(mistypedKm));

    expect(describeFuel(correctTripDistance(mistypedTrip, new Big(100)))).toBe(
      'measured 6 L, baseline 8 L, CO2 13.86 kg',
    );
  });
});

describe('correctTripVehicle', () => {
  test('uses the new rating for a trip with no engine data', () => {
    expect(describeFuel(correctTripVehicle(RATED_TRIP, DIESEL_VAN))).toBe(
      'rated 10 L, baseline 10 L, CO2 26.8 kg',
    );
  });

  test('keeps measured fuel', () => {
    expect(describeFuel(correctTripVehicle(MEASURED_TRIP, DIESEL_VAN))).toBe(
      'measured 6 L, baseline 10 L, CO2 16.08 kg',
    );
  });

  test('uses the new rating for the unmeasured part of a mixed trip', () => {
    expect(describeFuel(correctTripVehicle(MIXED_TRIP, DIESEL_VAN))).toBe(
      'estimated 8 L, baseline 10 L, CO2 21.44 kg',
    );
  });

  test('converts airflow with the new fuel type and correction factor', () => {
    const trip = createAdapterTrip({
      fuelMethod: 'estimated',
      fuelL: 20,
      airflowFuelL: 20,
      uncorrectedAirflowFuelL: 20,
    });

    // 20 L × (14.7 × 745) / (14.5 × 832) × 0.5
    expect(correctTripVehicle(trip, DIESEL_VAN).fuelL.toFixed(3)).toBe('9.078');
  });
});
