import { z } from 'zod';
import { latitudeTextSchema, longitudeTextSchema } from '../../../../../contract/coordinates';
import { FUEL_GRADES } from '../../../../../src/domain/fuel/grades';
import { fetchUpstreamJson } from '../../fetch-upstream';
import type { StationFeed } from './feed';
import { createDayFirstTimeSchema, pricePerLitreSchema } from './field-schemas';

const FEED_URL =
  'https://sedeaplicaciones.minetur.gob.es/ServiciosRESTCarburantes/PreciosCarburantes/EstacionesTerrestres/';

const PRICE_FIELDS = {
  regular: 'Precio Gasolina 95 E5',
  midgrade: 'Precio Gasolina 95 E5 Premium',
  premium: 'Precio Gasolina 98 E5',
  diesel: 'Precio Gasoleo A',
} as const;

/** The `Tipo Venta` of a station that sells only to its members. */
const RESTRICTED_SALE = 'R';

/** Stations that face each other across a main road have the same kilometre point as their address. */
const ROAD_SIDES: Partial<Record<string, string>> = { D: 'margen derecho', I: 'margen izquierdo' };

const priceSchema = z.literal('').or(pricePerLitreSchema);

const fileSchema = z.object({
  Fecha: createDayFirstTimeSchema('Europe/Madrid'),
  ListaEESSPrecio: z.array(z.unknown()),
});

const rowSchema = z.object({
  IDEESS: z.string().min(1),
  Rótulo: z.string(),
  Dirección: z.string(),
  Margen: z.string().default('N'),
  Municipio: z.string(),
  'Tipo Venta': z.string().optional(),
  Latitud: latitudeTextSchema,
  'Longitud (WGS84)': longitudeTextSchema,
  [PRICE_FIELDS.regular]: priceSchema,
  [PRICE_FIELDS.midgrade]: priceSchema,
  [PRICE_FIELDS.premium]: priceSchema,
  [PRICE_FIELDS.diesel]: priceSchema,
});

export const spainFeed: StationFeed = {
  name: 'spain',
  attribution: 'Ministerio para la Transición Ecológica y el Reto Demográfico',
  territoryCodes: ['ES', 'EA'],

  async readRecords(reader) {
    const file = await fetchUpstreamJson(reader.createRequest(FEED_URL), fileSchema);

    return reader
      .parseRows(file.ListaEESSPrecio, rowSchema)
      .filter((row) => row['Tipo Venta'] !== RESTRICTED_SALE)
      .map((row) => ({
        id: row.IDEESS,
        name: row.Rótulo,
        brand: row.Rótulo,
        addressParts: [
          row.Dirección,
          /\bkm\b/i.test(row.Dirección) ? ROAD_SIDES[row.Margen] : null,
          row.Municipio,
        ],
        location: { lat: row.Latitud, lng: row['Longitud (WGS84)'] },
        prices: FUEL_GRADES.map((grade) => ({
          grade,
          price: row[PRICE_FIELDS[grade]],
          currency: 'EUR',
          updatedAt: file.Fecha,
        })).filter(({ price }) => price !== ''),
      }));
  },
};
