/** In points of 1/72 inch. expo-print takes whole numbers on Android. */
export interface PageFormat {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

const A4_LANDSCAPE: PageFormat = { widthPt: 842, heightPt: 595, marginPt: 36 };
const LETTER_LANDSCAPE: PageFormat = { widthPt: 792, heightPt: 612, marginPt: 36 };

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageFormat(country: string): PageFormat {
  return LETTER_COUNTRIES.includes(country) ? LETTER_LANDSCAPE : A4_LANDSCAPE;
}
