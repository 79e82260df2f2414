import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../calendar-date';

/** A price of this age is shown as a warning. */
export const OLD_PRICE_AGE_MS = 30 * MS_PER_DAY;

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

export function formatPriceAge(ageMs: number): string {
  const dayCount = Math.floor(ageMs / MS_PER_DAY);
  if (dayCount >= 2 * DAYS_PER_YEAR) return `${Math.floor(dayCount / DAYS_PER_YEAR)} years ago`;
  if (dayCount >= 2 * DAYS_PER_MONTH) return `${Math.floor(dayCount / DAYS_PER_MONTH)} months ago`;
  if (dayCount >= 2) return `${dayCount} days ago`;
  if (ageMs >= MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
  return ageMs >= MS_PER_MINUTE ? `${Math.floor(ageMs / MS_PER_MINUTE)} min ago` : 'just now';
}
