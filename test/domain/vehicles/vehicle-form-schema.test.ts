import { UNITS } from '../../../src/domain/units';
import { createVehicleFormSchema } from '../../../src/domain/vehicles/vehicle-form-schema';
import { createEmptyFormValues, toFormValues } from '../../../src/domain/vehicles/vehicle-form-values';
import { buildVehicle } from '../../support/builders';

const CUSTOM_VAN = {
  ...createEmptyFormValues('IE'),
  source: 'custom',
  year: '2005',
  make: 'Ford',
  model: 'Transit',
  rating: '9',
  tankSize: '80',
};

function parseValues(overrides, options = {}) {
  const schema = createVehicleFormSchema({
    units: UNITS.metric,
    latestYear: 2027,
    vehicle: null,
    otherNicknames: [],
    ...options,
  });
  const { data: details, error } = schema.safeParse({ ...CUSTOM_VAN, ...overrides });
  return {
    details,
    errors: Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message])),
  };
}

test.each(['8,5', '8.5', ' 8.50 '])('reads the rating %j', (rating) => {
  expect(parseValues({ rating }).details.ratedLPer100.toString()).toBe('8.5');
});

test.each([
  ['us', '7.84'],
  ['uk', '9.42'],
])('converts 30 %s mpg to %s L/100 km', (unitSystem, expectedLPer100) => {
  const { details } = parseValues({ rating: '30' }, { units: UNITS[unitSystem] });

  expect(details.ratedLPer100.toFixed(2)).toBe(expectedLPer100);
});

test('converts a tank size in gallons to litres', () => {
  expect(parseValues({ tankSize: '10' }, { units: UNITS.us }).details.tankL.toString()).toBe('37.85411784');
});

test('keeps the exact stored figures when their rounded text is unchanged', () => {
  const vehicle = buildVehicle();

  const { details } = parseValues(toFormValues(vehicle, 'US', UNITS.us), { units: UNITS.us, vehicle });

  expect([details.ratedLPer100, details.tankL].map(String)).toEqual(['8', '50']);
});

test('keeps the exact listed rating when its rounded text is unchanged', () => {
  const prius = {
    source: 'us',
    year: '2010',
    make: 'Toyota',
    model: 'Prius',
    trim: '1.8 L hybrid, CVT, FWD',
    rating: '50',
  };

  expect(parseValues(prius, { units: UNITS.us }).details.ratedLPer100.toString()).toBe('4.7');
});

test.each([
  ['year', '1900'],
  ['year', ' 2027 '],
  ['rating', '1'],
  ['rating', '50'],
  ['tankSize', '3'],
  ['tankSize', '600'],
  ['displacementL', '1,6'],
])('accepts %s %j', (name, text) => {
  expect(parseValues({ [name]: text }).errors).toEqual({});
});

test.each([
  ['year', '1899', 'Enter a year from 1900 to 2027'],
  ['year', '2028', 'Enter a year from 1900 to 2027'],
  ['year', '', 'Enter a year from 1900 to 2027'],
  ['make', '  ', 'Fill this in'],
  ['rating', '0', 'Enter a number from 1 to 50'],
  ['rating', '50.1', 'Enter a number from 1 to 50'],
  ['tankSize', '', 'Enter a number'],
  ['tankSize', '601', 'Enter a number from 3 to 600'],
  ['displacementL', '1598', 'Enter it in litres, like 1.6'],
])('refuses %s %j', (name, text, expectedMessage) => {
  expect(parseValues({ [name]: text }).errors).toEqual({ [name]: expectedMessage });
});

test('refuses a model that the chosen list does not hold', () => {
  expect(parseValues({ source: 'us', year: '2018', model: 'Mondeo' }).errors).toEqual({
    model: 'Choose a model',
    trim: 'Choose a trim',
  });
});

test.each([
  [{}, [], 'Ford Transit'],
  [{ make: 'Mazda', model: 'Mazda3' }, [], 'Mazda3'],
  [{}, ['Ford Transit', 'Ford Transit 2'], 'Ford Transit 3'],
])('names %j beside %j "%s" by default', (overrides, otherNicknames, expectedNickname) => {
  expect(parseValues(overrides, { otherNicknames }).details.nickname).toBe(expectedNickname);
});

test('refuses the nickname of another vehicle', () => {
  expect(parseValues({ nickname: ' blue VAN' }, { otherNicknames: ['Blue van'] }).errors).toEqual({
    nickname: 'Another vehicle has this nickname',
  });
});
