import { parseFields } from './parse-fields';

const SALE = 'DIESEL 30.00 L\nTOTAL 54.00';

test.each([
  ['spells a brand in its own way', `RIVERSIDE CIRCLEK #12\n${SALE}`, 'Circle K'],
  ['reads a misrecognized brand', `She11\n${SALE}`, 'Shell'],
  ['prefers a brand in the footer to the operator', `Smith Retail Ltd\n${SALE}\nwww.esso.co.uk`, 'Esso'],
  ['prefers the brand in the header to a loyalty partner', `ESSO\n${SALE}\nTesco Clubcard`, 'Esso'],
  ['reads Total as a brand in the header', `TOTAL\nRelais du Pont\n${SALE}`, 'Total'],
  ['does not read the total as a brand', SALE, null],
  ['does not read a column heading as a brand', `Hill Garage\nQTY PRICE TOTAL\n${SALE}`, 'Hill Garage'],
  ['does not read a terminal number as a brand', `QT004512\nHill Garage\n${SALE}`, 'Hill Garage'],
  ['does not read a heading above the total as a brand', 'TOTAL\n54.00\n30.00 L', null],
  ['does not read a mobile number as a brand', `Autohof Nord\nMobil: 0171 000000\n${SALE}`, 'Autohof Nord'],
  [
    'copies an unknown name without its greeting',
    `** Thank you for choosing Bob's Fuels **\n${SALE}`,
    "Bob's Fuels",
  ],
  ['skips a title above the name', `SALES RECEIPT\nHill Garage\n${SALE}`, 'Hill Garage'],
  ['does not take the town for the name', `12 HIGH STREET\nLUDLOW\n${SALE}`, null],
  ['leaves a name over 60 characters empty', `${'Long '.repeat(13)}\n${SALE}`, null],
])('%s', (_description, text, expectedStation) => {
  expect(parseFields(text, 'GB').station).toBe(expectedStation);
});
