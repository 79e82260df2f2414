import type { PageFormat } from '../domain/reports/pdf/page-format';

/** Android's WebView loads the HTML as a base64 data URL, and drops one of more than 20 MiB with no error. */
export const MAX_HTML_BYTES = 15_000_000;

export interface Printer {
  /** Returns the URI of a temporary PDF file. `html` must hold its images as data URIs. */
  printToPdf(html: string, pageFormat: PageFormat): Promise<string>;
  /** Returns the photo at `uri` as a base64 JPEG that is reduced to print size. */
  encodePhoto(uri: string): Promise<string>;
  /** Deletes the temporary PDF files that were never moved. */
  clearCache(): void;
}
