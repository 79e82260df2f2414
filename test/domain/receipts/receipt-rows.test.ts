import fc from 'fast-check';
import { buildReceiptRows } from '../../../src/domain/receipts/receipt-rows';

const PRINTED_ROWS = ['PUMP 4', 'LITRES 36.13', 'PRICE 1.500', 'NET 45.17', 'VAT 9.03', 'TOTAL 54.20'];

/** Lays the labels and the values out as two blocks 400 px apart, on a page rotated by `tiltDegrees`. */
function createLines(tiltDegrees) {
  const radians = (tiltDegrees * Math.PI) / 180;
  const rotatePoint = (x, y) => ({
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  });
  return [0, 1].flatMap((columnIndex) =>
    PRINTED_ROWS.map((row, rowIndex) => {
      const [left, top] = [columnIndex * 400, rowIndex * 30];
      const [right, bottom] = [left + 90, top + 22];
      const cornerPoints = [
        rotatePoint(left, top),
        rotatePoint(right, top),
        rotatePoint(right, bottom),
        rotatePoint(left, bottom),
      ];
      return { text: row.split(' ')[columnIndex], cornerPoints, frame: getBoundingFrame(cornerPoints) };
    }),
  );
}

function getBoundingFrame(points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

test.each([0, 4, -12, 30, 90, 180])('joins each label with its value at a tilt of %d°', (tiltDegrees) => {
  expect(buildReceiptRows(createLines(tiltDegrees))).toEqual(PRINTED_ROWS);
});

test.each([0, 3, -3])('joins frames without corner points at a tilt of %d°', (tiltDegrees) => {
  const lines = createLines(tiltDegrees).map(({ text, frame }) => ({ text, frame }));

  expect(buildReceiptRows(lines)).toEqual(PRINTED_ROWS);
});

test('keeps stacked lines apart although their frames overlap', () => {
  const lines = [
    { text: 'TOTAL', frame: { left: 0, top: 10, width: 90, height: 30 } },
    { text: 'VAT', frame: { left: 0, top: 0, width: 90, height: 30 } },
  ];

  expect(buildReceiptRows(lines)).toEqual(['VAT', 'TOTAL']);
});

test('keeps lines without a position in their order', () => {
  expect(buildReceiptRows([{ text: 'TOTAL 54.20' }, { text: '36.13 L' }])).toEqual([
    'TOTAL 54.20',
    '36.13 L',
  ]);
});

test('drops blank lines', () => {
  expect(buildReceiptRows([{ text: ' ' }])).toEqual([]);
});

test('keeps every line exactly once, whatever its frame', () => {
  const arbitraryLength = fc.nat(300);
  const arbitraryFrames = fc.array(
    fc.record({
      left: arbitraryLength,
      top: arbitraryLength,
      width: arbitraryLength,
      height: arbitraryLength,
    }),
  );

  const property = fc.property(arbitraryFrames, (frames) => {
    const lines = frames.map((frame, index) => ({ text: `line${index}`, frame }));
    const words = buildReceiptRows(lines).flatMap((row) => row.split(' '));
    expect(words.sort()).toEqual(lines.map(({ text }) => text).sort());
  });

  fc.assert(property, { seed: 20250630 });
});
