import { rankByScore, sumEvidence } from '../ranking';
import { isAmountRepeated, type ParsedRow } from '../text/parsed-rows';
import type { PrintedNumber } from '../text/printed-numbers';
import { isBalanced, isSaleAmount, type SaleEquation, scorePair } from './equation';
import { endsInNineTenths, replaceDigits } from './readings';

/** For each digit as it was read, the digits that may have been printed. */
const LOOKALIKES_BY_DIGIT: Record<string, string> = {
  0: '689',
  1: '47',
  2: '37',
  3: '2589',
  4: '1',
  5: '3689',
  6: '058',
  7: '12',
  8: '03569',
  9: '0358',
};
/** A currency sign that was read as a digit: "$3.499" as "53.499". */
const MISREAD_CURRENCY_SIGN = /^[3458](?=[1-9])/;
/** The same digit can be misread twice, but a repeated amount is not changed by more than this fraction. */
const MAX_REPEATED_AMOUNT_CHANGE = 0.25;
/** A label on the volume or the price, and a usual format. */
const MIN_REPAIR_PAIR_SCORE = 5;
/** A label, or a typical value with three decimals. */
const MIN_REPAIR_PRICE_SCORE = 3;
const MAX_EQUATION_COUNT = 20;

/**
 * Balances one of `equations` by correcting one character. Returns null if there is no such repair, or
 * if two repairs have equal evidence. A repair can also balance an incorrect equation, so only those with
 * the best-labelled volume and price are tried.
 */
export function findRepair(
  equations: readonly SaleEquation[],
  rows: readonly ParsedRow[],
): SaleEquation | null {
  const minScore = Math.max(MIN_REPAIR_PAIR_SCORE, ...equations.map((equation) => scorePair(equation) - 1));
  const repairs = equations
    .filter((equation) => scorePair(equation) >= minScore && equation.price.score >= MIN_REPAIR_PRICE_SCORE)
    .filter(({ amount }) => isSaleAmount(amount, rows))
    .slice(0, MAX_EQUATION_COUNT)
    .flatMap((equation) => listRepairs(equation, rows));

  const [best, ...others] = rankByScore(repairs, (repair) => scoreRepair(repair, rows));
  if (!best) return null;
  const rival = others.find(
    ({ volume, price }) => volume.value !== best.volume.value || price.value !== best.price.value,
  );
  return rival && scoreRepair(rival, rows) === scoreRepair(best, rows) ? null : best;
}

/** Lists the numbers that, with one misread character, would be read as `number`. */
export function listCorrections<Source extends PrintedNumber>(number: Source): Source[] {
  const { digits } = number;
  const corrections = digits.split('').flatMap((digit, index) => {
    const lookalikes = LOOKALIKES_BY_DIGIT[digit]?.split('') ?? [];
    return lookalikes.map((lookalike) => digits.slice(0, index) + lookalike + digits.slice(index + 1));
  });
  if (MISREAD_CURRENCY_SIGN.test(digits)) corrections.push(digits.slice(1));
  return corrections.map((correction) => replaceDigits(number, correction)).filter(({ value }) => value > 0);
}

function listRepairs(equation: SaleEquation, rows: readonly ParsedRow[]): SaleEquation[] {
  const { volume, price, amount } = equation;
  // A repair must not change a price that already has the usual ending.
  const prices = listCorrections(price).filter(
    (other) => endsInNineTenths(other) || !endsInNineTenths(price),
  );
  const maxChange = isAmountRepeated(rows, amount.value)
    ? amount.value * MAX_REPEATED_AMOUNT_CHANGE
    : Infinity;
  const amounts = listCorrections(amount).filter(({ value }) => Math.abs(value - amount.value) <= maxChange);
  return [
    ...amounts.map((correction) => ({ ...equation, amount: correction })),
    ...prices.map((correction) => ({ ...equation, price: correction })),
    ...listCorrections(volume).map((correction) => ({ ...equation, volume: correction })),
  ].filter(isBalanced);
}

function scoreRepair(repair: SaleEquation, rows: readonly ParsedRow[]): number {
  const plausibility = sumEvidence([
    [endsInNineTenths(repair.price), 1],
    [isAmountRepeated(rows, repair.amount.value), 2],
  ]);
  return scorePair(repair) + plausibility;
}
