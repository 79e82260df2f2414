import {
  amountField,
  createPastDateField,
  createUnitPriceField,
  makeOptional,
} from '../../src/domain/form-fields';

function getErrorMessage(field, text) {
  return field.safeParse(text).error?.issues[0].message;
}

test.each(['0.01', '99999.99'])('accepts the amount %s', (text) => {
  expect(amountField.parse(text).toString()).toBe(text);
});

test.each([
  ['', 'Enter a number'],
  ['0', 'Must be more than 0'],
  ['0.004', 'Must be more than 0'],
  ['-3', 'Can’t be negative'],
  ['100000', 'Must be less than 100,000'],
  ['ten', 'Use digits only, like 12.5'],
  ['1,234', '1,234 could mean thousands or decimals. Type 1234, or use fewer decimals'],
])('refuses the amount %j with its cause', (text, expectedMessage) => {
  expect(getErrorMessage(amountField, text)).toBe(expectedMessage);
});

test('gives null for a blank optional field', () => {
  expect(makeOptional(amountField).parse('  ')).toBeNull();
});

test('refuses a unit price in cents', () => {
  expect(getErrorMessage(createUnitPriceField('CAD'), '159.9')).toBe(
    'That looks like cents. Enter it as 1.599',
  );
});

test('accepts a large unit price in a low-value currency', () => {
  expect(createUnitPriceField('JPY').parse('175').toString()).toBe('175');
});

test('reads a separator as thousands in a currency where a litre costs thousands', () => {
  expect(createUnitPriceField('KRW').parse('1,650').toString()).toBe('1650');
});

test.each([
  ['2026-03-18', undefined],
  ['2026-03-19', 'The date can’t be in the future'],
])('checks the date %s against today', (date, expectedMessage) => {
  expect(getErrorMessage(createPastDateField('2026-03-18'), date)).toBe(expectedMessage);
});
