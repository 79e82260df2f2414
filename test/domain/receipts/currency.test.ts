import { parseReceipt } from '../../../src/domain/receipts/parse-receipt';

test.each([
  ['a French receipt of a UK driver', 'GB', 'GAZOLE 30,00 L\nMONTANT 54,20 EUR', 'EUR'],
  ['a UK receipt of an Irish driver', 'IE', 'DIESEL 30.00 L\nTOTAL £45.00', 'GBP'],
  ['a Swiss receipt of a German driver', 'DE', 'DIESEL 30.00 L\nBETRAG CHF 54.20', 'CHF'],
  ['a US receipt of a Canadian driver', 'CA', 'BUFFALO, NY 14201\nGALLONS 10.000\nTOTAL $32.00', 'USD'],
  ['a Canadian receipt of a US driver', 'US', 'REGULAR 30.000 L\nTOTAL $48.00\nHST INCLUDED', 'CAD'],
  ['a French receipt of a German driver', 'DE', 'GAZOLE 30,00 L\nMONTANT 54,20 EUR', null],
  ['a dollar sign that was read as a euro sign', 'US', 'GALLONS 10.000\nTOTAL €32.00', null],
  ['a French-language receipt with no currency', 'MA', 'GAZOLE 30,00 L\nMONTANT 354,20', null],
  ['gallons in a country with its own dollar', 'BZ', 'GALLONS 10.000\nTOTAL $132.00', null],
])('finds the foreign currency of %s', (_description, country, text, expectedCurrency) => {
  expect(parseReceipt(text, { country }).fields.foreignCurrency).toBe(expectedCurrency);
});
