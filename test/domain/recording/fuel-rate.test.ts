import { calculateFuelRate } from '../../../src/domain/recording/fuel-rate';
import { buildSample, PETROL_VEHICLE } from './simulated-drive';

const PETROL = { ...PETROL_VEHICLE, displacementL: 2 };
const DIESEL = { ...PETROL, fuelGrade: 'diesel', fuelCorrectionFactor: 0.5 };

const LOAD = { absoluteLoadPercent: 40 };
const AIRFLOW = { ...LOAD, airflowGramsPerSecond: 10 };
const FUEL_MASS = { ...AIRFLOW, fuelRateGramsPerSecond: 1 };
const FUEL_VOLUME = { ...FUEL_MASS, fuelRateLph: 6 };

test.each([
  { name: 'PID 5E before all others', values: FUEL_VOLUME, vehicle: DIESEL, expectedLph: 6 },
  { name: 'a PID 5E of zero', values: { ...FUEL_VOLUME, fuelRateLph: 0 }, vehicle: PETROL, expectedLph: 0 },
  { name: 'PID 9D of petrol', values: FUEL_MASS, vehicle: PETROL, expectedLph: 4.832 },
  { name: 'PID 9D of diesel, uncorrected', values: FUEL_MASS, vehicle: DIESEL, expectedLph: 4.327 },
  { name: 'petrol airflow', values: AIRFLOW, vehicle: PETROL, expectedLph: 3.287 },
  { name: 'diesel airflow, corrected', values: AIRFLOW, vehicle: DIESEL, expectedLph: 1.492 },
  { name: 'absolute load', values: LOAD, vehicle: PETROL, expectedLph: 5.189 },
  { name: 'any signal at 0 rpm', values: { ...FUEL_VOLUME, rpm: 0 }, vehicle: PETROL, expectedLph: 0 },
])('gives $expectedLph L/h from $name', ({ values, vehicle, expectedLph }) => {
  expect(calculateFuelRate(buildSample(values), vehicle).value).toBeCloseTo(expectedLph, 3);
});

test.each([
  { name: 'no signal', values: {}, vehicle: PETROL },
  { name: 'the load of a diesel', values: LOAD, vehicle: DIESEL },
  { name: 'load with no displacement', values: LOAD, vehicle: PETROL_VEHICLE },
  { name: 'load with no engine speed', values: { ...LOAD, rpm: null }, vehicle: PETROL },
])('gives no rate from $name', ({ values, vehicle }) => {
  expect(calculateFuelRate(buildSample(values), vehicle)).toBeNull();
});
