import type { ExpenseCategory } from '../../expenses/expense';
import type { FuelSale } from '../fuel-sale/fuel-sale';
import { findFuelChargeRow } from '../fuel-sale/product-row';
import { sumEvidence } from '../ranking';
import { listAmounts, type ParsedRow } from '../text/parsed-rows';
import { FREE_OF_CHARGE, ROAD_CHARGE_CATEGORIES } from '../vocabulary/categories';
import { PUMP_LABEL } from '../vocabulary/fuel-products';
import { DISTINCT_BRANDS, STATION_WORD } from '../vocabulary/stations';

/** No single word reaches this score: a pub sells a "Diesel", and a station sells sandwiches. */
const MIN_FUEL_SCORE = 3;
/** Bottles and cans hold up to this many litres, and a milk jug fewer gallons. */
const MAX_CONTAINER_VOLUME = { L: 5, gal: 2.5 };
/** A receipt with this many different item amounts is from a shop, whatever its footer mentions. */
const MIN_SHOP_ITEM_COUNT = 3;
const TITLE_ROW_COUNT = 3;

/** "PUMP# 07", "POMPE N° 3", but not the item "BIKE PUMP 12.99" */
const PUMP_NUMBER = new RegExp(`${PUMP_LABEL.source}\\D{0,6}\\d{1,2}(?![.,]?\\d)`);

/** Returns null if the text shows no sign of being a receipt. */
export function findCategory(rows: readonly ParsedRow[], sale: FuelSale): ExpenseCategory | null {
  if (scoreFuelEvidence(rows, sale) >= MIN_FUEL_SCORE) return 'fuel';
  return (
    findRoadCharge(rows) ?? (rows.some(({ amount, kind }) => amount ?? kind === 'total') ? 'other' : null)
  );
}

function scoreFuelEvidence(
  rows: readonly ParsedRow[],
  { volume, price, unit, productRow }: FuelSale,
): number {
  const hasText = (pattern: RegExp) => rows.some(({ text }) => pattern.test(text));
  const hasUnit = Boolean(volume?.unit ?? price?.unit);
  const isMetered = volume !== null && volume.decimalCount >= 2 && volume.value > MAX_CONTAINER_VOLUME[unit];
  return sumEvidence([
    [isMetered, hasUnit ? 3 : 1],
    [volume !== null && price !== null && (hasUnit || price.decimalCount === 3), 1],
    [price?.decimalCount === 3, 1],
    [rows.some(({ kind }) => kind === 'fuel-total'), 1],
    [rows.some(({ product }) => product === 'fuel') || findFuelChargeRow(rows) !== undefined, 2],
    [productRow !== undefined && (hasUnit || isMetered), 1],
    [hasText(PUMP_NUMBER), 2],
    [rows.some(({ kind }) => kind === 'prepayment'), 1],
    [hasText(DISTINCT_BRANDS.anyBrand) || hasText(STATION_WORD), 1],
    [isNonFuelDispensed(rows) && volume === null, -2],
  ]);
}

/** AdBlue comes from a pump too. */
function isNonFuelDispensed(rows: readonly ParsedRow[]): boolean {
  return rows.some(({ product }) => product === 'non-fuel') && findFuelChargeRow(rows) === undefined;
}

function findRoadCharge(rows: readonly ParsedRow[]): ExpenseCategory | null {
  const itemCount = new Set(listAmounts(rows, 'unlabelled').map(({ value }) => value)).size;
  const text = rows
    .filter((row) => row.amount?.value !== 0 && !FREE_OF_CHARGE.test(row.text))
    .filter((row) => itemCount < MIN_SHOP_ITEM_COUNT || row.index < TITLE_ROW_COUNT || row.amount)
    .map((row) => row.text)
    .join('\n');
  const match =
    ROAD_CHARGE_CATEGORIES.find(({ names }) => names.test(text)) ??
    ROAD_CHARGE_CATEGORIES.find(({ hints }) => hints.filter((hint) => hint.test(text)).length >= 2);
  return match?.category ?? null;
}
