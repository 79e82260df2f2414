import Big from 'big.js';
import { calculateCorrectionFactor } from '../../../src/domain/fill-ups/airflow-calibration';

/** An interval of 40 L over 500 km. By default, trips cover it with 50 L estimated from airflow. */
function buildSample({ tripKm = 500, uncorrectedL = 50, airflowL = uncorrectedL, otherL = 0 } = {}) {
  return {
    interval: {
      startDate: '2026-03-01',
      endDate: '2026-03-08',
      distanceKm: new Big(500),
      volumeL: new Big(40),
    },
    tripSums: {
      distanceKm: new Big(tripKm),
      fuelL: new Big(airflowL + otherL),
      airflowFuelL: new Big(airflowL),
      uncorrectedAirflowFuelL: new Big(uncorrectedL),
    },
  };
}

function calculateFactor(...samples) {
  return calculateCorrectionFactor(samples)?.toNumber() ?? null;
}

test('divides the fuel bought by the airflow estimate', () => {
  expect(calculateFactor(buildSample())).toBe(0.8);
});

test('does not depend on the factor that the trips were recorded with', () => {
  expect(calculateFactor(buildSample({ airflowL: 25 }))).toBe(0.8);
});

test('subtracts fuel that did not come from airflow', () => {
  expect(calculateFactor(buildSample({ otherL: 5 }))).toBe(0.7);
});

test.each([
  [449, null],
  [450, 0.72],
  [550, 0.88],
  [551, null],
])('with trips of %d km in 500 km gives %s', (tripKm, expectedFactor) => {
  expect(calculateFactor(buildSample({ tripKm }))).toBe(expectedFactor);
});

test.each([
  [10, 0.75],
  [10.1, null],
])('with 40 L from airflow and %d L from other sources gives %s', (otherL, expectedFactor) => {
  expect(calculateFactor(buildSample({ uncorrectedL: 40, otherL }))).toBe(expectedFactor);
});

test('gives no factor for trips with no airflow data', () => {
  expect(calculateFactor(buildSample({ uncorrectedL: 0 }))).toBeNull();
});

test('pools the covered intervals and ignores the others', () => {
  expect(
    calculateFactor(buildSample(), buildSample({ uncorrectedL: 30 }), buildSample({ tripKm: 100 })),
  ).toBe(1);
});

test('gives no factor outside the range of the setting', () => {
  expect(calculateFactor(buildSample({ uncorrectedL: 10 }))).toBeNull();
});
