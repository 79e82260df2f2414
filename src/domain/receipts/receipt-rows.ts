interface Point {
  x: number;
  y: number;
}

/** One line of text as ML Kit recognizes it. Positions are in pixels. */
export interface RecognizedLine {
  text: string;
  frame?: { left: number; top: number; width: number; height: number };
  /** Four points, clockwise from the top left corner of the text. */
  cornerPoints?: readonly Point[];
}

interface TextBox {
  text: string;
  centre: Point;
  width: number;
  height: number;
  tiltRadians: number;
}

/** The largest vertical offset between neighbours in a row, as a fraction of their mean height. */
const MAX_VERTICAL_OFFSET_RATIO = 0.6;
/** The largest horizontal overlap between boxes in a row, as a fraction of the narrower width. */
const MAX_OVERLAP_RATIO = 0.5;

/**
 * Rebuilds the printed rows, top to bottom, from lines in any order. ML Kit lists lines by block,
 * which separates a label from its amount. Lines with no position come last, in their given order.
 */
export function buildReceiptRows(lines: readonly RecognizedLine[]): string[] {
  const boxes: TextBox[] = [];
  const unpositionedTexts: string[] = [];
  for (const line of lines.filter(({ text }) => text.trim() !== '')) {
    const box = measureLine(line);
    if (box) boxes.push(box);
    else unpositionedTexts.push(line.text);
  }

  const tiltRadians = estimateTilt(boxes);
  const levelBoxes = boxes.map((box) => ({ ...box, centre: rotatePoint(box.centre, -tiltRadians) }));
  return [...groupIntoRows(levelBoxes).map(joinRow), ...unpositionedTexts];
}

function measureLine({ text, frame, cornerPoints }: RecognizedLine): TextBox | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints ?? [];
  if (topLeft && topRight && bottomRight && bottomLeft) {
    const left = getMidpoint(topLeft, bottomLeft);
    const right = getMidpoint(topRight, bottomRight);
    return {
      text,
      centre: getMidpoint(left, right),
      width: getDistance(left, right),
      height: getDistance(getMidpoint(topLeft, topRight), getMidpoint(bottomLeft, bottomRight)),
      tiltRadians: Math.atan2(right.y - left.y, right.x - left.x),
    };
  }
  if (!frame) return null;
  const { left, top, width, height } = frame;
  return { text, centre: { x: left + width / 2, y: top + height / 2 }, width, height, tiltRadians: 0 };
}

/** Returns the median tilt weighted by width, because the tilt of a short box is imprecise. */
function estimateTilt(boxes: readonly TextBox[]): number {
  let remainingWidth = boxes.reduce((sum, box) => sum + box.width, 0) / 2;
  for (const box of [...boxes].sort((a, b) => a.tiltRadians - b.tiltRadians)) {
    remainingWidth -= box.width;
    if (remainingWidth <= 0) return box.tiltRadians;
  }
  return 0;
}

function groupIntoRows(boxes: readonly TextBox[]): TextBox[][] {
  const rows: TextBox[][] = [];
  const sortedBoxes = [...boxes].sort((a, b) => a.centre.y - b.centre.y);
  sortedBoxes.forEach((box, index) => {
    const currentRow = rows[rows.length - 1];
    if (currentRow && belongsToRow(box, currentRow, sortedBoxes[index + 1])) currentRow.push(box);
    else rows.push([box]);
  });
  return rows;
}

/** A box between two rows goes to the nearer one. `nextBox` is the box just below it. */
function belongsToRow(box: TextBox, row: readonly TextBox[], nextBox: TextBox | undefined): boolean {
  const offsetRatio = getOffsetRatio(box, row);
  if (offsetRatio > MAX_VERTICAL_OFFSET_RATIO) return false;
  const startsNextRow = nextBox && getOffsetRatio(nextBox, row) === Infinity;
  return !startsNextRow || offsetRatio <= getOffsetRatio(box, [nextBox]);
}

/** Returns the vertical offset of `box` from `row` in text heights, or Infinity if they are stacked. */
function getOffsetRatio(box: TextBox, row: readonly TextBox[]): number {
  if (row.some((member) => overlapsHorizontally(box, member))) return Infinity;
  return row.reduce((smallestRatio, member) => {
    const meanHeight = (box.height + member.height) / 2;
    return Math.min(smallestRatio, Math.abs(box.centre.y - member.centre.y) / meanHeight);
  }, Infinity);
}

function overlapsHorizontally(a: TextBox, b: TextBox): boolean {
  const overlap = (a.width + b.width) / 2 - Math.abs(a.centre.x - b.centre.x);
  return overlap > Math.min(a.width, b.width) * MAX_OVERLAP_RATIO;
}

function joinRow(row: readonly TextBox[]): string {
  return [...row]
    .sort((a, b) => a.centre.x - b.centre.x)
    .map((box) => box.text.trim())
    .join(' ');
}

function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function rotatePoint({ x, y }: Point, radians: number): Point {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
