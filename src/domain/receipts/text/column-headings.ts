import { AMOUNT_LABEL, CURRENCY, PRICE_LABEL, VOLUME_LABEL, VOLUME_UNIT } from '../vocabulary/quantities';
import { findVolumeUnit, hasPackageSize, type NumberLabel, type PrintedNumber } from './printed-numbers';

/** "/GAL", "$/G" */
const PER_UNIT = `${CURRENCY.source}? ?/ ?${VOLUME_UNIT.source}`;
/** "PRICE/GAL", "$/G", "PRICE" */
const PRICE_HEADING = `(?:${PRICE_LABEL.source} ?)?${PER_UNIT}|${PRICE_LABEL.source}`;
/** "GALLONS", "QTY (L)" */
const VOLUME_HEADING = `${VOLUME_LABEL.source}(?: ?\\(${VOLUME_UNIT.source}\\))?`;
const HEADING = new RegExp(`(${PRICE_HEADING})|(${VOLUME_HEADING})|${AMOUNT_LABEL.source}`, 'g');

/** Labels `numbers` from a row such as "GALLONS PRICE TOTAL", if it has one heading for each. */
export function applyColumnHeadings(numbers: PrintedNumber[], headingText: string): PrintedNumber[] {
  const headings = Array.from(headingText.matchAll(HEADING), readHeading);
  if (headings.length !== numbers.length || hasPackageSize(headingText)) return numbers;
  return numbers.map((number, index) => (number.role ? number : { ...number, ...headings[index] }));
}

export function countColumnHeadings(text: string): number {
  return text.match(HEADING)?.length ?? 0;
}

function readHeading([, priceHeading, volumeHeading]: RegExpMatchArray): NumberLabel {
  if (priceHeading) return { role: 'price', unit: findVolumeUnit(priceHeading) };
  if (volumeHeading) return { role: 'volume', unit: findVolumeUnit(volumeHeading) };
  return { role: null, unit: null };
}
