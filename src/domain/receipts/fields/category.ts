import type { ExpenseCategory } from '../../expenses/expense';
import { isFuelReceipt } from '../fuel-sale/fuel-evidence';
import type { FuelSale } from '../fuel-sale/fuel-sale';
import { isShopReceipt, listRowsAboveFooter, type ParsedRow } from '../text/parsed-rows';
import { FREE_OF_CHARGE, ROAD_CHARGE_CATEGORIES } from '../vocabulary/categories';

const MIN_HINT_COUNT = 2;

/** Returns null if the text shows no sign of being a receipt. */
export function findCategory(rows: readonly ParsedRow[], sale: FuelSale): ExpenseCategory | null {
  if (isFuelReceipt(rows, sale)) return 'fuel';
  const isReceipt = rows.some(({ amount, kind }) => amount !== null || kind === 'total');
  return findRoadCharge(rows) ?? (isReceipt ? 'other' : null);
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
