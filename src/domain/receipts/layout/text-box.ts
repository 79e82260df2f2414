export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextBox {
  text: string;
  center: Point;
  width: number;
  height: number;
  /** Clockwise. */
  tiltRadians: number;
}

/** The largest horizontal overlap between boxes in a row, as a fraction of the narrower width. */
const MAX_OVERLAP_RATIO = 0.5;

/** Returns null unless there are four `cornerPoints`. */
export function createBoxFromCorners(text: string, cornerPoints: readonly Point[]): TextBox | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return null;
  const left = getMidpoint(topLeft, bottomLeft);
  const right = getMidpoint(topRight, bottomRight);
  return {
    text,
    center: getMidpoint(left, right),
    width: getDistance(left, right),
    height: getDistance(getMidpoint(topLeft, topRight), getMidpoint(bottomLeft, bottomRight)),
    tiltRadians: Math.atan2(right.y - left.y, right.x - left.x),
  };
}

export function createBoxFromFrame(text: string, { left, top, width, height }: Frame): TextBox {
  return { text, center: { x: left + width / 2, y: top + height / 2 }, width, height, tiltRadians: 0 };
}

/** Rotates the page by `-tiltRadians`, and sorts the boxes from top to bottom. */
export function deskewBoxes(boxes: readonly TextBox[], tiltRadians: number): TextBox[] {
  const cosine = Math.cos(tiltRadians);
  const sine = Math.sin(tiltRadians);
  return boxes
    .map((box) => {
      const { x, y } = box.center;
      return { ...box, center: { x: x * cosine + y * sine, y: y * cosine - x * sine } };
    })
    .sort((a, b) => a.center.y - b.center.y);
}

/** Returns the vertical offset of two deskewed boxes in text heights, or Infinity if they are stacked. */
export function getOffsetRatio(a: TextBox, b: TextBox): number {
  const overlap = (a.width + b.width) / 2 - Math.abs(a.center.x - b.center.x);
  if (overlap > Math.min(a.width, b.width) * MAX_OVERLAP_RATIO) return Infinity;
  return Math.abs(a.center.y - b.center.y) / Math.max((a.height + b.height) / 2, 1);
}

function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
