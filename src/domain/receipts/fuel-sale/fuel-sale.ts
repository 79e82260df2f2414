import type Big from 'big.js';
import type { VolumeUnit } from '../../units';
import { rankByScore } from '../ranking';
import type { ParsedRow } from '../text/parsed-rows';
import { sumNumbers } from '../text/printed-numbers';
import type { CountryConventions } from '../vocabulary/countries';
import { findBalancedSales } from './balanced-sale';
import { readLabelledSale, type SaleNumbers } from './labelled-sale';
import { findFuelChargeRow, findProductRow } from './product-row';
import { readAsPrice, readAsVolume, type Reading } from './readings';

/** What a receipt says about the fuel, supposing that it is a fuel receipt. */
export interface FuelSale extends SaleNumbers {
  unit: VolumeUnit;
  /** If true, `grossAmount` covers two fills, and the other properties describe only one. */
  hasSecondFill: boolean;
  productRow: ParsedRow | undefined;
  /** The last row of the sale's volume, price and product. */
  lastRowIndex: number;
}

/** Only the best readings are combined, which bounds the search on any text. */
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

  const equations = findBalancedSales(evidence);
  const [equation] = equations;
  const { volume, price, grossAmount } = equation
    ? { ...equation, grossAmount: sumNumbers(equations.map(({ amount }) => amount)) }
    : readLabelledSale(evidence);

  const rowIndex = (volume ?? price)?.rowIndex ?? findFuelChargeRow(rows)?.index;
  const productRow = rowIndex === undefined ? undefined : findProductRow(rows, rowIndex, equation?.amount);
  return {
    volume,
    price,
    grossAmount,
    unit: volume?.unit ?? price?.unit ?? conventions.volumeUnit,
    hasSecondFill: equations.length > 1,
    productRow,
    lastRowIndex: Math.max(rowIndex ?? rows.length, price?.rowIndex ?? 0, productRow?.index ?? 0),
  };
}

function selectBestReadings(readings: readonly Reading[]): Reading[] {
  return rankByScore(readings, ({ score }) => score).slice(0, MAX_READING_COUNT);
}
