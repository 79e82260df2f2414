import type { FuelGrade } from '../../fuel/grades';
import type { FuelSale } from '../fuel-sale/fuel-sale';
import { listRowsAboveFooter, type ParsedRow } from '../text/parsed-rows';
import type { CountryConventions } from '../vocabulary/countries';
import {
  DIESEL,
  FUEL_LABEL,
  GRADE_LABEL,
  PETROL_GRADE_NAMES,
  PUMP_LABEL,
  UNGRADED_FUEL,
} from '../vocabulary/fuel-products';

/** "95" in "SP95-E10", but not in "#95", "95.20", "1.95" or the tax code of "$9.58 95". */
const OCTANE_NUMBER = /(?<![\d#]|\d[.,]|\d[.,]\d\d )(?:8[5-9]|9\d|10[02])(?![.,]?\d)/;

export function findGrade(
  rows: readonly ParsedRow[],
  sale: FuelSale,
  conventions: CountryConventions,
): FuelGrade | null {
  const row = sale.productRow ?? rows.find((row) => namesGrade(row, sale)) ?? findOnlyFuelRow(rows);
  if (!row || sale.hasSecondFill || UNGRADED_FUEL.test(row.text)) return null;
  if (DIESEL.test(row.text)) return 'diesel';
  return readOctaneGrade(row.text, conventions) ?? readNamedGrade(row.text, conventions);
}

/** "PUMP 4 REGULAR", "GRADE: 87", or an unknown name with an octane number on the fuel line. */
function namesGrade({ text, product, amount }: ParsedRow, { grossAmount }: FuelSale): boolean {
  if (product === 'non-fuel' || (!product && !OCTANE_NUMBER.test(text))) return false;
  const isFuelLine = amount !== null && grossAmount?.eq(amount.digits) === true;
  return isFuelLine || [GRADE_LABEL, PUMP_LABEL, FUEL_LABEL].some((label) => label.test(text));
}

function findOnlyFuelRow(rows: readonly ParsedRow[]): ParsedRow | undefined {
  const fuelRows = listRowsAboveFooter(rows).filter(({ product }) => product === 'fuel');
  return fuelRows.length === 1 ? fuelRows[0] : undefined;
}

function readOctaneGrade(text: string, { minOctane }: CountryConventions): FuelGrade | null {
  const octane = Number(OCTANE_NUMBER.exec(text)?.[0] ?? 0);
  if (octane >= minOctane.premium) return 'premium';
  if (octane >= (minOctane.midgrade ?? Infinity)) return 'midgrade';
  return octane >= minOctane.regular ? 'regular' : null;
}

function readNamedGrade(text: string, { country }: CountryConventions): FuelGrade | null {
  const localNames = PETROL_GRADE_NAMES.filter(({ countries }) => !countries || countries.includes(country));
  return localNames.find(({ pattern }) => pattern.test(text))?.grade ?? null;
}
