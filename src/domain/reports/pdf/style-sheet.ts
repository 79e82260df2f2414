import type { PageFormat } from './page-format';

/** The dimensions that both the style sheet and the pagination use, in points. */
export const METRICS = {
  fontSize: 8.5,
  lineHeight: 10.5,
  cellPaddingX: 3,
  /** A row's top and bottom padding, and its border. */
  rowSpacing: 5.25,
  pageHeaderHeight: 18,
  titleHeight: 48,
  headingHeight: 33,
  noteSpacing: 4.5,
};

const BORDER_WIDTH_PT = 0.75;

/** Leaves room for a misestimated line, and for WebKit, which lays out 1.25 px a point instead of 1.33. */
const USABLE_HEIGHT_RATIO = 0.93;

/** The area of a page below its header. */
export function getContentSize({ widthPt, heightPt, marginPt }: PageFormat) {
  return {
    widthPt: widthPt - 2 * marginPt,
    heightPt: Math.floor((heightPt - 2 * marginPt) * USABLE_HEIGHT_RATIO) - METRICS.pageHeaderHeight,
  };
}

/** Uses no background colours, which print engines omit by default. */
export function renderStyleSheet(page: PageFormat): string {
  const content = getContentSize(page);
  const photoHeightPt = content.heightPt - METRICS.headingHeight - 4 * METRICS.lineHeight;
  return `
    @page { size: ${page.widthPt}pt ${page.heightPt}pt; margin: ${page.marginPt}pt; }
    * { box-sizing: border-box; margin: 0; }
    body {
      width: ${content.widthPt}pt; color: #151917; -webkit-text-size-adjust: none;
      font: ${METRICS.fontSize}pt/${METRICS.lineHeight}pt Helvetica, Arial, Roboto, sans-serif;
    }
    section + section { break-before: page; }
    header { display: flex; justify-content: space-between; height: ${METRICS.pageHeaderHeight}pt; color: #545c58; }
    h1 { height: ${METRICS.titleHeight}pt; padding-top: 6pt; font-size: 20pt; line-height: 24pt; color: #0b5d3b; }
    h1 small { display: block; font-size: 11pt; line-height: 18pt; font-weight: normal; color: #151917; }
    h2 { height: ${METRICS.headingHeight}pt; padding-top: 15pt; font-size: 11pt; line-height: 15pt; color: #0b5d3b; }
    p { padding-top: ${METRICS.noteSpacing}pt; color: #545c58; }
    p.warning { color: #9a1f18; }
    header, h1, h2, p { padding-left: ${METRICS.cellPaddingX}pt; padding-right: ${METRICS.cellPaddingX}pt; }

    table { width: 100%; table-layout: fixed; border-spacing: 0; }
    tr { break-inside: avoid; }
    th, td {
      padding: ${(METRICS.rowSpacing - BORDER_WIDTH_PT) / 2}pt ${METRICS.cellPaddingX}pt;
      border-bottom: ${BORDER_WIDTH_PT}pt solid #dee2df;
      text-align: left; vertical-align: top; white-space: pre-line; overflow-wrap: anywhere;
    }
    th { border-color: #151917; vertical-align: bottom; }
    tfoot td { border-color: #151917; font-weight: bold; }
    .number { text-align: right; }

    .photos { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 12pt; padding: 0 ${METRICS.cellPaddingX}pt; }
    figcaption { padding-bottom: 6pt; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
    img { display: block; max-width: 100%; max-height: ${photoHeightPt}pt; }`;
}
