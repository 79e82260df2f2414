import type { ReportExpense } from '../report-rows';
import { escapeHtml, formatRowMoney } from './print-format';

export interface ReceiptPhoto {
  /** The index in `Report.expenses`. */
  expenseIndex: number;
  expense: ReportExpense;
  /** A JPEG, or null if the file could not be read. */
  base64: string | null;
}

const PHOTOS_PER_PAGE = 3;

function renderPhoto({ expenseIndex, expense, base64 }: ReceiptPhoto): string {
  const title = escapeHtml(`No. ${expenseIndex + 1} · ${expense.date} · ${formatRowMoney(expense.amount)}`);
  const image =
    base64 === null
      ? '<p class="warning">The photo could not be read.</p>'
      : `<img src="data:image/jpeg;base64,${base64}">`;
  return `<figure><figcaption><b>${title}</b><br>${escapeHtml(expense.station ?? expense.vehicleName)}</figcaption>${image}</figure>`;
}

export function renderReceiptPages(photos: readonly ReceiptPhoto[]): string[] {
  return Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_PAGE) }, (_, pageIndex) => {
    const pagePhotos = photos.slice(pageIndex * PHOTOS_PER_PAGE, (pageIndex + 1) * PHOTOS_PER_PAGE);
    return `<h2>Receipts</h2><div class="photos">${pagePhotos.map(renderPhoto).join('')}</div>`;
  });
}
