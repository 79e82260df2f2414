import type Big from 'big.js';
import { rankByScore, sumEvidence } from '../ranking';
import { hasAmountFormat, type ParsedRow } from '../text/parsed-rows';
import type { PrintedNumber } from '../text/printed-numbers';
import type { CountryConventions } from '../vocabulary/countries';
import type { RowKind } from '../vocabulary/row-labels';
import { isBalanced, listRepairs, type SaleEquation } from './equation';
import { findProductRow } from './product-row';
import { endsInNineTenths, type Reading } from './readings';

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
/** Some repair balances many wrong equations, so only well-labelled pairs are repaired. */
const MIN_REPAIR_PAIR_SCORE = 5;
const MAX_REPAIR_PAIR_COUNT = 2;
const SALE_AMOUNT_KINDS: readonly RowKind[] = ['unlabelled', 'fuel-total', 'total', 'amount-due', 'payment'];

/** Finds the volume, price and amount that multiply out, if need be after repairing one character. */
export function findBalancedSale(evidence: SaleEvidence): SaleEquation | null {
  const { rows, volumes, prices } = evidence;
  const pairs = rankByScore(
    volumes.flatMap((volume) => {
      const amounts = listAmountCandidates(evidence, volume.rowIndex);
      return prices.filter((price) => canPair(volume, price)).map((price) => ({ volume, price, amounts }));
    }),
    scorePair,
  );
  const equationsByPair = pairs.map(({ volume, price, amounts }) =>
    amounts
      .filter((amount) => !isSameToken(amount, volume) && !isSameToken(amount, price))
      .map((amount) => ({ volume, price, amount })),
  );
  const isFuel = ({ volume, amount }: SaleEquation) =>
    findProductRow(rows, volume.rowIndex, amount.rowIndex)?.product !== 'non-fuel';

  const balancedEquations = equationsByPair.flat().filter(isBalanced).filter(isFuel);
  const [bestEquation] = rankByScore(balancedEquations, (equation) => scoreEquation(equation, evidence));
  if (bestEquation) return bestEquation;

  const repairs = equationsByPair
    .slice(0, MAX_REPAIR_PAIR_COUNT)
    .flat()
    .filter((equation) => isRepairable(equation, rows) && isFuel(equation))
    .flatMap(listRepairs);
  return selectRepair(repairs, evidence);
}

/** Returns the amounts near row `rowIndex`, nearest first, and the total wherever it stands. */
function listAmountCandidates({ rows, total }: SaleEvidence, rowIndex: number): PrintedNumber[] {
  const nearbyAmounts = rows
    .slice(Math.max(0, rowIndex - MAX_ROW_DISTANCE), rowIndex + MAX_ROW_DISTANCE + 1)
    .flatMap((row) => row.numbers)
    .filter((number) => hasAmountFormat(number) && number.value > 0 && !number.isNegative);
  const nearestAmounts = rankByScore(nearbyAmounts, (amount) => -Math.abs(amount.rowIndex - rowIndex));
  const totalValue = total?.toNumber();
  const printedTotal = rows.find(({ amount }) => amount && amount.value === totalValue)?.amount;
  return [...nearestAmounts.slice(0, MAX_NEARBY_AMOUNT_COUNT), ...(printedTotal ? [printedTotal] : [])];
}

function canPair(volume: Reading, price: Reading): boolean {
  // Any single item satisfies 1 × price = amount.
  if (volume.value === 1 || isSameToken(volume, price)) return false;
  return (
    Math.abs(volume.rowIndex - price.rowIndex) <= MAX_ROW_DISTANCE &&
    scorePair({ volume, price }) >= MIN_PAIR_SCORE
  );
}

function isSameToken(a: PrintedNumber, b: PrintedNumber): boolean {
  return a.rowIndex === b.rowIndex && a.columnIndex === b.columnIndex;
}

function scorePair({ volume, price }: Omit<SaleEquation, 'amount'>): number {
  return volume.score + price.score;
}

/** The total decides between a voided line and its replacement, or a cash and a credit price. */
function scoreEquation(equation: SaleEquation, { total }: SaleEvidence): number {
  return scorePair(equation) + (total?.eq(equation.amount.digits) ? 2 : 0);
}

function isRepairable(equation: SaleEquation, rows: readonly ParsedRow[]): boolean {
  const amountKind = rows[equation.amount.rowIndex]?.kind;
  return (
    scorePair(equation) >= MIN_REPAIR_PAIR_SCORE && SALE_AMOUNT_KINDS.some((kind) => kind === amountKind)
  );
}

/** Returns the repair with the most evidence, or null if a repair with another result has as much. */
function selectRepair(repairs: readonly SaleEquation[], { rows }: SaleEvidence): SaleEquation | null {
  const scoreRepair = (repair: SaleEquation) =>
    scorePair(repair) +
    sumEvidence([
      [endsInNineTenths(repair.price), 1],
      [isAmountRepeated(rows, repair.amount.value), 2],
    ]);
  const [best, ...others] = rankByScore(repairs, scoreRepair);
  if (!best) return null;
  const rival = others.find(
    ({ volume, price }) => volume.value !== best.volume.value || price.value !== best.price.value,
  );
  return rival && scoreRepair(rival) === scoreRepair(best) ? null : best;
}

export function isAmountRepeated(rows: readonly ParsedRow[], value: number): boolean {
  return rows.filter(({ amount }) => amount?.value === value).length > 1;
}
