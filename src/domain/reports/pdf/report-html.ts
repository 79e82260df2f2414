import type { CalendarDate } from '../../calendar-date';
import { createFormatter } from '../../formatter';
import { PURPOSE_LABELS } from '../../trips/trip';
import type { Report } from '../report';
import { layOutEmissions } from './emissions-table';
import { layOutExpenses, layOutTrips } from './log-tables';
import type { PageFormat } from './page-format';
import { paginateTables } from './paginate';
import { layOutRateBands } from './rate-band-table';
import { renderReceiptPages, type ReceiptPhoto } from './receipt-pages';
import { getContentSize, METRICS, renderStyleSheet } from './style-sheet';
import { layOutSummary } from './summary-table';
import { layOutVehicleUsage } from './vehicle-table';

interface HtmlOptions {
  pageFormat: PageFormat;
  photos: readonly ReceiptPhoto[];
  today: CalendarDate;
}

/** Returns a document with one `section` per printed page. It refers to no outside resource. */
export function renderReportHtml(report: Report, { pageFormat, photos, today }: HtmlOptions): string {
  const { filter, region } = report;
  const formatter = createFormatter({
    ...region,
    languageTag: region.country === 'US' ? 'en-US' : 'en-GB',
    getUtcOffsetMinutes: () => 0,
  });
  const { widthPt, heightPt } = getContentSize(pageFormat);
  const summaryTables = [
    layOutSummary(report, widthPt),
    layOutRateBands(report, widthPt),
    layOutVehicleUsage(report, widthPt),
  ];
  const detailTables = [
    layOutTrips(report, widthPt),
    layOutExpenses(report, widthPt),
    layOutEmissions(report, formatter, widthPt),
  ];
  const pages = [
    ...paginateTables(summaryTables, heightPt, heightPt - METRICS.titleHeight),
    ...paginateTables(detailTables, heightPt),
    ...renderReceiptPages(photos),
  ];

  const title = filter.purpose
    ? `${PURPOSE_LABELS[filter.purpose]} mileage and expenses`
    : 'Mileage and expenses';
  const period = `${formatter.formatDate(filter.startDate)} to ${formatter.formatDate(filter.endDate)}`;
  const creation = `Created ${formatter.formatDate(today)}`;
  const sections = pages.map((content, pageIndex) => {
    const pageNumber = `<span>${creation} · Page ${pageIndex + 1} of ${pages.length}</span>`;
    const header =
      pageIndex === 0
        ? `<header><span>Fuel Route Planner</span>${pageNumber}</header><h1>${title}<small>${period}</small></h1>`
        : `<header><span>${title} · ${period}</span>${pageNumber}</header>`;
    return `<section>${header}${content}</section>`;
  });

  const head = `<meta charset="utf-8"><title>${title}, ${period}</title><style>${renderStyleSheet(pageFormat)}</style>`;
  return `<!DOCTYPE html><html lang="en"><head>${head}</head><body>${sections.join('')}</body></html>`;
}
