import { escapeHtml } from './print-format';
import { METRICS } from './style-sheet';
import { estimateLineCount, estimateWidthEm } from './text-size';

export interface Column<Row> {
  heading: string;
  /** The column's share of the width that the others leave. Without it, the column fits its text. */
  flex?: number;
  isNumeric?: boolean;
  isHidden?: boolean;
  getCell: (row: Row, rowIndex: number) => string | null;
  total?: string;
}

interface TableDefinition<Row> {
  title: string;
  rows: readonly Row[];
  columns: Column<Row>[];
  /** Added to the width of each column that fits its text. */
  columnGapPt?: number;
  /** Printed below the table, in red. */
  warnings?: string[];
  notes?: string[];
}

interface MeasuredColumn {
  heading: string;
  total: string;
  /** 0 for a column that fits its text. */
  flex: number;
  isNumeric: boolean;
  texts: string[];
  widthPt: number;
}

export interface Block {
  html: string;
  heightPt: number;
}

/** A table in pieces that pagination can distribute over pages. */
export interface TableLayout {
  title: string;
  header: Block;
  rows: Block[];
  totals: Block;
  notes: Block[];
}

const EMPTY_BLOCK: Block = { html: '', heightPt: 0 };
const DEFAULT_COLUMN_GAP_PT = 16;
const CELL_PADDING_PT = 2 * METRICS.cellPaddingX;

/** Headings and totals are bold, which is up to this much wider. */
const BOLD_WIDTH_RATIO = 1.08;

function estimateHeightPt(text: string, widthPt: number): number {
  return estimateLineCount(text, (widthPt - CELL_PADDING_PT) / METRICS.fontSize) * METRICS.lineHeight;
}

function estimateFittedWidthPt(texts: readonly string[]): number {
  const distinctTexts = [...new Set(texts)];
  // All digits are equally wide, so a column of figures has only a few distinct lines to measure.
  const lines = new Set(distinctTexts.join('\n').replace(/\d/g, '0').split('\n'));
  const widthEm = [...lines].reduce((maximum, line) => Math.max(maximum, estimateWidthEm(line)), 0);
  return widthEm * BOLD_WIDTH_RATIO * METRICS.fontSize + CELL_PADDING_PT;
}

function measureColumns<Row>(
  { rows, columns, columnGapPt = DEFAULT_COLUMN_GAP_PT }: TableDefinition<Row>,
  tableWidthPt: number,
): MeasuredColumn[] {
  const visibleColumns = columns
    .filter((column) => !column.isHidden)
    .map(({ heading, total = '', flex = 0, isNumeric = false, getCell }) => {
      const texts = rows.map((row, rowIndex) => getCell(row, rowIndex) ?? '');
      const widthPt = flex > 0 ? 0 : estimateFittedWidthPt([heading, total, ...texts]) + columnGapPt;
      return { heading, total, flex, isNumeric, texts, widthPt };
    });
  const freeWidthPt = visibleColumns.reduce((free, column) => free - column.widthPt, tableWidthPt);
  const totalFlex = visibleColumns.reduce((total, column) => total + column.flex, 0);
  return visibleColumns.map((column) => ({
    ...column,
    widthPt: column.widthPt + (freeWidthPt * column.flex) / totalFlex,
  }));
}

function renderColumn({ heading, total, flex, isNumeric, texts, widthPt }: MeasuredColumn) {
  const classAttribute = isNumeric ? ' class="number"' : '';
  // Most cells of a log repeat an earlier one: dates, vehicles, locations and reasons.
  const cellCache = new Map<string, Block>();

  function renderCell(text: string): Block {
    const cachedCell = cellCache.get(text);
    if (cachedCell) return cachedCell;

    const isOneLine = flex === 0 && !text.includes('\n');
    const cell = {
      html: `<td${classAttribute}>${escapeHtml(text)}</td>`,
      heightPt: isOneLine ? METRICS.lineHeight : estimateHeightPt(text, widthPt),
    };
    cellCache.set(text, cell);
    return cell;
  }

  return {
    heading: {
      html: `<th${classAttribute} style="width: ${widthPt.toFixed(1)}pt">${escapeHtml(heading)}</th>`,
      heightPt: estimateHeightPt(heading, widthPt),
    },
    cells: texts.map(renderCell),
    total: renderCell(total),
  };
}

function renderRow(cells: readonly Block[]): Block {
  let html = '';
  let heightPt = 0;
  for (const cell of cells) {
    html += cell.html;
    heightPt = Math.max(heightPt, cell.heightPt);
  }
  return { html: `<tr>${html}</tr>`, heightPt: heightPt + METRICS.rowSpacing };
}

function renderNote(text: string, className: string, widthPt: number): Block {
  return {
    html: `<p class="${className}">${escapeHtml(text)}</p>`,
    heightPt: estimateHeightPt(text, widthPt) + METRICS.noteSpacing,
  };
}

/** Escapes every cell and note, so a definition holds plain text only. */
export function layOutTable<Row>(table: TableDefinition<Row>, widthPt: number): TableLayout {
  const { title, rows, warnings = [], notes = [] } = table;
  const columns = measureColumns(table, widthPt).map(renderColumn);
  const hasTotals = table.columns.some((column) => column.total !== undefined);

  return {
    title,
    header: renderRow(columns.map((column) => column.heading)),
    rows: rows.map((_, rowIndex) =>
      renderRow(columns.map((column) => column.cells[rowIndex] ?? EMPTY_BLOCK)),
    ),
    totals: hasTotals ? renderRow(columns.map((column) => column.total)) : EMPTY_BLOCK,
    notes: [
      ...warnings.map((text) => renderNote(text, 'warning', widthPt)),
      ...notes.map((text) => renderNote(text, 'note', widthPt)),
    ],
  };
}
