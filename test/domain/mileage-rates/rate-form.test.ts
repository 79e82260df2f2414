import Big from 'big.js';
import { createRateFormSchema, toRateFormInput } from '../../../src/domain/mileage-rates/rate-form';
import { buildRate } from '../../support/reports';

function parseForm(fields) {
  return createRateFormSchema('EUR', ['2025-01-01']).safeParse({
    ...toRateFormInput(buildRate()),
    ...fields,
  });
}

test.each(['0.725', '0,725', ' .725 ', '€0,7250'])('reads the rate %j', (amountPerUnit) => {
  expect(parseForm({ amountPerUnit }).data.amountPerUnit.toString()).toBe('0.725');
});

test.each(['10000', '10,000', '10.000', '10 000'])('reads the threshold %j', (tierThreshold) => {
  expect(parseForm({ tierThreshold, tierAmountPerUnit: '0.25' }).data.tier.threshold).toBe(10_000);
});

test('returns an untouched rate unchanged', () => {
  const rate = buildRate({
    amountPerUnit: new Big('0.4415'),
    tier: { threshold: 5000, amountPerUnit: new Big(0), scope: 'per-vehicle' },
  });

  expect(parseForm(toRateFormInput(rate)).data).toEqual(rate);
});

test.each([
  [{ amountPerUnit: '' }, 'amountPerUnit', 'Enter a number'],
  [{ amountPerUnit: '0' }, 'amountPerUnit', 'Must be more than 0'],
  [{ amountPerUnit: '45' }, 'amountPerUnit', 'That looks like cents. Enter it as 0.45'],
  [{ amountPerUnit: '0.12345' }, 'amountPerUnit', 'Use at most 4 decimals'],
  [{ startDate: '2025-01-01' }, 'startDate', 'Another rate starts on this date'],
  [{ tierThreshold: '5000' }, 'tierAmountPerUnit', 'Enter the rate after that distance, or 0'],
  [{ tierAmountPerUnit: '0.25' }, 'tierThreshold', 'Enter the distance where the second rate starts'],
  [{ tierThreshold: '0', tierAmountPerUnit: '0.25' }, 'tierThreshold', 'Use a whole number above 0'],
])('refuses %j', (fields, fieldName, message) => {
  expect(parseForm(fields).error.issues).toMatchObject([{ path: [fieldName], message }]);
});

test('accepts a rate of 45 in a currency with a small unit', () => {
  const input = toRateFormInput(buildRate({ amountPerUnit: new Big(45) }));

  expect(createRateFormSchema('JPY', []).parse(input).amountPerUnit.toString()).toBe('45');
});

test('reads a separator as thousands in a currency where a rate per kilometre is in thousands', () => {
  const input = { ...toRateFormInput(buildRate()), amountPerUnit: '2,500' };

  expect(createRateFormSchema('IDR', []).parse(input).amountPerUnit.toString()).toBe('2500');
});
