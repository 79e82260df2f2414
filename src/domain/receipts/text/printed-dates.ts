import { isExists } from 'date-fns/isExists';
import type { CalendarDate } from '../../calendar-date';
import { MONTH_NAMES } from '../vocabulary/dates';

export type DateOrder = 'day-first' | 'month-first' | 'year-first';

export interface DateReading {
  date: CalendarDate;
  /** Null if the format is unambiguous. */
  order: DateOrder | null;
}

interface PrintedDate {
  /** Each existing date that the text can mean. Never empty. */
  readings: DateReading[];
  columnIndex: number;
}

/** `groups` gives the capture groups of the year, the month and the day. */
interface DateFormat {
  pattern: RegExp;
  layouts: { groups: [number, number, number]; order?: DateOrder }[];
}

/** A two-digit year above this is a misreading or part of another number. */
const MAX_YEAR = 2059;

const MONTH = `(?<![A-Z])(${MONTH_NAMES.flat().join('|')})(?![A-Z])`;
const DAY = `(\\d{1,2})(?:ST|ND|RD|TH|ER)?`;
/** Not the hour of a time, nor the start of an amount or of a misread year: "20Z4". */
const YEAR = `(20\\d\\d|\\d\\d(?![:.,A-Z]?\\d))`;
const TIME = `\\d\\d:\\d\\d:\\d\\d`;
const GAP = `(?: DEL? |[ .,/'-]{0,3})`;

const DATE_FORMATS: DateFormat[] = [
  // "2024-03-15", "2024/3/15"
  {
    pattern: /(?<!\d)(20\d\d) ?([./-]) ?(\d\d?) ?\2 ?(\d\d?)(?=\D|$|\d\d:)/g,
    layouts: [{ groups: [1, 3, 4] }],
  },
  // "15.03.2024", "3/15/24", and "15/03/2414:05" with the space before the time lost
  {
    pattern: /(?<!\d|\d[./-])(\d\d?) ?([./-]) ?(\d\d?) ?\2 ?(20\d\d|\d\d)(?=\d\d?:\d\d|(?!\d|\2\d\d(?!:)))/g,
    layouts: [
      { groups: [4, 1, 3], order: 'month-first' },
      { groups: [1, 3, 4], order: 'year-first' },
      { groups: [4, 3, 1], order: 'day-first' },
    ],
  },
  // "15,03.2024", with a misread point
  {
    pattern: /(?<![\d.,])(\d\d)(?:,(?=\d\d[.,])|\.(?=\d\d,))(\d\d)[.,]{1,2}(20\d\d)(?!\d)/g,
    layouts: [{ groups: [3, 2, 1] }],
  },
  // "15 MARS 2024", "15MAR24", "15 DE MARZO DE 2024"
  {
    pattern: new RegExp(`(?<![\\d:])${DAY}${GAP}${MONTH}${GAP}${YEAR}(?!,? ?20\\d\\d\\b)`, 'g'),
    layouts: [{ groups: [3, 2, 1] }],
  },
  // "MAR 15, 2024", "MAR15'24", "MAR 15 14:05:00 2024"
  {
    pattern: new RegExp(`${MONTH}${GAP}${DAY}[ .,/'-]{1,3}(?:${TIME} )?${YEAR}`, 'g'),
    layouts: [{ groups: [3, 1, 2] }],
  },
  // "2024-MAR-15"
  {
    pattern: new RegExp(`(?<!\\d)(20\\d\\d)[ /-]${MONTH}[ /-](\\d\\d)(?!\\d)`, 'g'),
    layouts: [{ groups: [1, 2, 3] }],
  },
];

/** Finds the dates in a normalized row. */
export function findPrintedDates(text: string): PrintedDate[] {
  return DATE_FORMATS.flatMap(({ pattern, layouts }) =>
    Array.from(text.matchAll(pattern), (match) => ({
      columnIndex: match.index,
      readings: layouts.flatMap(({ groups, order = null }) => {
        const date = buildDate(groups.map((group) => match[group] ?? ''));
        return date ? [{ date, order }] : [];
      }),
    })),
  ).filter(({ readings }) => readings.length > 0);
}

function buildDate([yearText = '', monthText = '', dayText = '']: string[]): CalendarDate | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const month = Number(monthText) || MONTH_NAMES.findIndex((names) => names.includes(monthText)) + 1;
  if (year < 2000 || year > MAX_YEAR || !isExists(year, month - 1, Number(dayText))) return null;
  return `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}
