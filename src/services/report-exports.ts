import { strToU8 } from 'fflate';
import { formatExpensesCsv, formatTripsCsv } from '../domain/reports/csv';
import { getPageFormat } from '../domain/reports/pdf/page-format';
import type { ReceiptPhoto } from '../domain/reports/pdf/receipt-pages';
import { renderReportHtml } from '../domain/reports/pdf/report-html';
import type { Report } from '../domain/reports/report';
import { MAX_HTML_BYTES } from '../ports/printer';
import { EXPORT_DIRECTORY } from './export-directory';
import { getToday } from './local-time';
import type { ServiceContext } from './service-context';

type PdfExportResult = { kind: 'shared' } | { kind: 'too-large' };

/** `exports/business-trips-2026-03-01-to-2026-03-31.csv` */
function getExportPath({ filter }: Report, contentName: string, extension: string): string {
  return `${EXPORT_DIRECTORY}/${filter.purpose ?? 'all'}-${contentName}-${filter.startDate}-to-${filter.endDate}.${extension}`;
}

export function createReportExports({ ports, reportError }: ServiceContext) {
  const { cacheFiles, documentFiles, printer, sharing } = ports;

  async function shareCsv(path: string, csv: string): Promise<void> {
    cacheFiles.writeFile(path, csv);
    await sharing.shareFile(cacheFiles.getUri(path), 'csv');
  }

  /** Returns null for an unreadable photo, which must not block the report. */
  async function encodePhoto(photoPath: string): Promise<string | null> {
    try {
      return await printer.encodePhoto(documentFiles.getUri(photoPath));
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  /** Decodes one photo at a time to bound memory. Returns null as soon as they exceed `MAX_HTML_BYTES`. */
  async function loadPhotos({ expenses }: Report): Promise<ReceiptPhoto[] | null> {
    const photos: ReceiptPhoto[] = [];
    let byteCount = 0;
    for (const [expenseIndex, expense] of expenses.entries()) {
      if (expense.photoPath === null) continue;
      const base64 = await encodePhoto(expense.photoPath);
      byteCount += base64?.length ?? 0;
      if (byteCount > MAX_HTML_BYTES) return null;
      photos.push({ expenseIndex, expense, base64 });
    }
    return photos;
  }

  async function exportPdf(
    report: Report,
    { includesPhotos }: { includesPhotos: boolean },
  ): Promise<PdfExportResult> {
    const photos = includesPhotos ? await loadPhotos(report) : [];
    if (!photos) return { kind: 'too-large' };
    const pageFormat = getPageFormat(report.region.country);
    const html = renderReportHtml(report, { pageFormat, photos, today: getToday(ports.clock) });
    if (strToU8(html).length > MAX_HTML_BYTES) return { kind: 'too-large' };

    const path = getExportPath(report, 'mileage', 'pdf');
    await cacheFiles.importFile(await printer.printToPdf(html, pageFormat), path);
    await sharing.shareFile(cacheFiles.getUri(path), 'pdf');
    return { kind: 'shared' };
  }

  return {
    exportTripsCsv: (report: Report) =>
      shareCsv(getExportPath(report, 'trips', 'csv'), formatTripsCsv(report)),
    exportExpensesCsv: (report: Report) =>
      shareCsv(getExportPath(report, 'expenses', 'csv'), formatExpensesCsv(report)),
    exportPdf,
  };
}
