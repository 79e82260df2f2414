import { parseDecimalInput } from '../../src/domain/decimal-input';

test.each([
  ['1.50', '1.5'],
  ['1,50', '1.5'],
  [' 12 ', '12'],
  ['1, 50', '1.5'],
  ['.5', '0.5'],
  ['12,', '12'],
  ['0,125', '0.125'],
  ['$ 54.20', '54.2'],
  ['54,20 €', '54.2'],
  ['1,234.50', '1234.5'],
  ['1.234,50', '1234.5'],
  ['1 234,50', '1234.5'],
  ['1\u202f234', '1234'],
  ["1'234.50", '1234.5'],
  ['1.234.567', '1234567'],
  ['٩٠٫٥', '90.5'],
  ['۹۰', '90'],
  ['९०', '90'],
  ['৯০', '90'],
  ['９０．５', '90.5'],
])('reads %j as %s', (text, expected) => {
  expect(parseDecimalInput(text, 'ambiguous').value.toString()).toBe(expected);
});

test.each(['', 'abc', '-5', '1e3', '1 50', '1,2,3', '1.234.5', '12,34.5', '.', '9'.repeat(33)])(
  'refuses %j',
  (text) => {
    expect(parseDecimalInput(text, 'decimals')).toEqual({ kind: 'invalid' });
  },
);

describe.each(['1,509', '1.509'])('%s', (text) => {
  test('has three decimals in a unit price', () => {
    expect(parseDecimalInput(text, 'decimals').value.toString()).toBe('1.509');
  });

  test('is over a thousand on an odometer', () => {
    expect(parseDecimalInput(text, 'thousands').value.toString()).toBe('1509');
  });

  test('is ambiguous in an amount', () => {
    expect(parseDecimalInput(text, 'ambiguous')).toEqual({ kind: 'ambiguous' });
  });
});
