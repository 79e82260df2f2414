import { parseFields } from './parse-fields';

test.each([
  ['UNLD', 'US', 'regular'],
  ['UNLEADED 88', 'US', 'regular'],
  ['UNLEADED PLUS', 'US', 'midgrade'],
  ['UNL 89', 'US', 'midgrade'],
  ['SUPER', 'US', 'premium'],
  ['UNLEADED 91', 'US', 'premium'],
  ['UNLEADED 91', 'AU', 'regular'],
  ['Super', 'DE', 'regular'],
  ['Super Plus', 'DE', 'premium'],
  ['Ultimate 102', 'DE', 'premium'],
  ['V-Power', 'GB', 'premium'],
  ['V-Power Diesel', 'GB', 'diesel'],
  ['SP95-E10', 'FR', 'regular'],
  ['SP98-E5', 'FR', 'premium'],
  ['xDiesel', 'DE', 'diesel'],
  ['B7', 'FR', 'diesel'],
  ['Gasóleo A', 'ES', 'diesel'],
  ['Superéthanol E85', 'FR', null],
  ['GPL', 'IT', null],
])('%s in %s is %s', (productName, country, expectedGrade) => {
  expect(parseFields(`${productName}\n30.00 L\nTOTAL 54.00`, country).grade).toBe(expectedGrade);
});

test('takes no grade from the footer', () => {
  expect(parseFields('30.00 L\nTOTAL 54.00\nTry our new diesel', 'GB').grade).toBeNull();
});

test('takes no grade from a shop item', () => {
  expect(parseFields('PUMP 2 30.00 L 54.00\nREGULAR COFFEE 2.50\nTOTAL 56.50', 'GB').grade).toBeNull();
});

test('takes no octane number from a tax code', () => {
  expect(parseFields('REGULAR PUMP 2 $20.00 99\nTOTAL $20.00', 'US').grade).toBe('regular');
});

test('does not read a registration number as regular', () => {
  expect(parseFields('VAT REG NO 000\n30.00 L\nTOTAL 54.00', 'GB').grade).toBeNull();
});
