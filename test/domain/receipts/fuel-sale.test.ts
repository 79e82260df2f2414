import { parseReceipt } from '../../../src/domain/receipts/parse-receipt';
import { parseFields } from './parse-fields';

const createPumpReceipt = (gallons, price, amount) =>
  `PUMP 4 UNLEADED\nGALLONS ${gallons}\nPRICE/GAL ${price}\nFUEL SALE ${amount}`;

test('converts gallons to litres with six decimals', () => {
  const { fields } = parseReceipt(createPumpReceipt('10.000', '3.499', '34.99'), { country: 'US' });

  expect([fields.volumeL.toFixed(), fields.unitPrice.toFixed()]).toEqual(['37.854118', '0.924338']);
});

describe('arithmetic', () => {
  test.each([
    ['a digit of the amount', createPumpReceipt('11.460', '3.499', '48.10')],
    ['a digit of the volume', createPumpReceipt('17.460', '3.499', '40.10')],
    ['a digit of the price', createPumpReceipt('11.460', '8.499', '40.10')],
    ['a dollar sign read as a digit', createPumpReceipt('11.460', '53.499', '40.10')],
    ['a G read as 6', createPumpReceipt('11.4606', '3.499', '40.10')],
    ['a price without its decimal mark', createPumpReceipt('11.460', '$3499', '40.10')],
    ['a price with a raised 9', createPumpReceipt('11.460', '3.49 9', '40.10')],
    ['a volume without its decimal mark', createPumpReceipt('11460', '3.499', '40.10')],
    ['an amount without its decimal mark', `${createPumpReceipt('11.460', '3.499', '4010')}\nTOTAL 52.35`],
    ['a price that is split over two rows', createPumpReceipt('11.460', '3\n499', '40.10')],
    ['labels that are swapped', createPumpReceipt('3.499', '11.460', '40.10')],
  ])('repairs %s', (_description, text) => {
    expect(parseFields(text, 'US')).toMatchObject({
      volumeGal: '11.460',
      pricePerGallon: '3.499',
      amount: '40.10',
    });
  });

  test('repairs a litre sign read as 1', () => {
    expect(parseFields('Diesel 40,251 1,659 EUR/1\nSumme 66,77', 'DE').volumeL).toBe('40.25');
  });

  test.each([
    'DIESEL 1,659 40,25 66,77',
    'DIESEL 40,25 1,659 66,77',
    'DIESEL 40,25l1,659 66,77',
    'DIESEL 40,25 1,65 9 €/l 66,77',
  ])('distinguishes the price from the volume in %j', (text) => {
    expect(parseFields(text, 'DE')).toMatchObject({
      volumeL: '40.25',
      pricePerLitre: '1.659',
      amount: '66.77',
    });
  });

  test('restores no decimal mark that leaves the sale unbalanced', () => {
    expect(parseFields(createPumpReceipt('12460', '3.499', '40.10'), 'US').volumeGal).toBeNull();
  });

  test('accepts an untypical price that multiplies out', () => {
    expect(parseFields(createPumpReceipt('20.000', '0.459', '9.18'), 'US').pricePerGallon).toBe('0.459');
  });

  test('accepts a price in a currency without conventions', () => {
    expect(parseFields('Diesel 40,00 l 18,49 kr/l\nTotalt 739,60', 'SE').pricePerLitre).toBe('18.490');
  });

  test('prefers the line that matches the total to a voided one', () => {
    const text = 'UNL 8.000 GAL @ 3.099 24.79\nVOID -24.79\nUNL 8.000 GAL @ 2.999 23.99\nTOTAL 23.99';

    expect(parseFields(text, 'US')).toMatchObject({ pricePerGallon: '2.999', amount: '23.99' });
  });

  test('does not repair the first digit of an amount that is printed twice', () => {
    const text = `${createPumpReceipt('11.460', '3.499', '340.10')}\nCREDIT 340.10`;

    expect(parseFields(text, 'US').amount).toBe('340.10');
  });

  test('ignores a discount per gallon that multiplies out', () => {
    const text = `${createPumpReceipt('11.460', '3.499', '48.10')}\nYOU SAVED 0.100/GAL 1.15`;

    expect(parseFields(text, 'US')).toMatchObject({ pricePerGallon: '3.499', amount: '40.10' });
  });

  test('calculates an illegible fuel amount that a shop item completes to the total', () => {
    const text = `${createPumpReceipt('11.460', '3.499', '?')}\nCAR WASH 12.25\nTOTAL 52.35`;

    expect(parseFields(text, 'US').amount).toBe('40.10');
  });

  test('calculates a missing amount', () => {
    expect(parseFields(createPumpReceipt('11.460', '3.499', ''), 'US').amount).toBe('40.10');
  });
});

describe('numbers that contradict each other', () => {
  const text = createPumpReceipt('11.460', '3.499', '72.35');

  test('leave an amount that is printed once empty', () => {
    expect(parseFields(text, 'US').amount).toBeNull();
  });

  test('leave the volume empty if the amount is printed twice', () => {
    expect(parseFields(`${text}\nCREDIT 72.35`, 'US')).toMatchObject({ amount: '72.35', volumeGal: null });
  });

  test('leave the amount empty if the fuel line and the payment differ by one digit', () => {
    expect(parseFields('PUMP 2\nFUEL TOTAL 30.96\nCREDIT 30.86', 'US').amount).toBeNull();
  });
});

test('adds up two fills and leaves their volume, price and grade empty', () => {
  const text = 'Diesel 50,00 l 1,659 €/l 82,95\nSuper 10,00 l 1,799 €/l 17,99\nSumme 100,94';

  expect(parseFields(text, 'DE')).toMatchObject({
    amount: '100.94',
    volumeL: null,
    pricePerLitre: null,
    grade: null,
  });
});
