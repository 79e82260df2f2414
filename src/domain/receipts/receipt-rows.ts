import {
  createBoxFromCorners,
  createBoxFromFrame,
  deskewBoxes,
  type Frame,
  getOffsetRatio,
  type Point,
  type TextBox,
} from './layout/text-box';
import { estimateTilt } from './layout/tilt';

/** One line of text as ML Kit recognizes it. Positions are in pixels. */
export interface RecognizedLine {
  text: string;
  frame?: Frame;
  /** Four points, clockwise from the top left corner of the text. */
  cornerPoints?: readonly Point[];
}

/** The largest vertical offset between neighbours in a row, in text heights. */
const MAX_OFFSET_RATIO = 0.6;

/**
 * Rebuilds the printed rows, top to bottom, from lines in any order. ML Kit lists lines by block,
 * which separates a label from its amount. Lines with no position come last, in their given order.
 */
export function buildReceiptRows(lines: readonly RecognizedLine[]): string[] {
  const boxes: TextBox[] = [];
  const unpositionedTexts: string[] = [];
  for (const { text, frame, cornerPoints = [] } of lines.filter((line) => line.text.trim() !== '')) {
    const box = createBoxFromCorners(text, cornerPoints) ?? (frame && createBoxFromFrame(text, frame));
    if (box) boxes.push(box);
    else unpositionedTexts.push(text);
  }
  const rows = groupIntoRows(deskewBoxes(boxes, estimateTilt(boxes)));
  return [...rows.map(joinRow), ...unpositionedTexts];
}

function groupIntoRows(sortedBoxes: readonly TextBox[]): TextBox[][] {
  const rows: TextBox[][] = [];
  sortedBoxes.forEach((box, index) => {
    const currentRow = rows[rows.length - 1];
    if (currentRow && belongsToRow(box, currentRow, sortedBoxes[index + 1])) currentRow.push(box);
    else rows.push([box]);
  });
  return rows;
}

/** A box between two rows goes to the nearer one. `nextBox` is the box just below it. */
function belongsToRow(box: TextBox, row: readonly TextBox[], nextBox: TextBox | undefined): boolean {
  const offsetRatio = getRowOffsetRatio(box, row);
  if (offsetRatio > MAX_OFFSET_RATIO) return false;
  const startsNextRow = nextBox && getRowOffsetRatio(nextBox, row) === Infinity;
  return !startsNextRow || offsetRatio <= getOffsetRatio(box, nextBox);
}

/** Returns the offset from the nearest box of `row`, or Infinity if `box` is stacked under any of them. */
function getRowOffsetRatio(box: TextBox, row: readonly TextBox[]): number {
  const offsetRatios = row.map((member) => getOffsetRatio(box, member));
  return offsetRatios.includes(Infinity) ? Infinity : Math.min(...offsetRatios);
}

function joinRow(row: readonly TextBox[]): string {
  return [...row]
    .sort((a, b) => a.center.x - b.center.x)
    .map((box) => box.text.trim())
    .join(' ');
}
