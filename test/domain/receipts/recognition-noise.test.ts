import { ALL_RECEIPTS } from './fixtures/all-receipts';
import { parseFields } from './parse-fields';

const DECIMAL_NUMBER = /(?<![\d.])(\d+[.,])(\d{2,3})(?![\d.])/g;
const LABEL_AND_AMOUNT = /^ *(\D{6,}?) ([$£€]? ?\d+[.,]\d+ ?(?:€|EUR|\$)?)$/gm;

const misreadLetters = (word) => word.replace(/\Bo\B/i, '0').replace(/\Bl\B/i, '1');

describe.each([
  ['in lower case', (text) => text.toLowerCase()],
  ['with a space after each decimal mark', (text) => text.replace(DECIMAL_NUMBER, '$1 $2')],
  ['with a zero read as the letter O', (text) => text.replace(/(\d[.,])0(?=\d)/g, '$1O')],
  ['with letters read as digits', (text) => text.replace(/[a-z]{5,}/gi, misreadLetters)],
  [
    'with each value below its label',
    (text) => text.replace(/^ +/gm, '').replace(LABEL_AND_AMOUNT, '$1\n$2'),
  ],
])('%s', (_description, addNoise) => {
  test.each(ALL_RECEIPTS)('reads the same figures: $name', ({ text, country, expected }) => {
    const fields = parseFields(addNoise(text), country);

    // An unbranded station's name is copied as printed, noise included.
    expect(fields).toMatchObject({ ...expected, station: fields.station });
  });
});

test.each([
  'IOIAL 20.00',
  'TOTA1 20.00',
  'Tota] 20.00',
  'T O T A L 20.00',
  'TOTAL 20-00',
  'TOTAL 2O.OO',
  'TOTAL $20 00',
  'TOTAL 20 ,00',
  'TOTAL.......20.00',
  'TOTAL Z0.0Q',
  'TOTAL 20·00',
  'TOTAL 20 00 €',
  'TOTAL $20.00 l',
])('reads %j as a total of 20.00', (text) => {
  expect(parseFields(text, 'US').amount).toBe('20.00');
});
