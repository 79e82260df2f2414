import { findReceiptArea } from '../../../src/domain/expenses/receipt-scan';

/** Eight lines span 600 × 1,000 pixels. */
function buildLines({ left, top, lineCount = 8 }) {
  return Array.from({ length: lineCount }, (_, index) => ({
    text: 'TEXT',
    frame: { left, top: top + index * 130, width: 600, height: 90 },
  }));
}

test('surrounds the text with 15% of its longer side, in whole pixels', () => {
  const area = findReceiptArea(buildLines({ left: 700.5, top: 1000 }), { width: 2000, height: 3000 });

  expect(area).toEqual({ left: 550, top: 850, width: 901, height: 1300 });
});

test('stays inside the image', () => {
  const area = findReceiptArea(buildLines({ left: -5, top: 20 }), { width: 640, height: 1100 });

  expect(area).toEqual({ left: 0, top: 0, width: 640, height: 1100 });
});

test('finds no area from seven lines', () => {
  expect(
    findReceiptArea(buildLines({ left: 700, top: 1000, lineCount: 7 }), { width: 2000, height: 3000 }),
  ).toBeNull();
});
