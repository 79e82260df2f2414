import type Big from 'big.js';
import type { ExpenseCategory } from '../../expenses/expense';
import { isFuelReceipt } from '../fuel-sale/fuel-evidence';
import type { FuelSale } from '../fuel-sale/fuel-sale';
import { rankByScore } from '../ranking';
import { hasWords } from '../text/label-value-pairs';
import { isShopReceipt, listRowsAboveFooter, type ParsedRow } from '../text/parsed-rows';
import { type PrintedNumber, sumNumbers } from '../text/printed-numbers';
import { FREE_OF_CHARGE, ROAD_CHARGE_CATEGORIES } from '../vocabulary/categories';

const MIN_HINT_COUNT = 2;
/** Items that cost less than this fraction of the total, such as parking at a hotel, set no category. */
const MIN_MAIN_ITEM_FRACTION = 0.5;

/** Returns null if the text shows no sign of being a receipt. */
export function findCategory(
  rows: readonly ParsedRow[],
  sale: FuelSale,
  total: Big | null,
): ExpenseCategory | null {
  if (isFuelReceipt(rows, sale)) return 'fuel';
  const isReceipt = rows.some(({ amount, kind }) => amount !== null || kind === 'total');
  return findNamedRoadCharge(rows, total) ?? findHintedRoadCharge(rows) ?? (isReceipt ? 'other' : null);
}

function findNamedRoadCharge(rows: readonly ParsedRow[], total: Big | null): ExpenseCategory | undefined {
  const chargeRows = (isShopReceipt(rows) ? listRowsAboveFooter(rows) : rows).filter(
    ({ text }) => !FREE_OF_CHARGE.test(text),
  );
  return ROAD_CHARGE_CATEGORIES.find(({ names }) => {
    const namedRows = chargeRows.filter(({ text }) => names.test(text));
    const itemAmounts = namedRows.flatMap((row) => findItemAmount(row, rows[row.index + 1]) ?? []);
    const isNamedOutsideItems = namedRows.length > itemAmounts.length;
    return isNamedOutsideItems || sumNumbers(itemAmounts).gt(total?.times(MIN_MAIN_ITEM_FRACTION) ?? 0);
  })?.category;
}

/** Returns what the item in `row` cost, which may be printed below it, or null if `row` is no item. */
function findItemAmount(row: ParsedRow, nextRow: ParsedRow | undefined): PrintedNumber | null {
  const amount = row.amount ?? (nextRow && !hasWords(nextRow.text) ? nextRow.amount : null);
  return row.kind === 'unlabelled' && amount?.role === null ? amount : null;
}

function findHintedRoadCharge(rows: readonly ParsedRow[]): ExpenseCategory | undefined {
  if (isShopReceipt(rows)) return undefined;
  const text = rows.map((row) => row.text).join('\n');
  const candidates = ROAD_CHARGE_CATEGORIES.map(({ category, hints }) => ({
    category,
    hintCount: hints.filter((hint) => hint.test(text)).length,
  })).filter(({ hintCount }) => hintCount >= MIN_HINT_COUNT);
  return rankByScore(candidates, ({ hintCount }) => hintCount)[0]?.category;
}
