import type Big from 'big.js';
import { rankByScore } from '../ranking';
import { hasAmountFormat, type ParsedRow } from '../text/parsed-rows';
import { type PrintedNumber, sumNumbers } from '../text/printed-numbers';
import type { CountryConventions } from '../vocabulary/countries';
import { isBalanced, isSaleAmount, type SaleEquation, scorePair } from './equation';
import { findProductRow } from './product-row';
import { endsInNineTenths, isTypicalPrice, type Reading } from './readings';
import { findRepair } from './repair';

export interface SaleEvidence {
  rows: readonly ParsedRow[];
  conventions: CountryConventions;
  total: Big | null;
  /** Best first. */
  volumes: readonly Reading[];
  /** Best first. */
  prices: readonly Reading[];
}

const MAX_ROW_DISTANCE = 6;
const MAX_NEARBY_AMOUNT_COUNT = 16;
/** The least evidence for a volume and a price together, such as a typical price with three decimals. */
const MIN_PAIR_SCORE = 3;
const MIN_PAIR_SCORE_AFTER_FUEL_NAME = 1;
/** The total decides between a voided line and its replacement, or a cash and a credit price. */
const MATCHING_TOTAL_WEIGHT = 2;

/** Finds each fuel line whose numbers multiply out or, if none does, one that a single repair balances. */
export function findBalancedSales(evidence: SaleEvidence): SaleEquation[] {
  const equations = listEquations(evidence);
  const [best, ...others] = rankByScore(
    equations.filter((equation) => isBalanced(equation) && isFuelLine(equation, evidence)),
    (equation) =>
      scorePair(equation) + (evidence.total?.eq(equation.amount.digits) ? MATCHING_TOTAL_WEIGHT : 0),
  );
  if (best) {
    const secondFill = others.find((other) => isSecondFill(other, best, evidence));
    return secondFill ? [best, secondFill] : [orderFactors(best, evidence.conventions)];
  }

  const fuelEquations = equations.filter((equation) => isFuelLine(equation, evidence));
  const repair = findRepair(fuelEquations, evidence.rows);
  return repair ? [repair] : [];
}

/** Multiplication cannot tell volume from price, so a displaced label may have swapped them. */
function orderFactors(equation: SaleEquation, conventions: CountryConventions): SaleEquation {
  const { volume, price } = equation;
  const isVolumePumpPrice = endsInNineTenths(volume) && isTypicalPrice(volume.value, conventions);
  const isSwapped = isVolumePumpPrice && price.value > conventions.typicalPrice.max;
  return isSwapped ? { ...equation, volume: price, price: volume } : equation;
}

function listEquations(evidence: SaleEvidence): SaleEquation[] {
  return evidence.volumes.flatMap((volume) => {
    const amounts = listAmountCandidates(evidence, volume.rowIndex).filter(
      (amount) => !isSameToken(amount, volume),
    );
    const prices = evidence.prices.filter((price) => canPair(volume, price, evidence.rows));
    return prices.flatMap((price) =>
      amounts.filter((amount) => !isSameToken(amount, price)).map((amount) => ({ volume, price, amount })),
    );
  });
}

export function listNearbyRows(rows: readonly ParsedRow[], rowIndex: number): ParsedRow[] {
  return rows.slice(Math.max(0, rowIndex - MAX_ROW_DISTANCE), rowIndex + MAX_ROW_DISTANCE + 1);
}

/** Returns the amounts near row `rowIndex`, nearest first, and the total wherever it stands. */
export function listAmountCandidates({ rows, total }: SaleEvidence, rowIndex: number): PrintedNumber[] {
  const nearbyAmounts = listNearbyRows(rows, rowIndex)
    .flatMap((row) => row.numbers)
    .filter((number) => hasAmountFormat(number) && number.value > 0 && !number.isNegative);
  const nearestAmounts = rankByScore(nearbyAmounts, (amount) => -Math.abs(amount.rowIndex - rowIndex));
  const totalValue = total?.toNumber();
  const printedTotal = rows.find(({ amount }) => amount && amount.value === totalValue)?.amount;
  return [...nearestAmounts.slice(0, MAX_NEARBY_AMOUNT_COUNT), ...(printedTotal ? [printedTotal] : [])];
}

function canPair(volume: Reading, price: Reading, rows: readonly ParsedRow[]): boolean {
  // Any single item satisfies 1 × price = amount.
  if (volume.value === 1 || isSameToken(volume, price)) return false;
  if (price.value === 1 && volume.role !== 'volume') return false;
  if (Math.abs(volume.rowIndex - price.rowIndex) > MAX_ROW_DISTANCE) return false;
  const followsFuelName = [volume.rowIndex, volume.rowIndex - 1].some(
    (index) => rows[index]?.product === 'fuel',
  );
  return scorePair({ volume, price }) >= (followsFuelName ? MIN_PAIR_SCORE_AFTER_FUEL_NAME : MIN_PAIR_SCORE);
}

function isSameToken(a: PrintedNumber, b: PrintedNumber): boolean {
  return a.rowIndex === b.rowIndex && a.columnIndex === b.columnIndex;
}

/** AdBlue multiplies out too, and so does a discount or a duty per litre. */
function isFuelLine(
  { volume, price, amount }: SaleEquation,
  { rows, conventions, total }: SaleEvidence,
): boolean {
  const isCharge = isSaleAmount(amount, rows) || total?.eq(amount.digits) === true;
  if (!isCharge && !isTypicalPrice(price.value, conventions)) return false;
  return findProductRow(rows, volume.rowIndex, amount)?.product !== 'non-fuel';
}

/** Whether the total includes `other` beside `sale`, so that it is no repetition or voided line. */
function isSecondFill(other: SaleEquation, sale: SaleEquation, { rows, total }: SaleEvidence): boolean {
  if (other.amount.value === sale.amount.value || other.volume.value === sale.volume.value) return false;
  if (other.volume.unit === null || !total?.gte(sumNumbers([sale.amount, other.amount]))) return false;
  const otherRow = findProductRow(rows, other.volume.rowIndex, other.amount);
  return otherRow !== undefined && otherRow !== findProductRow(rows, sale.volume.rowIndex, sale.amount);
}
