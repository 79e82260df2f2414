import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/calendar-date';
import { formatPriceAge } from '../../../src/domain/stations/price-age';

test.each([
  [-MS_PER_HOUR, 'just now'],
  [59 * MS_PER_MINUTE, '59 min ago'],
  [MS_PER_HOUR, '1 h ago'],
  [47 * MS_PER_HOUR, '47 h ago'],
  [2 * MS_PER_DAY, '2 days ago'],
  [59 * MS_PER_DAY, '59 days ago'],
  [60 * MS_PER_DAY, '2 months ago'],
  [730 * MS_PER_DAY, '2 years ago'],
])('formats an age of %i ms as "%s"', (ageMs, expectedText) => {
  expect(formatPriceAge(ageMs)).toBe(expectedText);
});
