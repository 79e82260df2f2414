import Big from 'big.js';
import { createBlankTripInput, createTripFormSchema, toTripInput } from '../../../src/domain/trips/trip-form';
import { buildTrip, buildVehicle } from '../../support/builders';

const TODAY = '2026-03-18';

function parseForm(typedFields, { trip = null, unit = 'km' } = {}) {
  const initialInput = trip ? toTripInput(trip, null, unit) : createBlankTripInput(buildVehicle(), TODAY);
  const { data, error } = createTripFormSchema(trip, unit, TODAY).safeParse({
    ...initialInput,
    ...typedFields,
  });
  return { ...data, errors: error?.issues.map(({ path, message }) => `${path}: ${message}`) };
}

describe('a new trip', () => {
  test.each(['12.5', '12,5', ' 12.50 '])('reads the distance %j as 12.5 km', (distance) => {
    expect(parseForm({ distance }).details.distanceKm.toString()).toBe('12.5');
  });

  test('converts miles to kilometres', () => {
    expect(parseForm({ distance: '100' }, { unit: 'mi' }).details.distanceKm.toString()).toBe('160.9344');
  });

  test('takes its distance from odometer readings with thousands separators', () => {
    const { details } = parseForm({ startOdometer: '45,200', endOdometer: '45 242' });

    expect(details.distanceKm.toString()).toBe('42');
  });

  test('keeps a typed distance that is within one unit of the odometer readings', () => {
    const { details } = parseForm({ distance: '43', startOdometer: '100', endOdometer: '142' });

    expect(details.distanceKm.toString()).toBe('43');
  });

  test.each(['', '0', '0,00'])('reads the toll %j as no toll', (toll) => {
    expect(parseForm({ distance: '5', toll }).tollAmount).toBeNull();
  });

  test('stores blank text as null', () => {
    expect(parseForm({ distance: '5', reason: '  ' }).details.reason).toBeNull();
  });

  test.each([
    [{}, 'distance: Enter the distance, or both odometer readings'],
    [{ startOdometer: '100' }, 'distance: Enter the distance, or both odometer readings'],
    [{ startOdometer: '100', endOdometer: '100' }, 'endOdometer: Must be more than the start reading'],
    [{ startOdometer: '4520', endOdometer: '45242' }, 'endOdometer: A trip must be less than 10,000 km'],
    [{ distance: '0.29' }, 'distance: A trip must be at least 0.3 km'],
    [{ distance: '-5' }, 'distance: Can’t be negative'],
    [
      { distance: '43.1', startOdometer: '100', endOdometer: '142' },
      'distance: The odometer readings are 42 km apart. Change or clear them too',
    ],
    [{ distance: '5', date: '2026-03-19' }, 'date: The date can’t be in the future'],
    [{ distance: '5', toll: '100000' }, 'toll: Must be less than 100,000'],
    [{ distance: '5', notes: 'x'.repeat(1001) }, 'notes: Use at most 1000 characters'],
  ])('refuses invalid input %#', (typedFields, expectedError) => {
    expect(parseForm(typedFields).errors).toEqual([expectedError]);
  });
});

describe('a stored trip', () => {
  const trip = buildTrip({
    distanceKm: new Big('97.123'),
    startOdometerKm: new Big('1000'),
    endOdometerKm: new Big('1100'),
  });

  test('keeps its exact distance and odometers when it is saved in miles', () => {
    const { details } = parseForm({ reason: 'Audit' }, { trip, unit: 'mi' });

    expect([details.distanceKm, details.startOdometerKm, details.endOdometerKm].map(String)).toEqual([
      '97.123',
      '1000',
      '1100',
    ]);
  });

  test('takes its distance from a corrected odometer reading', () => {
    expect(parseForm({ endOdometer: '1103' }, { trip }).details.distanceKm.toString()).toBe('103');
  });

  test.each([
    ['1008', '8.4'],
    ['1012', '12'],
  ])('of 8.4 km that is given the readings 1000 and %s has %s km', (endOdometer, expectedKm) => {
    const recordedTrip = buildTrip({ distanceKm: new Big('8.4') });

    const { details } = parseForm({ startOdometer: '1000', endOdometer }, { trip: recordedTrip });

    expect(details.distanceKm.toString()).toBe(expectedKm);
  });

  test('stays valid when a time zone change has put its date after today', () => {
    expect(parseForm({}, { trip: { ...trip, date: '2026-03-19' } }).errors).toBeUndefined();
  });
});
