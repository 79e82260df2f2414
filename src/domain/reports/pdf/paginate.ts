/**
 * WebKit, which prints on iOS, neither repeats a table's header on a new page nor keeps a row whole. So
 * the rows are distributed over pages here, by their estimated heights, and each page gets its own table.
 */
import { escapeHtml } from './print-format';
import { METRICS } from './style-sheet';
import type { Block, TableLayout } from './table';

/** The rows of one table that are on one page. */
interface TablePart {
  table: TableLayout;
  rows: Block[];
}

function joinHtml(blocks: readonly Block[]): string {
  return blocks.map((block) => block.html).join('');
}

function renderTablePart({ table, rows }: TablePart): string {
  const title = rows[0] === table.rows[0] ? table.title : `${table.title} (continued)`;
  const start = `<h2>${escapeHtml(title)}</h2><table><thead>${table.header.html}</thead><tbody>${joinHtml(rows)}</tbody>`;
  const isLastPart = rows.at(-1) === table.rows.at(-1);
  return isLastPart
    ? `${start}<tfoot>${table.totals.html}</tfoot></table>${joinHtml(table.notes)}`
    : `${start}</table>`;
}

/** Returns the HTML of each page. A table with no rows is left out. */
export function paginateTables(
  tables: readonly TableLayout[],
  pageHeightPt: number,
  firstPageHeightPt = pageHeightPt,
): string[] {
  const pages: TablePart[][] = [];
  let freeHeightPt = 0;

  for (const table of tables) {
    const startHeightPt = METRICS.headingHeight + table.header.heightPt;
    const endHeightPt = [table.totals, ...table.notes].reduce((total, block) => total + block.heightPt, 0);
    let part: TablePart | null = null;

    for (const row of table.rows) {
      // The totals and notes stay on the page of the last row.
      const rowHeightPt = row.heightPt + (row === table.rows.at(-1) ? endHeightPt : 0);
      if (rowHeightPt + (part ? 0 : startHeightPt) > freeHeightPt) {
        freeHeightPt = pages.length === 0 ? firstPageHeightPt : pageHeightPt;
        pages.push([]);
        part = null;
      }
      if (!part) {
        part = { table, rows: [] };
        pages.at(-1)?.push(part);
        freeHeightPt -= startHeightPt;
      }
      part.rows.push(row);
      freeHeightPt -= rowHeightPt;
    }
  }
  return pages.map((parts) => parts.map(renderTablePart).join(''));
}
