import { parseFields } from './parse-fields';

describe('the amount of a fuel receipt', () => {
  const FUEL_LINE = 'DIESEL 40.00 L @ 1.500/L 60.00';

  test.each([
    ['excludes a shop item', 'COFFEE 3.00\nTOTAL 63.00', '60.00'],
    ['deducts a discount', 'DISCOUNT -2.00\nTOTAL 58.00', '58.00'],
    ['deducts a negative row with an unknown label', 'ACME CLUB 2.00-\nTOTAL 58.00', '58.00'],
    ['deducts a discount that is printed only as a rate', 'DISCOUNT 0.05/L\nTOTAL 58.00', '58.00'],
    ['deducts a fuel discount below a shop item', 'COFFEE 3.00\nFUEL VOUCHER -2.00\nTOTAL 61.00', '58.00'],
    ['deducts a summarized discount once', 'COUPON -2.00\nDISCOUNT TOTAL 2.00\nTOTAL 58.00', '58.00'],
    ['ignores the discount of a shop item', 'COFFEE 3.00\nPROMO -1.00\nTOTAL 62.00', '60.00'],
    ['ignores a discount that is already in the price', 'DISCOUNT 2.00\nTOTAL 60.00', '60.00'],
    [
      'ignores a discount in the price beside a shop item',
      'DISCOUNT 2.00\nCOFFEE 3.00\nTOTAL 63.00',
      '60.00',
    ],
    ['ignores an offer below the total', 'COFFEE 3.00\nTOTAL 63.00\nFUEL VOUCHER 5.00', '60.00'],
    ['ignores the balance of a prepayment', 'PREPAID -50.00\nTOTAL 10.00', '60.00'],
    ['ignores the cash tendered', 'CASH 100.00\nCHANGE 40.00', '60.00'],
  ])('%s', (_description, followingRows, expectedAmount) => {
    expect(parseFields(`${FUEL_LINE}\n${followingRows}`, 'GB').amount).toBe(expectedAmount);
  });

  test('is the total if only the discounted amount is printed', () => {
    const text = 'DIESEL 40.00 L @ 1.500/L\nDISCOUNT 4.00\nTOTAL 56.00';

    expect(parseFields(text, 'GB')).toMatchObject({
      amount: '56.00',
      volumeL: '40.00',
      pricePerLitre: '1.500',
    });
  });

  test.each(['SP 95 20 €', 'GAZOLE POMPE 7 20 €'])('is the whole amount in %j', (text) => {
    expect(parseFields(text, 'FR').amount).toBe('20.00');
  });

  test('includes the tax of a net fuel line, whose price is left empty', () => {
    const text = `${FUEL_LINE}\nSUBTOTAL 60.00\nVAT 12.00\nTOTAL 72.00`;

    expect(parseFields(text, 'GB')).toMatchObject({ amount: '72.00', pricePerLitre: null });
  });
});

describe('the total of another receipt', () => {
  test.each([
    ['TOTAL H.T. 10,00\nTOTAL TVA 2,00\nTOTAL 12,00', '12.00'],
    ['TOTAL 12.00\nTOTAL SAVINGS 15.00', '12.00'],
    ['TOTAL 11.00\nTOTAL INCLUDES GST 1.00', '11.00'],
    ['NET VAT GROSS\nTOTAL 10.00 2.00 12.00', '12.00'],
    ['TOTAL 8.62\nTOTAL 8.60\nCASH 10.00\nCHANGE 1.40', '8.60'],
    ['ZU ZAHLEN\n7,50 EUR', '7.50'],
    ['TOLL $5', '5.00'],
    ['TOLL $.75', '0.75'],
    ['TOTAL 1,204.50', '1204.50'],
    ['SUMME 1.204,50', '1204.50'],
    ["TOTAL CHF 1'204.50", '1204.50'],
    ['Ekmek 4,00\nToplam 12,00\nKredi 12,00', '12.00'],
    ['BREAD 2.00\nCASH 7.43', '7.43'],
    ['TOTAL 12.00\nTOTAL 17.00', null],
    ['BREAD 2.00\nCASH 20.00', null],
    ['TOTAL -12.00', null],
    ['Totalt 1 204,50 kr', '1204.50'],
    ['TOLL $99', '99.00'],
    ['TOLL $450', null],
    ['TOTAL 7*35 €', null],
    ['TAX 0.50 TOTAL 7.50 CASH 10.00', '7.50'],
    ['SUBTOTAL\nTAX\nTOTAL\n7.00\n0.50\n7.50', '7.50'],
  ])('of %j is %s', (text, expectedAmount) => {
    expect(parseFields(text, 'GB').amount).toBe(expectedAmount);
  });
});
