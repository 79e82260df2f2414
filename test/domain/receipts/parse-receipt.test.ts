import fc from 'fast-check';
import { MAX_RECEIPT_TEXT_LENGTH, parseReceipt } from '../../../src/domain/receipts/parse-receipt';
import { ALL_RECEIPTS } from './fixtures/all-receipts';
import { parseFields } from './parse-fields';

test.each([
  ['TOTAL 54.20 / 36.13 L', 'GB'],
  ['TOTAL 54.20 / 36.13 L', 'US'],
  ['TOTAL 54.20\n36.13 L', 'US'],
  ['total 54,20\r\n36,13 l', 'FR'],
])('reads %j as a fuel expense in %s', (text, country) => {
  expect(parseFields(text, country)).toMatchObject({ amount: '54.20', volumeL: '36.13', category: 'fuel' });
});

test.each(ALL_RECEIPTS)('reads every field: $name', ({ text, country, expected }) => {
  expect(parseFields(text, country)).toMatchObject(expected);
});

test.each(['', 'Dear Sam,\nsee you at 8'])('leaves every field empty for %j', (text) => {
  expect(parseReceipt(text, { country: 'GB' })).toEqual({
    kind: 'parsed',
    fields: {
      amount: null,
      foreignCurrency: null,
      volumeL: null,
      unitPrice: null,
      grade: null,
      station: null,
      date: null,
      category: null,
    },
  });
});

test('parses a text of the maximum length', () => {
  expect(parseFields('TOTAL 5.00'.padStart(MAX_RECEIPT_TEXT_LENGTH), 'GB').amount).toBe('5.00');
});

test('refuses a text over the maximum length', () => {
  expect(parseReceipt('x'.repeat(MAX_RECEIPT_TEXT_LENGTH + 1), { country: 'GB' })).toEqual({
    kind: 'too-long',
  });
});

describe('on arbitrary text', () => {
  const receiptWords = ALL_RECEIPTS.flatMap(({ text }) => text.split(/ +/));
  const receiptRows = ALL_RECEIPTS.flatMap(({ text }) => text.split('\n'));
  const arbitraryText = fc.oneof(
    fc.string({ unit: 'binary', size: 'medium' }),
    fc.string({ unit: fc.constantFrom(...'0019.,-/ $€@LG\n'), size: 'medium' }),
    fc.array(fc.constantFrom(...receiptWords), { size: 'medium' }).map((words) => words.join(' ')),
    fc.array(fc.constantFrom(...receiptRows), { maxLength: 30, size: 'max' }).map((rows) => rows.join('\n')),
  );
  const arbitraryCountry = fc.constantFrom('US', 'CA', 'de', 'MX', 'ZZ', '');

  function assertForAnyText(assertResult) {
    const property = fc.property(arbitraryText, arbitraryCountry, (text, country) => {
      assertResult(parseReceipt(text, { country, today: '2025-06-30' }));
    });
    fc.assert(property, { seed: 20250630, numRuns: 400 });
  }

  test('gives a result and never throws', () => {
    assertForAnyText((result) => expect(result.kind).toBe('parsed'));
  });

  test('gives only positive numbers', () => {
    assertForAnyText(({ fields: { amount, volumeL, unitPrice } }) =>
      expect([amount, volumeL, unitPrice].filter((number) => number?.lte(0))).toEqual([]),
    );
  });

  test('gives no date after today', () => {
    assertForAnyText(({ fields }) => expect((fields.date ?? '') <= '2025-06-30').toBe(true));
  });
});
