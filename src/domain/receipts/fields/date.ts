import type { CalendarDate } from '../../calendar-date';
import type { ExpenseCategory } from '../../expenses/expense';
import { rankByScore, sumEvidence } from '../ranking';
import type { ParsedRow } from '../text/parsed-rows';
import { type DateOrder, type DateReading, findPrintedDates } from '../text/printed-dates';
import type { CountryConventions } from '../vocabulary/countries';
import { DATE_LABEL, VALIDITY_LABEL } from '../vocabulary/dates';

interface DateContext {
  conventions: CountryConventions;
  category: ExpenseCategory | null;
  today: CalendarDate | undefined;
}

interface DateCandidate {
  readings: DateReading[];
  isValidityDate: boolean;
  score: number;
}

/** The number of characters before a date that are searched for its label. */
const LABEL_LENGTH = 24;
/** "14:05", "14H05" */
const TIME_OF_DAY = /\d[:H][0-5]\d/;

/** A row with one of these has a value of its own: "EXP XX/XX". */
const VALUE_CHARACTER = /[\d/]/;

/** Returns the date of the purchase. */
export function findDate(rows: readonly ParsedRow[], context: DateContext): CalendarDate | null {
  const candidates = rows.flatMap((row) => listCandidates(row, rows[row.index - 1], context));
  const selectDate = createDateSelector(candidates, context);
  const purchaseCandidates = candidates.filter(({ isValidityDate }) => !isValidityDate);

  if (context.category === 'parking') {
    // Parking is paid on exit. A pay-and-display ticket may print only its expiry.
    const parkingCandidates = purchaseCandidates.length > 0 ? purchaseCandidates : candidates;
    return findLatestDate(parkingCandidates.flatMap((candidate) => selectDate(candidate) ?? []));
  }
  return (
    rankByScore(purchaseCandidates, ({ score }) => score)
      .map(selectDate)
      .find(Boolean) ?? null
  );
}

function listCandidates(
  row: ParsedRow,
  previousRow: ParsedRow | undefined,
  { conventions }: DateContext,
): DateCandidate[] {
  const hasTime = TIME_OF_DAY.test(row.text);
  return findPrintedDates(row.text).map(({ readings, columnIndex }) => {
    const isLabelAbove =
      columnIndex === 0 && !hasTime && previousRow && !VALUE_CHARACTER.test(previousRow.text);
    const label = (isLabelAbove ? previousRow.text : row.text.slice(0, columnIndex)).slice(-LABEL_LENGTH);
    return {
      readings: readings.filter(({ order }) => order !== 'year-first' || conventions.dateOrder === 'mixed'),
      isValidityDate: VALIDITY_LABEL.test(label),
      score: sumEvidence([
        [hasTime, 2],
        [DATE_LABEL.test(label), 1],
      ]),
    };
  });
}

/** Resolves "03/04/24" by the receipt's unambiguous dates, then by the country's order. */
function createDateSelector(candidates: readonly DateCandidate[], { conventions, today }: DateContext) {
  const certainReadings = candidates.flatMap(({ readings }) => (readings.length === 1 ? readings : []));
  const certainDates = new Set(certainReadings.map(({ date }) => date));
  const expectedOrder: DateOrder | 'mixed' =
    certainReadings.find(({ order }) => order)?.order ?? conventions.dateOrder;

  return (candidate: DateCandidate): CalendarDate | null => {
    const readings = candidate.readings.filter(({ date }) => !today || date <= today);
    const reading =
      readings.find(({ date }) => certainDates.has(date)) ??
      readings.find(({ order }) => order === expectedOrder);
    if (reading) return reading.date;
    // A receipt is usually scanned soon after it is printed.
    return today ? findLatestDate(readings.map(({ date }) => date)) : (readings[0]?.date ?? null);
  };
}

function findLatestDate(dates: readonly CalendarDate[]): CalendarDate | null {
  return [...dates].sort().pop() ?? null;
}
