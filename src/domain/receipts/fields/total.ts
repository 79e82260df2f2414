import Big from 'big.js';
import { rankByScore, sumEvidence } from '../ranking';
import { isAmountRepeated, listAmounts, type ParsedRow } from '../text/parsed-rows';
import { type PrintedNumber, sumNumbers } from '../text/printed-numbers';
import type { RowKind } from '../vocabulary/row-labels';

/** How strongly a row of each kind suggests that its amount is the total. */
const WEIGHT_BY_KIND: Partial<Record<RowKind, number>> = {
  'amount-due': 10,
  total: 6,
  payment: 4,
  'fuel-total': 3,
  fee: 3,
  cash: 1,
  subtotal: 1,
  prepayment: 1,
  unlabelled: 1,
};

const MIN_TOTAL_SCORE = 3;

/** Returns the final payment: the amount with the most evidence, or null if two amounts tie. */
export function findTotal(rows: readonly ParsedRow[]): Big | null {
  const [best, runnerUp] = rankByScore(scoreAmounts(rows), ({ score }) => score);
  if (!best || best.score === runnerUp?.score) return null;
  return best.score >= MIN_TOTAL_SCORE || isOnlyAmount(rows, best.value) ? new Big(best.value) : null;
}

function scoreAmounts(rows: readonly ParsedRow[]): { value: number; score: number }[] {
  const kindsByAmount = collectKindsByAmount(rows);
  const calculatedTotals = new Set(calculateTotals(rows));
  const hasChange = listAmounts(rows, 'change').some(({ value }) => value > 0);
  const largestValue = Math.max(0, ...kindsByAmount.keys());
  return Array.from(kindsByAmount, ([value, kinds]) => {
    const labelScore = [...kinds].reduce((sum, kind) => sum + (WEIGHT_BY_KIND[kind] ?? 0), 0);
    const supportScore = sumEvidence([
      [calculatedTotals.has(value), 3],
      // Where the labels are illegible or in another language, the total is repeated by its payment.
      [value === largestValue && kinds.has('unlabelled') && isAmountRepeated(rows, value), 2],
      // Cash that is not a round sum was the exact amount.
      [kinds.has('cash') && !hasChange && !new Big(value).mod('0.5').eq(0), 2],
    ]);
    return { value, score: labelScore === 0 ? 0 : labelScore + supportScore };
  }).filter(({ score }) => score > 0);
}

/** A parking ticket may print one sum of money, besides its tax, and no label. */
function isOnlyAmount(rows: readonly ParsedRow[], value: number): boolean {
  const amounts = listNonZeroAmounts(rows.filter(({ kind }) => kind !== 'tax' && kind !== 'subtotal'));
  return amounts.every((amount) => amount.value === value) && amounts.some(({ hasCurrency }) => hasCurrency);
}

function listNonZeroAmounts(rows: readonly ParsedRow[]): PrintedNumber[] {
  return rows.flatMap(({ amount }) => (amount && amount.value > 0 ? [amount] : []));
}

function collectKindsByAmount(rows: readonly ParsedRow[]): Map<number, Set<RowKind>> {
  const kindsByAmount = new Map<number, Set<RowKind>>();
  for (const { amount, kind } of rows) {
    if (!amount || amount.isNegative || amount.value === 0) continue;
    kindsByAmount.set(amount.value, (kindsByAmount.get(amount.value) ?? new Set<RowKind>()).add(kind));
  }
  return kindsByAmount;
}

/** Returns cash − change, subtotal + taxes and items − discounts, as far as the receipt prints them. */
function calculateTotals(rows: readonly ParsedRow[]): number[] {
  const getFirstAmount = (kind: RowKind) => sumNumbers(listAmounts(rows, kind).slice(0, 1));
  const sumAmounts = (kind: RowKind) => sumNumbers(listAmounts(rows, kind));
  const hasAmount = (kind: RowKind) => listAmounts(rows, kind).length > 0;

  const totals: Big[] = [];
  if (hasAmount('change')) totals.push(getFirstAmount('cash').minus(getFirstAmount('change')));
  if (hasAmount('subtotal') && hasAmount('tax'))
    totals.push(getFirstAmount('subtotal').plus(sumAmounts('tax')));
  if (hasAmount('discount')) totals.push(sumAmounts('unlabelled').minus(sumAmounts('discount')));
  return [...totals, ...listRunningSums(rows)].map((total) => total.toNumber());
}

/** Lists the totals that add up the two amounts above them, such as a bill and its tip. */
function listRunningSums(rows: readonly ParsedRow[]): Big[] {
  const amounts = listNonZeroAmounts(rows);
  return amounts.slice(2).flatMap((amount, index) => {
    if (rows[amount.rowIndex]?.kind !== 'total') return [];
    const sum = sumNumbers(amounts.slice(index, index + 2));
    return sum.eq(amount.digits) ? [sum] : [];
  });
}
