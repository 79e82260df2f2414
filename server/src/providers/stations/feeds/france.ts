import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import createBzip2Decoder from 'unbzip2-stream';
import { z } from 'zod';
import { FUEL_GRADES } from '../../../../../src/domain/fuel/grades';
import { OSM_ATTRIBUTION } from '../../attributions';
import type { StationFeed } from './feed';
import type { FeedReader } from './feed-reader';
import {
  coordinatePairSchema,
  createLocalTimeSchema,
  instantSchema,
  pricePerLitreSchema,
} from './field-schemas';
import { parseCsvObjects } from './parse-csv';

const PRICES_URL =
  'https://data.economie.gouv.fr/api/explore/v2.1/catalog/datasets/prix-des-carburants-en-france-flux-instantane-v2/exports/csv?use_labels=true';
/** The price feed has no names or brands. This table has them from OpenStreetMap. */
const LABELS_URL = 'https://www.data.gouv.fr/api/1/datasets/r/fcab3bd4-6c6d-4b73-95d2-cfd5e04ee651';

const GRADES_BY_FUEL = { E10: 'regular', SP95: 'regular', SP98: 'premium', Gazole: 'diesel' };

const PRICE_FILE_COLUMNS = [
  'id',
  'Adresse',
  'Ville',
  'geom',
  ...Object.keys(GRADES_BY_FUEL).flatMap((fuel) => [`Prix ${fuel}`, `Prix ${fuel} mis à jour le`]),
];
const LABEL_FILE_COLUMNS = ['ref:FR:prix-carburants', 'name', 'brand'];

/** The feed appends +00:00 to Paris time. Any other offset is taken as true. */
const updateTimeSchema = z.union([
  z
    .string()
    .refine((text) => !text.endsWith('+00:00'))
    .pipe(instantSchema),
  createLocalTimeSchema('Europe/Paris'),
]);

const priceSchema = z.object({
  grade: z.enum(FUEL_GRADES),
  price: pricePerLitreSchema,
  updatedAt: updateTimeSchema,
});

const rowSchema = z.object({
  id: z.string().regex(/^\d+$/),
  Adresse: z.string(),
  Ville: z.string(),
  geom: coordinatePairSchema,
  prices: z.array(priceSchema),
});

export const franceFeed: StationFeed = {
  name: 'france',
  attribution: `Ministère de l’Économie (Licence Ouverte), names ${OSM_ATTRIBUTION}`,
  territoryCodes: ['FR'],

  async readRecords(reader) {
    const priceFile = await reader.downloadFile(PRICES_URL);
    const labelsById = await readLabels(reader).catch((error: unknown) => {
      reader.warning = `names and brands were not refreshed: ${String(error)}`;
    });
    const rows = parseCsvObjects(priceFile, PRICE_FILE_COLUMNS, { delimiter: ';' }).map((row) => ({
      ...row,
      prices: Object.entries(GRADES_BY_FUEL)
        .map(([fuel, grade]) => ({
          grade,
          price: row[`Prix ${fuel}`],
          updatedAt: row[`Prix ${fuel} mis à jour le`],
        }))
        .filter(({ price }) => price !== ''),
    }));

    return reader.parseRows(rows, rowSchema).map((row) => ({
      id: row.id,
      ...labelsById?.get(row.id),
      addressParts: [row.Adresse, row.Ville],
      location: row.geom,
      prices: row.prices.map((price) => ({ ...price, currency: 'EUR' })),
    }));
  },
};

async function readLabels(reader: FeedReader) {
  const rows = parseCsvObjects(
    await decompressBzip2(await reader.downloadFile(LABELS_URL)),
    LABEL_FILE_COLUMNS,
  );
  return new Map(rows.map((row) => [row['ref:FR:prix-carburants'], { name: row.name, brand: row.brand }]));
}

async function decompressBzip2(compressed: Buffer): Promise<Buffer> {
  // The decoder is a legacy stream, which `buffer` cannot iterate.
  const output = new PassThrough();
  const [content] = await Promise.all([
    buffer(output),
    pipeline(Readable.from(compressed), createBzip2Decoder(), output),
  ]);
  return content;
}
