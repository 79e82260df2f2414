/** Draws text as a dot-matrix printer would, so that a fake photo always matches its recognized lines. */
import type { RecognizedLine } from '../../src/domain/receipts/receipt-rows';
import { encodeDataUri } from './data-uri';

const CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ.,:/-*';
/** One glyph for each of `CHARACTERS`: five columns as hexadecimal bytes, whose lowest bit is the top dot. */
const GLYPHS = `
  3e5149453e 00427f4000 4261514946 2141454b31 1814127f10 2745454539 3c4a494930 0171090503 3649494936
  064949291e 7e1111117e 7f49494936 3e41414122 7f4141221c 7f49494941 7f09090901 3e4149497a 7f0808087f
  00417f4100 2040413f01 7f08142241 7f40404040 7f020c027f 7f0408107f 3e4141413e 7f09090906 3e4151215e
  7f09192946 4649494931 01017f0101 3f4040403f 1f2040201f 3f4038403f 6314081463 0708700807 6151494543
  0060600000 0050300000 0036360000 2010080402 0808080808 14083e0814`
  .trim()
  .split(/\s+/);

const DOT_PX = 3;
const GLYPH_WIDTH_PX = 5 * DOT_PX;
const GLYPH_HEIGHT_PX = 7 * DOT_PX;
const CELL_WIDTH_PX = 6 * DOT_PX;
const ROW_HEIGHT_PX = 13 * DOT_PX;
const MARGIN_PX = 12 * DOT_PX;

/** The BMP file header, a BITMAPINFOHEADER and a palette of two colours. */
const BMP_HEADER_BYTES = 62;
const PAPER_RGB = 0xf7f3e8;

/** A blank BMP file with one bit a pixel. */
function createBitmap(width: number, height: number) {
  const rowBytes = Math.ceil(width / 32) * 4;
  const bytes = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, 40, true); // BITMAPINFOHEADER size
  header.setInt32(18, width, true);
  header.setInt32(22, -height, true); // Negative for top-down rows
  header.setUint16(26, 1, true); // Plane count
  header.setUint16(28, 1, true); // Bits per pixel
  header.setUint32(54, PAPER_RGB, true);

  function setPixel(x: number, y: number) {
    const index = BMP_HEADER_BYTES + y * rowBytes + Math.floor(x / 8);
    bytes[index] = (bytes[index] ?? 0) | (0x80 >> (x % 8));
  }
  return { bytes, setPixel };
}

function drawCharacter(
  bitmap: ReturnType<typeof createBitmap>,
  character: string,
  left: number,
  top: number,
) {
  const glyph = GLYPHS[CHARACTERS.indexOf(character.toUpperCase())];
  if (!glyph) return;
  for (let x = 0; x < GLYPH_WIDTH_PX; x += 1) {
    const offset = 2 * Math.floor(x / DOT_PX);
    const columnBits = parseInt(glyph.slice(offset, offset + 2), 16);
    for (let y = 0; y < GLYPH_HEIGHT_PX; y += 1) {
      if (columnBits & (1 << Math.floor(y / DOT_PX))) bitmap.setPixel(left + x, top + y);
    }
  }
}

/** Like ML Kit, this gives separate lines for the parts of a row that two or more spaces divide. */
function layOutRow(row: string, rowIndex: number) {
  return [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
    text,
    frame: {
      left: MARGIN_PX + index * CELL_WIDTH_PX,
      top: MARGIN_PX + rowIndex * ROW_HEIGHT_PX,
      width: text.length * CELL_WIDTH_PX,
      height: GLYPH_HEIGHT_PX,
    },
  })) satisfies RecognizedLine[];
}

export function drawReceipt(receiptText: string) {
  const rows = receiptText.split('\n');
  const width = 2 * MARGIN_PX + Math.max(...rows.map((row) => row.length)) * CELL_WIDTH_PX;
  const height = 2 * MARGIN_PX + rows.length * ROW_HEIGHT_PX;
  const lines = rows.flatMap(layOutRow);
  const bitmap = createBitmap(width, height);
  for (const { text, frame } of lines) {
    [...text].forEach((character, index) =>
      drawCharacter(bitmap, character, frame.left + index * CELL_WIDTH_PX, frame.top),
    );
  }
  return { uri: encodeDataUri('receipt.bmp', bitmap.bytes), width, height, lines };
}
