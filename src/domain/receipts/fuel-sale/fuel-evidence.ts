import { sumEvidence } from '../ranking';
import { isShopReceipt, listRowsAboveFooter, type ParsedRow } from '../text/parsed-rows';
import type { PrintedNumber } from '../text/printed-numbers';
import { PUMP_LABEL, PUMP_NUMBER } from '../vocabulary/fuel-products';
import { DISTINCT_BRANDS, STATION_WORD } from '../vocabulary/stations';
import type { FuelSale } from './fuel-sale';
import { findFuelChargeRow } from './product-row';
import { endsInNineTenths } from './readings';

/** No single word reaches this score: a pub sells a "Diesel", and a station sells sandwiches. */
const MIN_FUEL_SCORE = 3;
/** The largest bottle or can that a shop sells. */
const MAX_CONTAINER_VOLUME = { L: 5, gal: 2.5 };
/** "2X" in "2X DIESEL 9,00" */
const ITEM_COUNT = /^\d\d? ?X /;

export function isFuelReceipt(rows: readonly ParsedRow[], sale: FuelSale): boolean {
  return scoreNumbers(rows, sale) + scoreProduct(rows, sale) + scoreMerchant(rows) >= MIN_FUEL_SCORE;
}

function scoreNumbers(rows: readonly ParsedRow[], { volume, price, unit, productRow }: FuelSale): number {
  const hasUnit = Boolean(volume?.unit ?? price?.unit);
  const isMetered = volume !== null && volume.decimalCount >= 2 && volume.value > MAX_CONTAINER_VOLUME[unit];
  const isSoldByVolume = hasUnit || isMetered;
  const hasThousandths =
    volume?.decimalCount === 3 || rows.some(({ numbers }) => numbers.some(hasPumpPrecision));
  return sumEvidence([
    [isMetered, hasUnit ? 3 : 1],
    [isSoldByVolume && volume !== null && price !== null, 1],
    [isSoldByVolume && productRow !== undefined, 1],
    [hasThousandths, 1],
    [price?.decimalCount === 3, 1],
    [price !== null && endsInNineTenths(price), 1],
  ]);
}

function scoreProduct(rows: readonly ParsedRow[], { volume }: FuelSale): number {
  const fuelRows = listRowsAboveFooter(rows).filter(
    ({ product, text }) => product === 'fuel' && !STATION_WORD.test(text),
  );
  const namesFuel = fuelRows.length > 0 || findFuelChargeRow(rows) !== undefined;
  const isFuelMainItem = !isShopReceipt(rows) && fuelRows.some((row) => isMeasuredItem(row, rows));
  // AdBlue comes from a pump too.
  const namesOnlyOtherFluid = !namesFuel && !volume && rows.some(({ product }) => product === 'non-fuel');
  return sumEvidence([
    [namesFuel, 2],
    [isFuelMainItem, 1],
    [namesOnlyOtherFluid, -3],
  ]);
}

function scoreMerchant(rows: readonly ParsedRow[]): number {
  const hasText = (pattern: RegExp) => rows.some(({ text }) => pattern.test(text));
  const hasPumpNumber = hasText(PUMP_NUMBER);
  const isStation = hasText(STATION_WORD) || (hasText(DISTINCT_BRANDS.anyBrand) && !isShopReceipt(rows));
  return sumEvidence([
    [hasPumpNumber, 2],
    [!hasPumpNumber && hasText(PUMP_LABEL), 1],
    [rows.some(({ kind }) => kind === 'fuel-total' || kind === 'prepayment'), 1],
    [isStation, 1],
  ]);
}

function hasPumpPrecision({ unit, decimalCount }: PrintedNumber): boolean {
  return unit !== null && decimalCount >= 3;
}

/** Whether figures follow the name in `row`, and no count precedes it. */
function isMeasuredItem(row: ParsedRow, rows: readonly ParsedRow[]): boolean {
  const hasFigures = rows.slice(row.index, row.index + 2).some(({ numbers }) => numbers.length > 0);
  return hasFigures && !ITEM_COUNT.test(row.text);
}
