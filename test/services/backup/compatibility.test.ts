/** If a schema change fails one of these tests, see "Changing the schema" in docs/backup.md. */
import { readFileSync } from 'node:fs';
import Big from 'big.js';
import { getTableName, sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import {
  BACKED_UP_TABLES,
  DEVICE_LOCAL_TABLES,
  getBackedUpColumns,
} from '../../../src/database/backup/tables';
import { BACKUP_VERSION } from '../../../src/domain/backup/versions';
import { getFixturePath, readUserData, restoreFile, SAMPLE_PHOTO } from '../../support/backup';
import { createEmptyApp } from '../../support/test-app';

const VERSIONS = Array.from({ length: BACKUP_VERSION }, (_, index) => index + 1);

test('every table is either backed up or device-local', async () => {
  const { database } = createEmptyApp();

  const tableNames = await database.values(sql`select name from sqlite_schema where type = 'table'`);

  expect([...BACKED_UP_TABLES, ...DEVICE_LOCAL_TABLES].map(getTableName).sort()).toEqual(
    tableNames.flat().sort(),
  );
});

test('the backed-up tables and columns are those of the current version’s fixture', () => {
  const entries = unzipSync(readFileSync(getFixturePath(BACKUP_VERSION)), {
    filter: ({ name }) => name.startsWith('records/'),
  });
  const pages = Object.values(entries).map((bytes) => JSON.parse(strFromU8(bytes)));
  const fixtureColumns = pages.flatMap(({ table, columns }) => columns.map((name) => `${table}.${name}`));

  const backedUpColumns = BACKED_UP_TABLES.flatMap((table) =>
    getBackedUpColumns(table).map(({ name }) => `${getTableName(table)}.${name}`),
  );

  expect(backedUpColumns.sort()).toEqual(fixtureColumns.sort());
});

test.each(VERSIONS)('restores the fixture of version %i', async (version) => {
  const app = createEmptyApp();

  await restoreFile(app, new Uint8Array(readFileSync(getFixturePath(version))));

  expect(await readUserData(app)).toMatchObject({
    vehicles: [{ nickname: 'Test car', ratedLPer100: new Big(8) }],
    settings: [{ currency: 'EUR', activeVehicleId: 'vehicle-1' }],
    trips: [{ endLabel: 'Café Zoë', endLat: 53.349805, distanceKm: new Big(100), cost: new Big(14) }],
    expenses: [{ tripId: 'trip-1', amount: new Big(60), photo: SAMPLE_PHOTO }],
    fuel_prices: [{ pricePerLitre: new Big('1.75') }],
    mileage_rates: [{ amountPerUnit: new Big('0.5') }],
    saved_locations: [{ name: 'Office' }],
    favourite_stations: [{ name: 'Main St Fuel' }],
    favourite_brands: [{ brand: 'Acme' }],
    feedback: [{ text: 'Thanks' }],
  });
});
