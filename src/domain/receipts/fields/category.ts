import type { ExpenseCategory } from '../../expenses/expense';
import type { FuelSale } from '../fuel-sale/fuel-sale';
import { findFuelChargeRow } from '../fuel-sale/product-row';
import { sumEvidence } from '../ranking';
import { listAmounts, listRowsAboveFooter, type ParsedRow } from '../text/parsed-rows';
import type { PrintedNumber } from '../text/printed-numbers';
import { FREE_OF_CHARGE, ROAD_CHARGE_CATEGORIES } from '../vocabulary/categories';
import { PUMP_LABEL, PUMP_NUMBER } from '../vocabulary/fuel-products';
import { DISTINCT_BRANDS, STATION_WORD } from '../vocabulary/stations';

/** No single word reaches this score: a pub sells a "Diesel", and a station sells sandwiches. */
const MIN_FUEL_SCORE = 3;
/** The largest bottle or can that a shop sells. */
const MAX_CONTAINER_VOLUME = { L: 5, gal: 2.5 };
/** A receipt with this many different item amounts is from a shop, whatever its footer mentions. */
const MIN_SHOP_ITEM_COUNT = 3;
const MIN_HINT_COUNT = 2;

/** Returns null if the text shows no sign of being a receipt. */
export function findCategory(rows: readonly ParsedRow[], sale: FuelSale): ExpenseCategory | null {
  if (scoreFuelNumbers(rows, sale) + scoreFuelWords(rows, sale) >= MIN_FUEL_SCORE) return 'fuel';
  const isReceipt = rows.some(({ amount, kind }) => amount !== null || kind === 'total');
  return findRoadCharge(rows) ?? (isReceipt ? 'other' : null);
}

function scoreFuelNumbers(rows: readonly ParsedRow[], { volume, price, unit, productRow }: FuelSale): number {
  const hasUnit = Boolean(volume?.unit ?? price?.unit);
  const isMetered = volume !== null && volume.decimalCount >= 2 && volume.value > MAX_CONTAINER_VOLUME[unit];
  return sumEvidence([
    [isMetered, hasUnit ? 3 : 1],
    [volume !== null && price !== null && (hasUnit || isMetered), 1],
    [price?.decimalCount === 3, 1],
    [volume?.decimalCount === 3 || rows.some(({ numbers }) => numbers.some(hasPumpPrecision)), 1],
    [productRow !== undefined && (hasUnit || isMetered), 1],
  ]);
}

function hasPumpPrecision({ unit, decimalCount }: PrintedNumber): boolean {
  return unit !== null && decimalCount >= 3;
}

function scoreFuelWords(rows: readonly ParsedRow[], { volume }: FuelSale): number {
  const hasText = (pattern: RegExp) => rows.some(({ text }) => pattern.test(text));
  const hasFuelCharge = findFuelChargeRow(rows) !== undefined;
  const hasFuelName = listRowsAboveFooter(rows).some(
    ({ product, text }) => product === 'fuel' && !STATION_WORD.test(text),
  );
  const isStation = hasText(STATION_WORD) || (hasText(DISTINCT_BRANDS.anyBrand) && !isShopReceipt(rows));
  return sumEvidence([
    [hasFuelCharge || hasFuelName, 2],
    [hasText(PUMP_NUMBER), 2],
    [!hasText(PUMP_NUMBER) && hasText(PUMP_LABEL), 1],
    [rows.some(({ kind }) => kind === 'fuel-total' || kind === 'prepayment'), 1],
    [isStation, 1],
    // AdBlue comes from a pump too.
    [!volume && !hasFuelCharge && !hasFuelName && rows.some(({ product }) => product === 'non-fuel'), -3],
  ]);
}

function findRoadCharge(rows: readonly ParsedRow[]): ExpenseCategory | null {
  const isShop = isShopReceipt(rows);
  const text = (isShop ? listRowsAboveFooter(rows) : rows)
    .filter((row) => row.amount?.value !== 0 && !FREE_OF_CHARGE.test(row.text))
    .map((row) => row.text)
    .join('\n');
  const named = ROAD_CHARGE_CATEGORIES.find(({ names }) => names.test(text));
  const hinted = ROAD_CHARGE_CATEGORIES.find(
    ({ hints }) => !isShop && hints.filter((hint) => hint.test(text)).length >= MIN_HINT_COUNT,
  );
  return (named ?? hinted)?.category ?? null;
}

function isShopReceipt(rows: readonly ParsedRow[]): boolean {
  return new Set(listAmounts(rows, 'unlabelled').map(({ value }) => value)).size >= MIN_SHOP_ITEM_COUNT;
}
