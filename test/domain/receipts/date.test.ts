import { parseFields } from './parse-fields';

test.each([
  '2024-03-15',
  '2024/3/15',
  '15.03.24',
  '15,03.2024',
  '3/15/2024',
  '15/03/2414:05',
  '15MAR24',
  "Mar15'24",
  'March 15th, 2024',
  '15. März 2024',
  '15 de marzo de 2024',
  '2024-MAR-15',
  '2024-03-15T14:05:00',
  'Fri Mar 15 14:05:00 2024',
  'LANE 12 MAR 15, 2024',
  'l5/O3/Z4',
  '2O24-@3-I5',
  '15/83/2824',
  'Date .15/03/24',
])('reads %j', (text) => {
  expect(parseFields(text, 'GB').date).toBe('2024-03-15');
});

test.each(['31/02/2024', 'TEL 01.02.03.04.05', 'EXP 04/27', '12:05:24', '15 MAR 20Z4'])(
  'finds no date in %j',
  (text) => {
    expect(parseFields(text, 'FR').date).toBeNull();
  },
);

describe('the order of day and month', () => {
  test.each([
    ['US', '2024-03-04'],
    ['GB', '2024-04-03'],
  ])('follows the home country %s without other evidence', (country, expectedDate) => {
    expect(parseFields('03/04/2024', country).date).toBe(expectedDate);
  });

  test('follows the currency of a receipt from abroad', () => {
    expect(parseFields('03/04/2024\nTOTAL £5.00', 'US').date).toBe('2024-04-03');
  });

  test('follows the volume unit of a receipt from abroad', () => {
    expect(parseFields('03/04/2024\nGALLONS 9.120', 'GB').date).toBe('2024-03-04');
  });

  test('follows an unambiguous date on the receipt', () => {
    expect(parseFields('03/04/2024\nOffer ends 05/31/2024', 'GB').date).toBe('2024-03-04');
  });

  test('follows the same date in another format', () => {
    expect(parseFields('03/04/2024 10:15\n2024-04-03', 'CA').date).toBe('2024-04-03');
  });

  test('avoids a date after today', () => {
    expect(parseFields('03/04/2024', 'GB', '2024-03-10').date).toBe('2024-03-04');
  });

  test('gives the most recent reading in Canada, where tills differ', () => {
    expect(parseFields('24/03/15', 'CA', '2024-03-20').date).toBe('2024-03-15');
  });
});

test.each([
  ['2024-03-15', '2024-03-15'],
  ['2024-03-14', null],
])('when today is %s, reads 15 March 2024 as %s', (today, expectedDate) => {
  expect(parseFields('15 March 2024', 'GB', today).date).toBe(expectedDate);
});

test.each(['Points expire 31/12/2024\n15/03/2024', 'Valid until\n31/12/2024\n15/03/2024'])(
  'skips the expiry date in %j',
  (text) => {
    expect(parseFields(text, 'GB').date).toBe('2024-03-15');
  },
);

test('prefers the date that has a time of day', () => {
  expect(parseFields('Licence 01/02/2019\n15/03/2024 14:05', 'GB').date).toBe('2024-03-15');
});
