import type { ExpenseCategory } from '../../expenses/expense';
import { countColumnHeadings } from '../text/column-headings';
import { compileKeywords, foldText } from '../text/keywords';
import { isTotalRow, type ParsedRow } from '../text/parsed-rows';
import { PUMP_LABEL } from '../vocabulary/fuel-products';
import {
  AMBIGUOUS_BRANDS,
  DISTINCT_BRANDS,
  DOCUMENT_WORD,
  GREETING,
  STREET_WORD,
} from '../vocabulary/stations';

const MAX_STATION_LENGTH = 60;
const MAX_HEADER_ROW_COUNT = 5;

/** "12 HIGH", "75007 PARIS", "OH 45402", "DAYTON, OH" */
const ADDRESS_NUMBER = /^\d{1,5},? ?[A-Z]|\b[A-Z]{2}[ .]?\d{5}\b|, ?[A-Z]{2}$/;
/** A terminal or a site: "QT004512". */
const IDENTIFIER = /[A-Z]\d{5}/;
/** Words only, one of four letters or more, and at most a store number: "BOB'S GAS & GO #12". */
const MERCHANT_NAME = /^(?=.*[A-Z]{4})[A-Z][A-Z &'’.,()/-]+(?:#? ?\d{1,5})?$/;
/** Everything up to the end of the last greeting: "THANK YOU FOR CHOOSING". */
const GREETING_PREFIX = new RegExp(`^.*${GREETING.source}\\S*`);
/** "***", "==" */
const DECORATION = /[*=<>_~]/g;
/** German for a mobile number: "MOBIL: 0171". */
const MOBILE_NUMBER = /MOBIL[.: ]{1,3}(?:\+|01[5-7]\d\b)/;

/** Returns the first brand on the receipt, or else the merchant's name as printed in the header. */
export function findStation(rows: readonly ParsedRow[], category: ExpenseCategory): string | null {
  const headerRows = listHeaderRows(rows);
  // A brand in an item's name, such as Shell engine oil, does not name the merchant.
  const merchantRows = rows.filter(({ amount, text }) => !amount && !MOBILE_NUMBER.test(text));
  if (category !== 'fuel') return findBrand(merchantRows, DISTINCT_BRANDS) ?? findMerchantName(headerRows);

  const fuelRows = rows.filter(({ product }) => product === 'fuel' || product === 'grade');
  return (
    findBrand(headerRows, DISTINCT_BRANDS) ??
    findBrand(
      headerRows.filter(({ text }) => !IDENTIFIER.test(text)),
      AMBIGUOUS_BRANDS,
    ) ??
    findBrand([...merchantRows, ...fuelRows], DISTINCT_BRANDS) ??
    findMerchantName(headerRows)
  );
}

/** The header ends where the address or the sale begins. */
function listHeaderRows(rows: readonly ParsedRow[]): ParsedRow[] {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const endIndex = topRows.findIndex((row) => isAddressRow(row) || isSaleRow(row, rows[row.index + 1]));
  return endIndex === -1 ? topRows : topRows.slice(0, endIndex);
}

function isAddressRow({ text }: ParsedRow): boolean {
  return ADDRESS_NUMBER.test(text) || MOBILE_NUMBER.test(text) || (STREET_WORD.test(text) && /\d/.test(text));
}

function isSaleRow({ text, numbers, kind }: ParsedRow, nextRow: ParsedRow | undefined): boolean {
  const isTotalHeading = kind === 'total' && nextRow !== undefined && isTotalRow(nextRow);
  const isTableHeading = countColumnHeadings(text) > 1;
  const hasDecimals = numbers.some(({ decimalCount }) => decimalCount > 0);
  return hasDecimals || isTotalHeading || isTableHeading || PUMP_LABEL.test(text);
}

function findBrand(
  rows: readonly ParsedRow[],
  { names, anyBrand }: typeof DISTINCT_BRANDS,
): string | undefined {
  const row = rows.find(({ text }) => anyBrand.test(text));
  return row && names.find((name) => compileKeywords(name).test(row.text));
}

function findMerchantName(headerRows: readonly ParsedRow[]): string | null {
  const names = headerRows
    .filter(({ text, kind }) => (kind === 'unlabelled' || kind === 'fee') && !DOCUMENT_WORD.test(text))
    .map(({ printedText }) => removeGreeting(printedText));
  return (
    names.find((name) => name.length <= MAX_STATION_LENGTH && MERCHANT_NAME.test(foldText(name))) ?? null
  );
}

function removeGreeting(printedText: string): string {
  const words = printedText.replace(DECORATION, ' ').trim().split(/\s+/);
  const greetingWordCount = GREETING_PREFIX.exec(foldText(words.join(' ')))?.[0].split(' ').length ?? 0;
  return words.slice(greetingWordCount).join(' ');
}
