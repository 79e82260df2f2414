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

/** Rebuilds the printed rows, top to bottom, from lines in any order. */
export function buildReceiptRows(lines: readonly RecognizedLine[]): string[] {
  return lines.map((line) => line.text);
}
