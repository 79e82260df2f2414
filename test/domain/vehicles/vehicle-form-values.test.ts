import { UNITS } from '../../../src/domain/units';
import {
  applyPickerChoice,
  applySource,
  createEmptyFormValues,
  toFormValues,
} from '../../../src/domain/vehicles/vehicle-form-values';
import { buildVehicle } from '../../support/builders';

const CAMRY = { year: '2018', make: 'Toyota', model: 'Camry', trim: 'LE/SE, 2.5 L, 8-speed automatic, FWD' };

function applyChoices(choices, initialValues = createEmptyFormValues('US'), units = UNITS.metric) {
  return Object.entries(choices).reduce(
    (values, [name, choice]) => applyPickerChoice(values, name, choice, units),
    initialValues,
  );
}

describe('applyPickerChoice', () => {
  test.each([
    ['metric', '7.35'],
    ['us', '32'],
    ['uk', '38.4'],
  ])('fills in the rating of a trim in %s units', (unitSystem, expectedRating) => {
    expect(applyChoices(CAMRY, createEmptyFormValues('US'), UNITS[unitSystem]).rating).toBe(expectedRating);
  });

  test('fills in the fuel and the displacement of a trim', () => {
    const values = applyChoices({
      year: '2020',
      make: 'Ford',
      model: 'F-150',
      trim: 'Pickup 4WD, 3.0 L diesel, 10-speed automatic',
    });

    expect(values).toMatchObject({ fuelGrade: 'diesel', displacementL: '3' });
  });

  test('takes the only trim of a model', () => {
    expect(applyChoices({ year: '2010', make: 'Toyota', model: 'Prius' }).trim).toBe(
      '1.8 L hybrid, CVT, FWD',
    );
  });

  test('clears the model, the trim and their figures when the make changes', () => {
    const values = applyChoices({ make: 'Honda' }, applyChoices(CAMRY));

    expect(values).toMatchObject({ make: 'Honda', model: '', trim: '', rating: '', displacementL: '' });
  });

  test('keeps the choices that another year also lists', () => {
    expect(applyChoices({ year: '2012' }, applyChoices(CAMRY))).toMatchObject({
      make: 'Toyota',
      model: 'Camry',
      trim: '',
    });
  });

  test('keeps an edited rating when the same trim is chosen again', () => {
    expect(applyChoices({ trim: CAMRY.trim }, { ...applyChoices(CAMRY), rating: '9' }).rating).toBe('9');
  });
});

describe('applySource', () => {
  test('starts a custom vehicle from the listed one', () => {
    expect(applySource(applyChoices(CAMRY), 'custom', UNITS.metric)).toMatchObject({
      ...CAMRY,
      source: 'custom',
      rating: '7.35',
    });
  });

  test('keeps typed text over a switch to a list and back', () => {
    const values = {
      ...createEmptyFormValues('US'),
      source: 'custom',
      year: '2015',
      make: 'Iveco',
      model: 'Daily',
      rating: '11',
    };

    expect(applySource(applySource(values, 'us', UNITS.metric), 'custom', UNITS.metric)).toEqual(values);
  });
});

describe('toFormValues', () => {
  const listedVehicle = buildVehicle({ ...CAMRY, year: 2018, isCustom: false });

  test('finds the list of a vehicle from another country', () => {
    expect(toFormValues(listedVehicle, 'FR', UNITS.metric).source).toBe('us');
  });

  test('opens a vehicle whose trim is no longer listed as custom', () => {
    expect(toFormValues({ ...listedVehicle, trim: 'Renamed' }, 'US', UNITS.us).source).toBe('custom');
  });

  test('leaves a default nickname empty', () => {
    expect(toFormValues(buildVehicle({ nickname: 'Toyota Camry' }), 'US', UNITS.us).nickname).toBe('');
  });
});
