import type { VolumeUnit } from '../../units';
import { compileKeywords, splitList } from '../text/keywords';

export interface CountryConventions {
  country: string;
  /** Where the order is `mixed`, each till has its own. */
  dateOrder: 'day-first' | 'month-first' | 'mixed';
  volumeUnit: VolumeUnit;
  volumeDecimalCount: number;
  /** A wide range per `volumeUnit`, in local currency. It ranks candidates; arithmetic takes precedence. */
  typicalPrice: { min: number; max: number };
  /** The lowest octane number of each grade: AKI in North America, RON elsewhere. */
  minOctane: { regular: number; midgrade?: number; premium: number };
}

export const DEFAULT_CONVENTIONS: Omit<CountryConventions, 'country'> = {
  dateOrder: 'day-first',
  volumeUnit: 'L',
  volumeDecimalCount: 2,
  typicalPrice: { min: 0.5, max: 4 },
  minOctane: { regular: 91, premium: 97 },
};

const NORTH_AMERICA = { volumeDecimalCount: 3, minOctane: { regular: 85, midgrade: 89, premium: 91 } };
const PACIFIC = { minOctane: { regular: 91, premium: 95 } };

/** How each country differs from `DEFAULT_CONVENTIONS`. */
export const CONVENTIONS_BY_COUNTRY: Record<string, Partial<CountryConventions>> = {
  US: { ...NORTH_AMERICA, dateOrder: 'month-first', volumeUnit: 'gal', typicalPrice: { min: 1, max: 9 } },
  CA: { ...NORTH_AMERICA, dateOrder: 'mixed' },
  MX: { ...NORTH_AMERICA, typicalPrice: { min: 12, max: 35 } },
  AU: PACIFIC,
  NZ: PACIFIC,
  PH: { ...PACIFIC, dateOrder: 'month-first', volumeDecimalCount: 3, typicalPrice: { min: 25, max: 120 } },
  MY: { volumeDecimalCount: 3, typicalPrice: { min: 1, max: 6 } },
  ZA: { typicalPrice: { min: 8, max: 35 } },
  IN: { typicalPrice: { min: 50, max: 140 } },
};

const US_STATES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';
const US_STATE_AND_ZIP_CODE = `[A-Z],? (?:${US_STATES}) \\d{5}(?!\\d)`;

const EURO_COUNTRIES = 'DE, FR, ES, IT, AT, BE, NL, LU, PT, FI, GR, HR, SI, SK, EE, LV, LT';

/** Outweighs the home country by itself. */
const STRONG = 2;
/** Outweighs the home country only together with other evidence. */
const WEAK = 1;

function defineEvidence(countries: string, weight: number, pattern: RegExp) {
  return { countries: splitList(countries), weight, pattern };
}

/** Text that shows where a receipt was printed. */
export const COUNTRY_EVIDENCE = [
  defineEvidence('US', STRONG, compileKeywords('gal, gallon, gallons, ppg, price/g')),
  // State and ZIP code: "DAYTON, OH 45402"
  defineEvidence('US', WEAK, new RegExp(US_STATE_AND_ZIP_CODE)),
  // "$54.20", "54,20 $"
  defineEvidence('US, CA, AU, NZ, MX, SG', WEAK, /\$ ?\d{1,4}\.\d\d|\d,\d\d ?\$/),
  // Telephone number: "(555) 010-0199"
  defineEvidence('US, CA', WEAK, /(?:\(\d{3}\) ?|\b\d{3}-)\d{3}-\d{4}\b/),
  // "TAX", "7:41 PM"
  defineEvidence('US, CA, AU, NZ, MX, SG, MY, PH, IN, ZA', WEAK, /\bTAX\b|:\d\d ?[AP]M\b/),
  defineEvidence('CA', STRONG, compileKeywords('hst, tps, tvq, interac, canada, québec')),
  // Postal code: "K1A 0B1"
  defineEvidence('CA', WEAK, /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/),
  // "£54.20"
  defineEvidence('GB', STRONG, /£ ?\d{1,4}\.\d\d|\bGBP\b/),
  // Postcode: "LS1 4AP"
  defineEvidence('GB', WEAK, /\b[A-Z]{1,2}\d{1,2} \d[A-Z]{2}\b/),
  defineEvidence('GB, IE, MT, CY, ZA, PH', WEAK, compileKeywords('vat')),
  defineEvidence('AU', STRONG, compileKeywords('a.b.n, aud, nsw, qld')),
  defineEvidence('AU, NZ, CA, MY, SG, IN', WEAK, compileKeywords('gst')),
  defineEvidence('MY', STRONG, compileKeywords('sdn bhd, malaysia, myr')),
  // "RM 54.20"
  defineEvidence('MY', WEAK, /\bRM ?\d{1,4}\.\d\d/),
  defineEvidence('MX', STRONG, compileKeywords('r.f.c, pemex, mxn, s.a de c.v, ieps')),
  defineEvidence('CH', STRONG, compileKeywords('chf, twint')),
  defineEvidence(`${EURO_COUNTRIES}, IE, MT, CY`, STRONG, compileKeywords('eur, euros')),
  // Weak, because "$" is misread as "€", and "EURO" is part of product names.
  defineEvidence(`${EURO_COUNTRIES}, IE, MT, CY`, WEAK, /€|\bEURO\b/),
  // Decimal comma: "54,20"
  defineEvidence(`${EURO_COUNTRIES}, CA`, WEAK, /\d,\d\d(?!\d)/),
  defineEvidence('DE, AT, CH', STRONG, compileKeywords('mwst, betrag, summe, datum, tankstelle, quittung')),
  defineEvidence('FR, BE, LU, CH, CA', STRONG, compileKeywords('tva, ttc, montant, merci, pompe, prix')),
  defineEvidence('ES, IT, PT, MX', WEAK, compileKeywords('i.v.a')),
  defineEvidence('ES, MX', STRONG, compileKeywords('importe, factura, litros, precio, fecha')),
  defineEvidence('IT, CH', STRONG, compileKeywords('totale, importo, prezzo, litri, scontrino, pagato')),
];

/** Text that confirms a currency. Many currencies share "$". */
export const CURRENCY_EVIDENCE: Record<string, RegExp> = {
  AUD: compileKeywords('aud, a.b.n'),
  CAD: compileKeywords('cad, hst, tvq, interac'),
  CHF: compileKeywords('chf'),
  // "54,20 €", "EUR 54,20"
  EUR: /€|\bEUR\b/,
  // "£54.20", "GBP 54.20"
  GBP: /£|\bGBP\b/,
  MXN: compileKeywords('mxn, r.f.c'),
  // "USD 54.20", "DAYTON, OH 45402"
  USD: new RegExp(`\\bUSD\\b|${US_STATE_AND_ZIP_CODE}`),
};
