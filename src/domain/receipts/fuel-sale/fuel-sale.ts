import Big from 'big.js';
import type { VolumeUnit } from '../../units';
import { rankByScore } from '../ranking';
import type { ParsedRow } from '../text/parsed-rows';
import type { PrintedNumber } from '../text/printed-numbers';
import type { CountryConventions } from '../vocabulary/countries';
import { findBalancedSale } from './balanced-sale';
import { readLabelledSale } from './labelled-sale';
import { findFuelChargeRow, findProductRow } from './product-row';
import { readAsPrice, readAsVolume, type Reading } from './readings';

/** What a receipt says about the fuel, supposing that it is a fuel receipt. */
export interface FuelSale {
  volume: PrintedNumber | null;
  price: PrintedNumber | null;
  unit: VolumeUnit;
  /** Before any separately printed discount. */
  grossAmount: Big | null;
  productRow: ParsedRow | undefined;
  /** The last row of the sale's volume, price and product. */
  lastRowIndex: number;
}

/** Only the best readings are combined, so the search takes constant time on any text. */
const MAX_READING_COUNT = 12;

export function findFuelSale(
  rows: readonly ParsedRow[],
  conventions: CountryConventions,
  total: Big | null,
): FuelSale {
  const numbers = rows
    .flatMap((row) => row.numbers)
    .filter(({ value, isNegative }) => value > 0 && !isNegative);
  const volumes = selectBestReadings(numbers.flatMap((number) => readAsVolume(number, conventions)));
  const prices = selectBestReadings(numbers.flatMap((number) => readAsPrice(number, conventions)));
  const evidence = { rows, conventions, total, volumes, prices };

  const equation = findBalancedSale(evidence);
  const { volume, price, grossAmount } = equation
    ? { ...equation, grossAmount: new Big(equation.amount.digits) }
    : readLabelledSale(evidence);

  const anchorRowIndex = (volume ?? price)?.rowIndex ?? findFuelChargeRow(rows)?.index;
  const productRow =
    anchorRowIndex === undefined
      ? undefined
      : findProductRow(rows, anchorRowIndex, equation?.amount.rowIndex);
  return {
    volume,
    price,
    unit: volume?.unit ?? price?.unit ?? conventions.volumeUnit,
    grossAmount,
    productRow,
    lastRowIndex: Math.max(anchorRowIndex ?? rows.length, price?.rowIndex ?? 0, productRow?.index ?? 0),
  };
}

function selectBestReadings(readings: readonly Reading[]): Reading[] {
  return rankByScore(readings, ({ score }) => score).slice(0, MAX_READING_COUNT);
}
