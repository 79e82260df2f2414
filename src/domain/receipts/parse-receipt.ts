import type Big from 'big.js';
import type { CalendarDate } from '../calendar-date';
import type { ExpenseCategory } from '../expenses/expense';
import type { FuelGrade } from '../fuel/grades';
import { findCategory } from './fields/category';
import { detectConventions } from './fields/country';
import { findForeignCurrency } from './fields/currency';
import { findDate } from './fields/date';
import { findFuelAmount } from './fields/fuel-amount';
import { findGrade } from './fields/grade';
import { findStation } from './fields/station';
import { findTotal } from './fields/total';
import { getPricePerLitre, getVolumeL } from './fields/volume-and-price';
import { findFuelSale } from './fuel-sale/fuel-sale';
import { parseRows } from './text/parsed-rows';

/** In UTF-16 code units. A supermarket receipt a metre long has about 8,000. */
export const MAX_RECEIPT_TEXT_LENGTH = 20_000;

/** A field is null when the text does not state it, or when the evidence for it conflicts. */
export interface ReceiptFields {
  /** On a fuel receipt, what was paid for the fuel: after discounts, without shop items. */
  amount: Big | null;
  /** Set only for a receipt from abroad. */
  foreignCurrency: string | null;
  volumeL: Big | null;
  /** The pump price per litre, before any separately printed discount. */
  unitPrice: Big | null;
  grade: FuelGrade | null;
  station: string | null;
  date: CalendarDate | null;
  category: ExpenseCategory | null;
}

interface ReceiptParseOptions {
  /** The home country as an ISO 3166-1 alpha-2 code. It decides what the receipt leaves ambiguous. */
  country: string;
  /** If set, later dates are not taken for the purchase date. */
  today?: CalendarDate;
}

type ReceiptParseResult = { kind: 'parsed'; fields: ReceiptFields } | { kind: 'too-long' };

/** `text` has one printed row per line. */
export function parseReceipt(text: string, { country, today }: ReceiptParseOptions): ReceiptParseResult {
  if (text.length > MAX_RECEIPT_TEXT_LENGTH) return { kind: 'too-long' };

  const rows = parseRows(text);
  const homeCountry = country.toUpperCase();
  const conventions = detectConventions(rows, homeCountry);
  const total = findTotal(rows);
  const sale = findFuelSale(rows, conventions, total);
  const category = findCategory(rows, sale, total);
  const station = category && findStation(rows, category);
  const date = findDate(rows, { conventions, category, today });
  const foreignCurrency = findForeignCurrency(rows, conventions.country, homeCountry);
  const sharedFields = { station, date, category, foreignCurrency };
  if (category !== 'fuel') {
    const fields = { amount: total, volumeL: null, unitPrice: null, grade: null, ...sharedFields };
    return { kind: 'parsed', fields };
  }

  const amount = findFuelAmount(rows, sale, total);
  const volumeL = getVolumeL(sale);
  const unitPrice = getPricePerLitre(sale, amount);
  const grade = findGrade(rows, sale, conventions);
  return { kind: 'parsed', fields: { amount, volumeL, unitPrice, grade, ...sharedFields } };
}
