import { strToU8 } from 'fflate';
import type { PageFormat } from '../../src/domain/reports/pdf/page-format';
import type { Printer } from '../../src/ports/printer';
import { decodeDataUri, encodeBase64, encodeDataUri } from './data-uri';

interface FakePrinter extends Printer {
  printedDocuments: { html: string; pageFormat: PageFormat }[];
}

const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 842 595]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

/** Every PDF is one blank page. In a browser, the HTML opens in a new tab, which can print it. */
export function createFakePrinter(): FakePrinter {
  const printedDocuments: FakePrinter['printedDocuments'] = [];
  return {
    printedDocuments,
    async printToPdf(html, pageFormat) {
      printedDocuments.push({ html, pageFormat });
      if (typeof document !== 'undefined')
        window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
      return encodeDataUri('printed.pdf', strToU8(BLANK_PDF));
    },
    async encodePhoto(uri) {
      const { name, bytes } = decodeDataUri(uri);
      if (bytes.length === 0) throw new Error(`No image data in file ${name}`);
      return encodeBase64(bytes);
    },
    clearCache() {
      printedDocuments.length = 0;
    },
  };
}
