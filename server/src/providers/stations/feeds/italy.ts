import { z } from 'zod';
import { latitudeTextSchema, longitudeTextSchema } from '../../../../../contract/coordinates';
import type { StationPrice } from '../../../../../contract/stations';
import type { FuelGrade } from '../../../../../src/domain/fuel/grades';
import type { StationFeed } from './feed';
import type { FeedReader } from './feed-reader';
import { createDayFirstTimeSchema, pricePerLitreSchema } from './field-schemas';
import { parseCsvObjects, parseCsvTable } from './parse-csv';

const STATIONS_URL = 'https://www.mimit.gov.it/images/exportCSV/anagrafica_impianti_attivi.csv';
const PRICES_URL = 'https://www.mimit.gov.it/images/exportCSV/prezzo_alle_8.csv';

/** Line 1 is the export date. Quotation marks are ordinary characters, and are not always paired. */
const CSV_OPTIONS = { delimiter: '|', quote: false, fromLine: 2 };

/** Each brand has its own name for petrol of 98 octane or more. */
const PREMIUM_PETROL_PATTERN = /^(benzina .+|blue super|hiq perform.*|v-power|f-?101|verde speciale)$/i;

const STATION_HEADER =
  'idImpianto|Gestore|Bandiera|Tipo Impianto|Nome Impianto|Indirizzo|Comune|Provincia|Latitudine|Longitudine';
const PRICE_COLUMNS = ['idImpianto', 'descCarburante', 'prezzo', 'isSelf', 'dtComu'];
const COMPLETE_TIME_PATTERN = /:\d\d:\d\d$/;

const UNBRANDED = 'Pompe Bianche';

const stationRowSchema = z.object({
  id: z.string().regex(/^\d+$/),
  name: z.string(),
  brand: z.string(),
  street: z.string(),
  town: z.string(),
  location: z.object({ lat: latitudeTextSchema, lng: longitudeTextSchema }),
});

const priceRowSchema = z.object({
  idImpianto: z.string(),
  grade: z.enum(['regular', 'premium', 'diesel']),
  prezzo: pricePerLitreSchema,
  isSelf: z.enum(['0', '1']).transform(Number),
  dtComu: createDayFirstTimeSchema('Europe/Rome'),
});

export const italyFeed: StationFeed = {
  name: 'italy',
  attribution: 'Ministero delle Imprese e del Made in Italy (IODL 2.0)',
  territoryCodes: ['IT'],

  async readRecords(reader) {
    const stationFile = await reader.downloadFile(STATIONS_URL);
    const pricesById = parsePrices(reader, await reader.downloadFile(PRICES_URL));
    const table = parseCsvTable(stationFile, CSV_OPTIONS);
    if (table.header.join('|') !== STATION_HEADER) throw new Error(`CSV line 2 must be ${STATION_HEADER}`);

    const rows = table.rows.map((cells) => {
      // A name may contain the delimiter, so the cells after it are counted from the end.
      const [street, town, , lat, lng] = cells.slice(-5);
      return { id: cells[0], brand: cells[2], name: cells[4], street, town, location: { lat, lng } };
    });

    return reader.parseRows(rows, stationRowSchema).map(({ id, name, brand, street, town, location }) => ({
      id,
      // The name of a branded station is often an internal number.
      name: brand === UNBRANDED ? name : null,
      brand,
      addressParts: [street, town],
      location,
      prices: pricesById.get(id) ?? [],
    }));
  },
};

/** Each station's prices, with self-service before attended service, then lowest first. */
function parsePrices(reader: FeedReader, priceFile: Buffer): Map<string, StationPrice[]> {
  const csvRows = parseCsvObjects(priceFile, PRICE_COLUMNS, CSV_OPTIONS);
  if (!COMPLETE_TIME_PATTERN.test(csvRows.at(-1)?.dtComu ?? '')) {
    throw new Error('CSV file is truncated: its last row has an incomplete dtComu');
  }

  const rows = csvRows
    .map((row) => ({ ...row, grade: getGrade(row.descCarburante ?? '') }))
    .filter(({ grade }) => grade !== null);
  const sortedRows = reader
    .parseRows(rows, priceRowSchema)
    .sort((left, right) => right.isSelf - left.isSelf || Number(left.prezzo) - Number(right.prezzo));

  const pricesById = new Map<string, StationPrice[]>();
  for (const { idImpianto: id, grade, prezzo: price, dtComu: updatedAt } of sortedRows) {
    pricesById.set(id, [...(pricesById.get(id) ?? []), { grade, price, currency: 'EUR', updatedAt }]);
  }
  return pricesById;
}

function getGrade(fuelName: string): FuelGrade | null {
  if (fuelName === 'Benzina') return 'regular';
  if (fuelName === 'Gasolio') return 'diesel';
  return PREMIUM_PETROL_PATTERN.test(fuelName) ? 'premium' : null;
}
