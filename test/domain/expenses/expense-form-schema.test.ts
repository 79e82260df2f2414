import Big from 'big.js';
import { createBlankDraft } from '../../../src/domain/expenses/expense-draft';
import { createExpenseFormSchema } from '../../../src/domain/expenses/expense-form-schema';
import { toExpenseFormValues } from '../../../src/domain/expenses/expense-form-values';
import { UNITS } from '../../../src/domain/units';
import { buildVehicle } from '../../support/builders';

const TODAY = '2026-03-18';
const VEHICLE = buildVehicle({ fuelGrade: 'diesel' });
const DRAFT = { ...createBlankDraft(VEHICLE, 'EUR', TODAY), amount: new Big(60) };

function submitForm(changes, { draft = DRAFT, units = UNITS.metric } = {}) {
  const schema = createExpenseFormSchema({ draft, units, today: TODAY, vehicle: VEHICLE, currency: 'EUR' });
  const { data, error } = schema.safeParse({ ...toExpenseFormValues(draft, units), ...changes });
  return {
    details: data,
    errors: Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
  };
}

test.each([
  ['amount', '', 'Enter a number'],
  ['amount', '0', 'Must be more than 0'],
  ['amount', '100000', 'Must be less than 100,000'],
  ['volume', 'abc', 'Use digits only, like 12.5'],
  ['volume', '0.0001', 'Must be more than 0'],
  ['volume', '55.01', 'This vehicle’s tank takes at most 55 L'],
  ['unitPrice', '175.9', 'That looks like cents. Enter it as 1.759'],
  ['odometer', '-5', 'Can’t be negative'],
  ['date', '2026-03-19', 'The date can’t be in the future'],
  ['station', 'x'.repeat(81), 'Use at most 80 characters'],
])('refuses %s %j', (field, text, message) => {
  expect(submitForm({ [field]: text }).errors).toEqual({ [field]: message });
});

test.each([
  ['amount', '0.01'],
  ['amount', '99999.99'],
  ['volume', '55'],
  ['date', TODAY],
])('accepts %s %j', (field, text) => {
  expect(submitForm({ [field]: text }).errors).toEqual({});
});

test('refuses an amount that lost its decimal separator', () => {
  expect(submitForm({ amount: '5420', volume: '36.13' }).errors).toEqual({
    amount: 'That’s too much for this volume. Check both, and the currency',
  });
});

test('accepts a stored date that a time zone change has put after today', () => {
  expect(submitForm({}, { draft: { ...DRAFT, date: '2026-03-19' } }).errors).toEqual({});
});

test('reports all invalid fields at once', () => {
  expect(Object.keys(submitForm({ amount: '', volume: '90' }).errors)).toEqual(['amount', 'volume']);
});

test('states the volume limit in gallons for US units', () => {
  expect(submitForm({ volume: '15' }, { units: UNITS.us }).errors).toEqual({
    volume: 'This vehicle’s tank takes at most 14.529 gal',
  });
});

test('reads decimal commas and a thousands separator', () => {
  const { details } = submitForm({
    amount: ' 54,20 €',
    volume: '36,130',
    unitPrice: '1,500',
    odometer: '54.837',
  });

  expect(details).toMatchObject({
    amount: new Big('54.2'),
    volumeL: new Big('36.13'),
    pricePerLitre: new Big('1.5'),
    odometerKm: new Big(54_837),
  });
});

test('converts gallons and miles to litres and km', () => {
  const { details } = submitForm({ volume: '10', unitPrice: '3.459', odometer: '1000' }, { units: UNITS.us });

  expect([details.volumeL, details.pricePerLitre.round(6), details.odometerKm].map(String)).toEqual([
    '37.85411784',
    '0.913771',
    '1609.344',
  ]);
});

test('keeps the stored value of each converted field that is unchanged', () => {
  const figures = { volumeL: new Big('36.13'), pricePerLitre: new Big('1.5'), odometerKm: new Big(54_837) };

  const { details } = submitForm({}, { draft: { ...DRAFT, ...figures }, units: UNITS.us });

  expect(details).toMatchObject(figures);
});

test.each([
  ['EUR', '1.5', '1.500'],
  ['ARS', '950.125', '950.13'],
])('prefills a unit price in %s of %s as %j', (currency, price, expectedText) => {
  const draft = { ...DRAFT, currency, pricePerLitre: new Big(price) };

  expect(toExpenseFormValues(draft, UNITS.metric).unitPrice).toBe(expectedText);
});

test('gives a fill-up the grade of its vehicle by default', () => {
  expect(submitForm({}).details.grade).toBe('diesel');
});

test('discards the fuel fields of another category, even invalid ones', () => {
  const { details } = submitForm({
    category: 'toll',
    volume: 'abc',
    unitPrice: '1.5',
    odometer: '10',
    grade: 'diesel',
  });

  expect(details).toMatchObject({
    volumeL: null,
    pricePerLitre: null,
    odometerKm: null,
    grade: null,
    isFullTank: false,
  });
});

test.each([
  ['toll', 'trip-1'],
  ['parking', 'trip-1'],
  ['fuel', null],
  ['other', null],
])('saves category %s with tripId %s', (category, expectedTripId) => {
  expect(submitForm({ category, tripId: 'trip-1' }).details.tripId).toBe(expectedTripId);
});
