import Big from 'big.js';
import { createFormatter } from '../../src/domain/formatter';
import { METRIC_REGION, UK_REGION, US_REGION } from '../support/builders';

function createTestFormatter(region, languageTag) {
  return createFormatter({ ...region, languageTag, getUtcOffsetMinutes: () => 120 });
}

const metric = createTestFormatter(METRIC_REGION, 'en-IE');
const us = createTestFormatter(US_REGION, 'en-US');
const uk = createTestFormatter(UK_REGION, 'en-GB');

test.each([
  ['1.005', '€1.01'],
  ['-0.42', '-€0.42'],
  ['-0.004', '€0.00'],
])('rounds the amount %s to %s', (amount, expected) => {
  expect(metric.formatMoney(new Big(amount))).toBe(expected);
});

test('keeps currencies apart in a total', () => {
  const totals = [
    { amount: new Big(12), currency: 'EUR' },
    { amount: new Big('3.5'), currency: 'GBP' },
  ];

  expect(metric.formatTotals(totals)).toBe('€12.00 + £3.50');
});

test.each([
  ['8.0 L/100 km', metric],
  ['29.4 mpg', us],
  ['35.3 mpg', uk],
])('shows 8 L/100 km as %s', (expected, formatter) => {
  expect(formatter.formatConsumption(new Big(8))).toBe(expected);
});

test('shows a dash for the mpg of a drive that burned no fuel', () => {
  expect(us.formatConsumption(new Big(0))).toBe('–');
});

test('shows miles with litres in the UK', () => {
  expect([uk.formatDistance(new Big('160.9344')), uk.formatVolume(new Big(40))]).toEqual([
    '100.0 mi',
    '40.00 L',
  ]);
});

test('uses the decimal separator of the device', () => {
  expect(createTestFormatter(METRIC_REGION, 'fr-FR').formatDistance(new Big('12.5'))).toBe('12,5 km');
});

test('shows a time in the zone of the device', () => {
  expect(uk.formatTime(Date.parse('2026-07-01T12:30:00Z'))).toBe('14:30');
});

test.each([
  [3540, '59 min'],
  [3590, '1 h'],
  [4500, '1 h 15 min'],
])('formats %d seconds as %s', (durationSeconds, expected) => {
  expect(metric.formatDuration(durationSeconds)).toBe(expected);
});

test('formats a month with its year', () => {
  expect(us.formatMonth('2026-03-01')).toBe('March 2026');
});
