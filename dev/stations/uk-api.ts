import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';
import { sendJson, type LoopbackHandler } from '../loopback-server';

const ACCESS_TOKEN = 'loopback-token';
const BATCH_SIZE = 500;
const API_FUEL_TYPES_BY_COLUMN = {
  E5: 'E5',
  E10: 'E10',
  B7S: 'B7_STANDARD',
  B7P: 'B7_PREMIUM',
  B10: 'B10',
  HVO: 'HVO',
};

interface UkApiRecords {
  stations: unknown[];
  prices: unknown[];
}

type ExportRow = Partial<Record<string, string>>;

/** A fake of the UK Fuel Finder API: an access token, then numbered batches that end with 404. */
export function createUkApiHandler(getRecords: () => UkApiRecords | Promise<UkApiRecords>): LoopbackHandler {
  return async ({ url, headers }, response) => {
    if (url.pathname === '/api/v1/oauth/generate_access_token') {
      return sendJson(response, { success: true, data: { access_token: ACCESS_TOKEN, expires_in: 3600 } });
    }
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
      return sendJson(response, { success: false }, 401);

    const { stations, prices } = await getRecords();
    const records = url.pathname === '/api/v1/pfs' ? stations : prices;
    const endIndex = Number(url.searchParams.get('batch-number')) * BATCH_SIZE;
    const batch = records.slice(endIndex - BATCH_SIZE, endIndex);
    return batch.length > 0 ? sendJson(response, batch) : sendJson(response, { success: false }, 404);
  };
}

/** Converts the service's gzipped CSV export to the records of its API. */
export async function readUkExport(path: string): Promise<UkApiRecords> {
  const records: UkApiRecords = { stations: [], prices: [] };
  const parser = parse({
    columns: (header: string[]) => header.map((column) => column.replace('forecourts.', '')),
  });
  await pipeline(createReadStream(path), createGunzip(), parser, async (rows: AsyncIterable<ExportRow>) => {
    for await (const row of rows) {
      records.stations.push(createStationRecord(row));
      records.prices.push(createPriceRecord(row));
    }
  });
  return records;
}

function createStationRecord(row: ExportRow) {
  return {
    node_id: row.node_id,
    trading_name: row.trading_name,
    brand_name: row.brand_name,
    temporary_closure: row.temporary_closure === 'true',
    permanent_closure: row.permanent_closure === 'true',
    location: {
      address_line_1: row['location.address_line_1'],
      city: row['location.city'],
      latitude: Number(row['location.latitude']),
      longitude: Number(row['location.longitude']),
    },
  };
}

function createPriceRecord(row: ExportRow) {
  return {
    node_id: row.node_id,
    fuel_prices: Object.entries(API_FUEL_TYPES_BY_COLUMN)
      .filter(([column]) => row[`fuel_price.${column}`])
      .map(([column, fuelType]) => ({
        fuel_type: fuelType,
        price: Number(row[`fuel_price.${column}`]),
        price_last_updated: new Date(row[`price_submission_timestamp.${column}`] ?? ''),
      })),
  };
}
