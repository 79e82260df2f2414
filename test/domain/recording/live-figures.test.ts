import Big from 'big.js';
import { calculateLiveFigures } from '../../../src/domain/recording/live-figures';
import { createSimulatedDrive } from './simulated-drive';

const TEN_KM = { speedKmh: 60, seconds: 600, obd: { fuelRateLph: 3 } };

function getFiguresAfter(leg, { pricePerLitre = new Big(2), ageMs = 0 } = {}) {
  const drive = createSimulatedDrive();
  drive.playLeg(leg);
  return calculateLiveFigures(drive.getState().phase.trip, pricePerLitre, drive.getNow() + ageMs);
}

test('gives consumption per distance in motion', () => {
  expect(getFiguresAfter(TEN_KM).consumption).toEqual({ kind: 'per-distance', lPer100: new Big(5) });
});

test('gives fuel per hour when stopped', () => {
  const { consumption } = getFiguresAfter({ speedKmh: 0, seconds: 5, obd: { fuelRateLph: 0.8 } });

  expect(consumption).toEqual({ kind: 'per-hour', fuelRateLph: new Big('0.8') });
});

test.each([
  { speedKmh: 4, expectedKind: 'per-hour' },
  { speedKmh: 5, expectedKind: 'per-distance' },
])('gives consumption $expectedKind at $speedKmh km/h', ({ speedKmh, expectedKind }) => {
  expect(getFiguresAfter({ ...TEN_KM, speedKmh }).consumption.kind).toBe(expectedKind);
});

test('gives fuel per hour when coasting, which has no value in mpg', () => {
  const { consumption } = getFiguresAfter({ ...TEN_KM, obd: { fuelRateLph: 0 } });

  expect(consumption).toEqual({ kind: 'per-hour', fuelRateLph: new Big(0) });
});

test('prices a minute at the current fuel rate', () => {
  expect(getFiguresAfter(TEN_KM).costPerMinute.toFixed(2)).toBe('0.10');
});

test.each([
  { obd: { fuelRateLph: 3 }, expectedSavings: '0.60' },
  { obd: { fuelRateLph: 6 }, expectedSavings: '-0.40' },
  { obd: undefined, expectedSavings: '0.00' },
])('saves $expectedSavings against the rating with $obd', ({ obd, expectedSavings }) => {
  expect(getFiguresAfter({ ...TEN_KM, obd }).savings.toFixed(2)).toBe(expectedSavings);
});

test('gives no amounts without a price', () => {
  expect(getFiguresAfter(TEN_KM, { pricePerLitre: null })).toMatchObject({
    costPerMinute: null,
    savings: null,
  });
});

test.each([
  { ageMs: 3000, expectedRpm: 2000 },
  { ageMs: 3001, expectedRpm: null },
])('shows $expectedRpm rpm $ageMs ms after the last sample', ({ ageMs, expectedRpm }) => {
  expect(getFiguresAfter(TEN_KM, { ageMs }).rpm).toBe(expectedRpm);
});

test('blanks consumption and cost once samples and fixes are stale', () => {
  expect(getFiguresAfter(TEN_KM, { ageMs: 10_001 })).toMatchObject({
    consumption: null,
    costPerMinute: null,
  });
});
