import type { Frame } from '../receipts/layout/text-box';
import type { ReceiptFields } from '../receipts/parse-receipt';
import type { RecognizedLine } from '../receipts/receipt-rows';

export type PhotoSource = 'camera' | 'gallery';

/** In pixels. */
export interface ImageSize {
  width: number;
  height: number;
}

export interface ReceiptScan {
  photoPath: string;
  /** Null if text recognition failed, or gave too much text for a receipt. */
  fields: ReceiptFields | null;
}

/** With fewer lines, the recognized text may be only a part of the receipt. */
const MIN_CROP_LINE_COUNT = 8;
/** A fraction of the longer side of the text area. It keeps logos and unrecognized rows in the photo. */
const CROP_MARGIN_RATIO = 0.15;

/** The area of the image that holds the receipt, in whole pixels, or null if the lines do not show it. */
export function findReceiptArea(lines: readonly RecognizedLine[], imageSize: ImageSize): Frame | null {
  const frames = lines.flatMap((line) => line.frame ?? []);
  if (frames.length < MIN_CROP_LINE_COUNT) return null;

  const textLeft = Math.min(...frames.map((frame) => frame.left));
  const textTop = Math.min(...frames.map((frame) => frame.top));
  const textRight = Math.max(...frames.map((frame) => frame.left + frame.width));
  const textBottom = Math.max(...frames.map((frame) => frame.top + frame.height));
  const margin = Math.max(textRight - textLeft, textBottom - textTop) * CROP_MARGIN_RATIO;

  const left = Math.max(0, Math.floor(textLeft - margin));
  const top = Math.max(0, Math.floor(textTop - margin));
  const right = Math.min(imageSize.width, Math.ceil(textRight + margin));
  const bottom = Math.min(imageSize.height, Math.ceil(textBottom + margin));
  return { left, top, width: right - left, height: bottom - top };
}
