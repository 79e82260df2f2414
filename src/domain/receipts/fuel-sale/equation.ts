import type { PrintedNumber } from '../text/printed-numbers';
import { endsInNineTenths, type Reading, replaceDigits } from './readings';

/** Three numbers that may satisfy volume × price = amount. */
export interface SaleEquation {
  volume: Reading;
  price: Reading;
  amount: PrintedNumber;
}

/** For each digit as it was read, the digits that may have been printed. */
const LOOKALIKE_DIGITS = ['689', '47', '37', '2589', '1', '3689', '058', '12', '03569', '0358'];
/** A currency sign that was read as a digit: "$3.499" as "53.499". */
const MISREAD_CURRENCY_SIGN = /^[3458](?=[1-9])/;
/** A pump rounds or truncates the amount to one cent. The excess absorbs floating-point error. */
const AMOUNT_TOLERANCE = 0.0101;

export function isBalanced({ volume, price, amount }: SaleEquation): boolean {
  // With a preset amount it is the volume that is rounded, to its last decimal.
  const volumeStep = 10 ** -Math.max(volume.decimalCount, 2);
  const tolerance = Math.max(AMOUNT_TOLERANCE, price.value * volumeStep);
  return Math.abs(volume.value * price.value - amount.value) <= tolerance;
}

/** Returns each balanced equation that differs from `equation` by one misread character. */
export function listRepairs(equation: SaleEquation): SaleEquation[] {
  const { volume, price, amount } = equation;
  // A repair must not spoil a price that already has the usual ending.
  const prices = listCorrections(price).filter(
    (other) => endsInNineTenths(other) || !endsInNineTenths(price),
  );
  return [
    ...listCorrections(amount).map((correction) => ({ ...equation, amount: correction })),
    ...prices.map((correction) => ({ ...equation, price: correction })),
    ...listCorrections(volume).map((correction) => ({ ...equation, volume: correction })),
  ].filter(isBalanced);
}

function listCorrections<Source extends PrintedNumber>(number: Source): Source[] {
  const { digits } = number;
  const corrections = digits
    .split('')
    .flatMap((digit, index) =>
      (LOOKALIKE_DIGITS[Number(digit)] ?? '')
        .split('')
        .map((lookalike) => digits.slice(0, index) + lookalike + digits.slice(index + 1)),
    );
  if (MISREAD_CURRENCY_SIGN.test(digits)) corrections.push(digits.slice(1));
  return corrections.map((correction) => replaceDigits(number, correction));
}
