import { getRegionDefaults } from '../../regions';
import type { ParsedRow } from '../text/parsed-rows';
import { CURRENCY_EVIDENCE } from '../vocabulary/countries';

/** The currency of `receiptCountry`, if the text confirms it and it is not the currency of `homeCountry`. */
export function findForeignCurrency(
  rows: readonly ParsedRow[],
  receiptCountry: string,
  homeCountry: string,
): string | null {
  const { currency } = getRegionDefaults(receiptCountry);
  if (currency === getRegionDefaults(homeCountry).currency) return null;
  return rows.some((row) => CURRENCY_EVIDENCE[currency]?.test(row.text)) ? currency : null;
}
