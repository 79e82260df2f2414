import { CURRENCY } from '../vocabulary/quantities';
import { findRowKind } from '../vocabulary/row-labels';
import { countColumnHeadings } from './column-headings';

export interface TextRow {
  printedText: string;
  /** Upper case, without accents, with numbers repaired. The vocabulary matches this form. */
  text: string;
}

const DECIMAL_NUMBER = /\d[.,]\d\d/;
const WORD = /[A-Z]{3}/;
/** The space between an amount and the next word: "TAX $0.35 TOTAL", "SUMME 8,72 EUR BAR". */
const PAIR_BOUNDARY = new RegExp(
  ` (?<=\\d[.,]\\d\\d(?: ?${CURRENCY.source})? )(?!${CURRENCY.source})(?=[A-Z])`,
);
/** Fewer known labels above a column of values may be an ordinary header. */
const MIN_BLOCK_LABEL_COUNT = 2;

/** Rearranges `rows` so that each value stands beside its own label, or directly below it. */
export function pairLabelsWithValues(rows: readonly TextRow[]): TextRow[] {
  return interleaveBlocks(rows.flatMap(splitJoinedPairs));
}

/** Whether `text` has a word other than a currency code. */
export function hasWords(text: string): boolean {
  return WORD.test(text.replace(CURRENCY, ''));
}

/** "TAX 0.35 TOTAL 7.36" gives two rows. */
function splitJoinedPairs(row: TextRow): TextRow[] {
  const parts = row.text.split(PAIR_BOUNDARY);
  const isPair = (text: string) => DECIMAL_NUMBER.test(text) && findRowKind(text) !== 'unlabelled';
  return parts.length > 1 && parts.every(isPair) ? parts.map((text) => ({ ...row, text })) : [row];
}

/** The rows "TAX", "TOTAL", "0.35", "7.36" become "TAX", "0.35", "TOTAL", "7.36". */
function interleaveBlocks(rows: readonly TextRow[]): TextRow[] {
  return groupIntoBlocks(rows).flatMap(({ wordRows, valueRows }) => {
    const labelRows = wordRows.slice(Math.max(0, wordRows.length - valueRows.length));
    if (labelRows.length < valueRows.length || !isLabelColumn(labelRows)) return [...wordRows, ...valueRows];
    return [
      ...wordRows.slice(0, -labelRows.length),
      ...labelRows.flatMap((labelRow, index) => [labelRow, ...valueRows.slice(index, index + 1)]),
    ];
  });
}

/** A block is a run of rows with words, and the run of bare values below it. */
function groupIntoBlocks(rows: readonly TextRow[]) {
  let block: { wordRows: TextRow[]; valueRows: TextRow[] } = { wordRows: [], valueRows: [] };
  const blocks = [block];
  for (const row of rows) {
    if (DECIMAL_NUMBER.test(row.text) && !hasWords(row.text)) {
      block.valueRows.push(row);
    } else if (block.valueRows.length === 0) {
      block.wordRows.push(row);
    } else {
      block = { wordRows: [row], valueRows: [] };
      blocks.push(block);
    }
  }
  return blocks;
}

function isLabelColumn(rows: readonly TextRow[]): boolean {
  if (rows.some(({ text }) => DECIMAL_NUMBER.test(text))) return false;
  const knownLabels = rows.filter(
    ({ text }) => findRowKind(text) !== 'unlabelled' || countColumnHeadings(text) > 0,
  );
  return knownLabels.length >= MIN_BLOCK_LABEL_COUNT;
}
