import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stationConfigurationSchema } from '../../src/providers/stations/configuration';
import { FeedReader } from '../../src/providers/stations/feeds/feed-reader';
import { downloadSnapshot } from '../../src/providers/stations/refresh/download-snapshot';
import { startUpstream } from '../support/start-upstream';
import { TEST_TIMEOUT_MS } from '../support/wait-until';

export const MADRID = { lat: 40.4168, lng: -3.7038 };
export const SEARCH_CONTEXT = { timeoutMs: TEST_TIMEOUT_MS, logWarning: () => {} };

export function createStation(overrides = {}) {
  return {
    id: 'test:1',
    name: 'Station',
    brand: null,
    address: null,
    location: MADRID,
    prices: [],
    ...overrides,
  };
}

export function createSpanishRow(overrides = {}) {
  return {
    IDEESS: '1',
    Rótulo: 'REPSOL',
    Dirección: 'CALLE MAYOR, 1',
    Municipio: 'Madrid',
    'Tipo Venta': 'P',
    Latitud: '40,416800',
    'Longitud (WGS84)': '-3,703800',
    'Precio Gasolina 95 E5': '1,659',
    'Precio Gasolina 95 E5 Premium': '',
    'Precio Gasolina 98 E5': '',
    'Precio Gasoleo A': '',
    ...overrides,
  };
}

export function createSpanishRows(rowCount, overrides = {}) {
  return Array.from({ length: rowCount }, (_, index) =>
    createSpanishRow({ IDEESS: String(index), Latitud: `40,${100 + index}`, ...overrides }),
  );
}

export function createSpanishFile(rows, time = '15/07/2026 9:05:00') {
  return JSON.stringify({ Fecha: time, ListaEESSPrecio: rows });
}

/** Runs the loader of `feed` against a loopback publisher. */
export async function downloadFromLoopback(context, feed, handleRequest, previousSnapshot = null) {
  const publisher = await startUpstream(context, handleRequest);
  const reader = new FeedReader(
    stationConfigurationSchema.parse({
      STATION_FEED_MIRROR_URL: publisher.url,
      UK_FUEL_FINDER_CLIENT_ID: 'client',
      UK_FUEL_FINDER_CLIENT_SECRET: 'secret',
      UK_FUEL_FINDER_REQUESTS_PER_MINUTE: '60000',
    }),
  );
  const snapshot = await downloadSnapshot(feed, reader, previousSnapshot);
  return { ...snapshot, warning: reader.warning, requests: publisher.requests };
}

export function getPricesByGrade(station) {
  return Object.fromEntries(station.prices.map(({ grade, price }) => [grade, price]));
}

export async function createCacheDirectory(context) {
  const directory = await mkdtemp(join(tmpdir(), 'station-cache-'));
  context.after(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}
