import { estimateLineCount } from './line-count';
import { escapeHtml } from './print-format';
import { METRICS } from './style-sheet';

export interface Column<Row> {
  heading: string;
  /** The columns with no width share the rest of the page equally. */
  widthPt?: number;
  isNumeric?: boolean;
  isHidden?: boolean;
  getCell: (row: Row, rowIndex: number) => string | null;
  total?: string;
}

interface TableDefinition<Row> {
  title: string;
  rows: readonly Row[];
  columns: Column<Row>[];
  /** Printed below the table, in red. */
  warnings?: string[];
  notes?: string[];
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

/** Bold text is about this much wider. */
const BOLD_WIDTH_RATIO = 1.08;

function createCellRenderer(widthPt: number, isNumeric = false) {
  const lineWidthEm = (widthPt - 2 * METRICS.cellPaddingX) / METRICS.fontSize;
  const classAttribute = isNumeric ? ' class="number"' : '';
  // Most cells of a log repeat an earlier one: dates, vehicles, places and reasons.
  const cellCache = new Map<string, Block>();

  return {
    renderHeading: (text: string): Block => ({
      html: `<th${classAttribute} style="width: ${widthPt.toFixed(1)}pt">${escapeHtml(text)}</th>`,
      heightPt: estimateLineCount(text, lineWidthEm / BOLD_WIDTH_RATIO) * METRICS.lineHeight,
    }),
    renderCell: (text: string): Block => {
      const cell = cellCache.get(text) ?? {
        html: `<td${classAttribute}>${escapeHtml(text)}</td>`,
        heightPt: estimateLineCount(text, lineWidthEm) * METRICS.lineHeight,
      };
      cellCache.set(text, cell);
      return cell;
    },
  };
}

function renderRow(cells: Block[]): Block {
  return {
    html: `<tr>${cells.map((cell) => cell.html).join('')}</tr>`,
    heightPt: Math.max(...cells.map((cell) => cell.heightPt)) + METRICS.rowSpacing,
  };
}

function renderNote(text: string, className: string, widthPt: number): Block {
  const lineCount = estimateLineCount(text, (widthPt - 2 * METRICS.cellPaddingX) / METRICS.fontSize);
  return {
    html: `<p class="${className}">${escapeHtml(text)}</p>`,
    heightPt: lineCount * METRICS.lineHeight + METRICS.noteSpacing,
  };
}

/** Escapes every cell and note, so a definition holds plain text only. */
export function layOutTable<Row>(table: TableDefinition<Row>, widthPt: number): TableLayout {
  const { title, rows, warnings = [], notes = [] } = table;
  const visibleColumns = table.columns.filter((column) => !column.isHidden);
  const fixedWidthPt = visibleColumns.reduce((total, column) => total + (column.widthPt ?? 0), 0);
  const sharedWidthPt = (widthPt - fixedWidthPt) / visibleColumns.filter((column) => !column.widthPt).length;
  const columns = visibleColumns.map((column) => ({
    ...column,
    ...createCellRenderer(column.widthPt ?? sharedWidthPt, column.isNumeric),
  }));
  const hasTotals = columns.some((column) => column.total !== undefined);

  return {
    title,
    header: renderRow(columns.map((column) => column.renderHeading(column.heading))),
    rows: rows.map((row, rowIndex) =>
      renderRow(columns.map((column) => column.renderCell(column.getCell(row, rowIndex) ?? ''))),
    ),
    totals: hasTotals
      ? renderRow(columns.map((column) => column.renderCell(column.total ?? '')))
      : EMPTY_BLOCK,
    notes: [
      ...warnings.map((text) => renderNote(text, 'warning', widthPt)),
      ...notes.map((text) => renderNote(text, 'note', widthPt)),
    ],
  };
}
