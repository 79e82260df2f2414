import Big from 'big.js';
import type { VolumeUnit } from '../../units';
import { FUEL_NAME, PUMP_LABEL } from '../vocabulary/fuel-products';
import {
  CURRENCY,
  GALLON_UNIT,
  LITRE_UNIT,
  PRICE_LABEL,
  UNRELATED_UNIT,
  VOLUME_LABEL,
  VOLUME_UNIT,
} from '../vocabulary/quantities';

export interface NumberLabel {
  role: 'volume' | 'price' | null;
  unit: VolumeUnit | null;
}

export interface PrintedNumber extends NumberLabel {
  /** Unsigned, with a decimal point and the printed decimals: "1006.40". */
  digits: string;
  /** `digits` as a float, to compare candidates. Results are built from `digits`. */
  value: number;
  decimalCount: number;
  isNegative: boolean;
  hasCurrency: boolean;
  rowIndex: number;
  columnIndex: number;
}

/** A run of digits and marks, which may also be a date or a telephone number. */
const DIGIT_RUN = /\d+(?:[.,']\d+)*/g;
/** "50", "36.13", "2,028" */
const PLAIN_NUMBER = /^(\d{1,6})(?:[.,'](\d{1,4}))?$/;
/** "1,006.46", "1.006,46", "1'006.45" */
const GROUPED_NUMBER = /^(\d{1,3}[.,']\d{3})[.,](\d{2})$/;

/** The number of characters on each side of a number that are searched for its label. */
const CONTEXT_LENGTH = 28;

const PER = '(?:/|PER |PRO |JE |PAR |AU |POR |AL )';
const LABEL_END = `(?:[^A-Z\\d]|${CURRENCY.source}){0,6}$`;

const PREFIXES = [
  // "PRICE/GAL $", "EUR/L:"
  {
    role: 'price',
    pattern: new RegExp(`(?:${PER}|${PRICE_LABEL.source}) ?${VOLUME_UNIT.source}${LABEL_END}`),
  },
  // "PRIX UNIT. =", "@ $", and "PRICE/CAL" with a misread unit
  { role: 'price', pattern: new RegExp(`(?:@|${PRICE_LABEL.source}(?:/[A-Z]{1,3})?)${LABEL_END}`) },
  // "GALLONS:", "MENGE"
  { role: 'volume', pattern: new RegExp(`${VOLUME_LABEL.source}[^A-Z\\d$€£]{0,6}$`) },
] as const;

const SUFFIXES = [
  // " EUR/L", "P PER LITRE", and "/1" or "/?" for a misread unit
  {
    role: 'price',
    pattern: new RegExp(`^ ?[A-Z$€£¢@]{0,5} ?${PER} ?(?:${VOLUME_UNIT.source}|[1I|?6](?![\\dA-Z.,]))`),
  },
  // " PPL", "¢"
  { role: 'price', pattern: /^ ?(?:PPL|CPL|¢)|^P(?![A-Z])/ },
  // " LITRES", "G"
  { role: 'volume', pattern: new RegExp(`^ ?(?:ℓ|${VOLUME_UNIT.source})`) },
  // A misread litre sign before the price: "40,25 | 1,659"
  { role: 'volume', pattern: /^ ?[I|\]](?= \d{1,3}[.,]\d)/ },
] as const;

/** " %", " KG", "/LB" */
const UNRELATED_SUFFIX = new RegExp(`^ ?(?:%|(?:${CURRENCY.source}? ?/ ?)?${UNRELATED_UNIT.source})`);
const CURRENCY_PREFIX = new RegExp(`${CURRENCY.source}[ :-]{0,2}$`);
const CURRENCY_SIGN_PREFIX = /[$€£]$/;
/** " EUR", unless it starts the next number, as in "14 $3.659". */
const CURRENCY_SUFFIX = new RegExp(`^ ?${CURRENCY.source}(?! ?-?\\d)`);
/** "-5.00", "-$5.00", but not "UNLD-3.459" */
const MINUS_PREFIX = /(?<![A-Z\d])-(?:[$€£] ?)?$/;
/** "5.00-" */
const MINUS_SUFFIX = /^-(?![A-Z\d])/;

/** Finds the decimal numbers in a normalized row, and the integers that have a currency or a unit. */
export function findPrintedNumbers(text: string, rowIndex: number): PrintedNumber[] {
  const numbers: PrintedNumber[] = [];
  // The suffix of one number is not the label of the next: "31,32 L 1,879".
  let consumedIndex = 0;
  for (const match of text.matchAll(DIGIT_RUN)) {
    const [, whole, decimals = ''] = PLAIN_NUMBER.exec(match[0]) ?? GROUPED_NUMBER.exec(match[0]) ?? [];
    if (whole === undefined || match.index < consumedIndex) continue;

    const endIndex = match.index + match[0].length;
    const before = text.slice(Math.max(consumedIndex, match.index - CONTEXT_LENGTH), match.index);
    const after = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
    const hasCurrency = CURRENCY_PREFIX.test(before) || CURRENCY_SUFFIX.test(after);
    if (
      decimals === '' &&
      !(hasCurrency ? isWholeAmount(whole, before, after) : isWholeVolume(before, after))
    )
      continue;
    if (UNRELATED_SUFFIX.test(after)) continue;

    const { suffixLength, ...label } = readLabel(before, after);
    const digits = `${Number(whole.replace(/\D/, ''))}${decimals && '.'}${decimals}`;
    const isNegative = MINUS_PREFIX.test(before) || MINUS_SUFFIX.test(after);
    const decimalCount = decimals.length;
    numbers.push({
      ...label,
      digits,
      value: Number(digits),
      decimalCount,
      isNegative,
      hasCurrency,
      rowIndex,
      columnIndex: match.index,
    });
    consumedIndex = endIndex + suffixLength;
  }
  return numbers;
}

export function sumNumbers(numbers: readonly PrintedNumber[]): Big {
  return numbers.reduce((sum, { digits }) => sum.plus(digits), new Big(0));
}

export function findVolumeUnit(labelText: string): VolumeUnit | null {
  if (GALLON_UNIT.test(labelText)) return 'gal';
  return LITRE_UNIT.test(labelText) || labelText.includes('ℓ') ? 'L' : null;
}

/** " L X" in "40 L X 1.459". In "POMPA 3 LITRI 27,34" the unit belongs to the next number. */
const INTEGER_VOLUME_SUFFIX = new RegExp(`^ ?${VOLUME_UNIT.source}(?: ?[X@*A] |$)`);
const ROW_END = new RegExp(`^ ?${CURRENCY.source}?$`);

/** A longer integer may be an amount that lost its decimal mark: "$1500". */
const MAX_WHOLE_AMOUNT_LENGTH = 2;
/** "EURO 95" is a fuel, and "7*35 €" ends in the cents of a damaged amount. */
const NO_AMOUNT_PREFIX = /(?:EURO ?|\d[^A-Z\d $€£])$/;

/** "TOLL $5" */
function isWholeAmount(digits: string, before: string, after: string): boolean {
  return digits.length <= MAX_WHOLE_AMOUNT_LENGTH && ROW_END.test(after) && !NO_AMOUNT_PREFIX.test(before);
}

/** "40 L X 1.459" */
function isWholeVolume(before: string, after: string): boolean {
  return (before === '' || before.endsWith(' ')) && INTEGER_VOLUME_SUFFIX.test(after);
}

const NUMBER_WITH_UNIT = new RegExp(`\\d ?${VOLUME_UNIT.source}`);

/** "COLA 2L" or "OATS 500G", whose unit does not label the next number as it does in "POMPA 3 LITRI". */
export function hasPackageSize(text: string): boolean {
  return NUMBER_WITH_UNIT.test(text) && !PUMP_LABEL.test(text) && !FUEL_NAME.test(text);
}

/** "3 CT" in "RABATT 3 CT/LITER 1,20", where the unit is not the label of the amount. */
const RATE_IN_CENTS = /\d ?(?:¢|(?:C|CT|CTS|CENT|CENTS|P|CPL|PPL)(?![A-Z.]))/;

function findPrefix(before: string) {
  const prefix = PREFIXES.find(({ pattern }) => pattern.test(before));
  const isPackageUnit = prefix?.role === 'volume' && hasPackageSize(before);
  return isPackageUnit || RATE_IN_CENTS.test(before) ? undefined : prefix;
}

/** A prefix outranks a suffix, which may label the next number: "PREZZO 1,829 LITRI 27,34". */
function readLabel(before: string, after: string): NumberLabel & { suffixLength: number } {
  const prefix = findPrefix(before);
  // Money is no volume, even if a speck after it was read as "L".
  const requiredRole = prefix?.role ?? (CURRENCY_SIGN_PREFIX.test(before) ? 'price' : null);
  const suffix = SUFFIXES.find(
    ({ role, pattern }) => (!requiredRole || role === requiredRole) && pattern.test(after),
  );
  const prefixText = prefix?.pattern.exec(before)?.[0] ?? '';
  const suffixText = suffix?.pattern.exec(after)?.[0] ?? '';
  return {
    role: (prefix ?? suffix)?.role ?? null,
    unit: findVolumeUnit(suffixText) ?? findVolumeUnit(prefixText),
    suffixLength: suffixText.length,
  };
}
