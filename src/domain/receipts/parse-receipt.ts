import type Big from 'big.js';
import type { CalendarDate } from '../calendar-date';
import type { ExpenseCategory } from '../expenses/expense';
import type { FuelGrade } from '../fuel/grades';

/** In UTF-16 code units. A supermarket receipt a metre long has about 8,000. */
export const MAX_RECEIPT_TEXT_LENGTH = 20_000;

/** A field is null when the text does not state it, or when the evidence for it conflicts. */
export interface ReceiptFields {
  /** On a fuel receipt, what was paid for the fuel: after discounts, without shop items. */
  amount: Big | null;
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
export function parseReceipt(text: string, _options: ReceiptParseOptions): ReceiptParseResult {
  if (text.length > MAX_RECEIPT_TEXT_LENGTH) return { kind: 'too-long' };
  return {
    kind: 'parsed',
    fields: {
      amount: null,
      volumeL: null,
      unitPrice: null,
      grade: null,
      station: null,
      date: null,
      category: null,
    },
  };
}
