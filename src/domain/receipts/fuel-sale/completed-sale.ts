import type { ParsedRow } from '../text/parsed-rows';
import { listAmountCandidates, listNearbyRows, type SaleEvidence } from './balanced-sale';
import { isBalanced, isSaleAmount, type SaleEquation } from './equation';
import { isTypicalPrice, type Reading, replaceDigits } from './readings';

const AMOUNT_DECIMAL_COUNT = 2;
const PRICE_DECIMAL_COUNT = 3;
/** A shorter run of digits balances an equation by chance. */
const MIN_DIGIT_COUNT = 4;
/** Bounds the search on any text. */
const MAX_UNMARKED_NUMBER_COUNT = 24;

/**
 * Finds a sale in which one of the three numbers lost its decimal mark, as in "1659" or "1 659".
 * The mark is restored only if volume × price = amount then holds.
 */
export function completeSale(
  volume: Reading | null,
  price: Reading | null,
  evidence: SaleEvidence,
): SaleEquation | undefined {
  return [
    ...(volume && price ? completeAmount(volume, price, evidence) : []),
    ...(volume ? completePrice(volume, evidence) : []),
    ...(price ? completeVolume(price, evidence) : []),
  ].find(isBalanced);
}

function completeAmount(volume: Reading, price: Reading, { rows }: SaleEvidence): SaleEquation[] {
  return listUnmarkedNumbers(rows, volume, AMOUNT_DECIMAL_COUNT).map((amount) => ({ volume, price, amount }));
}

function completePrice(volume: Reading, evidence: SaleEvidence): SaleEquation[] {
  const amounts = listSaleAmounts(volume, evidence);
  return listUnmarkedNumbers(evidence.rows, volume, PRICE_DECIMAL_COUNT)
    .filter(({ value }) => isTypicalPrice(value, evidence.conventions))
    .flatMap((price) => amounts.map((amount) => ({ volume, price, amount })));
}

function completeVolume(price: Reading, evidence: SaleEvidence): SaleEquation[] {
  const amounts = listSaleAmounts(price, evidence);
  const volumes = listUnmarkedNumbers(evidence.rows, price, evidence.conventions.volumeDecimalCount);
  return volumes.flatMap((volume) => amounts.map((amount) => ({ volume, price, amount })));
}

function listSaleAmounts(factor: Reading, evidence: SaleEvidence) {
  return listAmountCandidates(evidence, factor.rowIndex).filter(
    (amount) => amount.value !== factor.value && isSaleAmount(amount, evidence.rows),
  );
}

/** Reads each integer near `anchor` with `decimalCount` decimals. Results take the row and unit of `anchor`. */
function listUnmarkedNumbers(rows: readonly ParsedRow[], anchor: Reading, decimalCount: number): Reading[] {
  // The lookahead lets matches overlap, as in "03 37 85". The guards exclude decimals, dates and times.
  const pattern = new RegExp(
    `(?<!\\d[.,/:-]?)(?=(\\d{1,3})[\\s-]?(\\d{${decimalCount}})(?![.,:-]?\\d|/\\d\\d))`,
    'g',
  );
  const text = listNearbyRows(rows, anchor.rowIndex)
    .map((row) => row.text)
    .join('\n');
  return Array.from(text.matchAll(pattern), ([, whole = '', decimals = '']) => ({ whole, decimals }))
    .filter(({ whole, decimals }) => whole.length + decimals.length >= MIN_DIGIT_COUNT)
    .slice(0, MAX_UNMARKED_NUMBER_COUNT)
    .map(({ whole, decimals }) => replaceDigits(anchor, `${Number(whole)}.${decimals}`))
    .filter(({ value }) => value > 0);
}
