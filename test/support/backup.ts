import { getTableName } from 'drizzle-orm';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { BACKED_UP_TABLES } from '../../src/database/backup/tables';
import { favouriteBrands } from '../../src/database/schema/favourite-brands';
import { favouriteStations } from '../../src/database/schema/favourite-stations';
import { feedback } from '../../src/database/schema/feedback';
import { savedLocations } from '../../src/database/schema/saved-locations';
import { buildBusinessExpense, buildBusinessTrip, buildRate } from './reports';
import { createTestApp, type TestApp, type TestData } from './test-app';

type RestoreOptions = Parameters<TestApp['services']['backup']['restoreBackup']>[0];

export const SAMPLE_PHOTO = strToU8('bytes of a receipt photo');

export const DEFAULT_OPTIONS: RestoreOptions = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
  confirmRestore: async () => true,
};

export function getFixturePath(version: number): string {
  return `${__dirname}/../fixtures/backups/version-${version}.zip`;
}

/** `photos` holds contents by path. */
export async function createAppWithPhotos(data: TestData & { photos: Record<string, Uint8Array> }) {
  const app = await createTestApp(data);
  for (const [path, bytes] of Object.entries(data.photos)) app.ports.documentFiles.writeFile(path, bytes);
  return app;
}

/** Has one row in each backed-up table: a 100 km business trip at 0.50 EUR/km, and a 60 EUR receipt. */
export async function createSampleApp(): Promise<TestApp> {
  const app = await createAppWithPhotos({
    prices: { regular: '1.75' },
    trips: [buildBusinessTrip({ id: 'trip-1', endLabel: 'Café Zoë', endLat: 53.349805, endLng: -6.26031 })],
    expenses: [buildBusinessExpense({ id: 'expense-1', tripId: 'trip-1', photoPath: 'photos/receipt.jpg' })],
    photos: { 'photos/receipt.jpg': SAMPLE_PHOTO },
  });
  const { database } = app;
  await app.services.mileageRates.addRates([buildRate()]);
  await app.context.write([
    database.insert(savedLocations).values({ id: 'location-1', name: 'Office', lat: 53.3, lng: -6.2 }),
    database.insert(favouriteStations).values({ stationId: 'station-1', name: 'Main St Fuel' }),
    database.insert(favouriteBrands).values({ brand: 'Acme' }),
    database.insert(feedback).values({
      id: 'feedback-1',
      text: 'Thanks',
      appVersion: '1.0.0',
      status: 'sent',
      createdAt: 1,
      sentAt: 2,
    }),
  ]);
  return app;
}

/** Has records and a photo that differ from those of the sample app, under the same photo path. */
export function createOtherApp(): Promise<TestApp> {
  return createAppWithPhotos({
    trips: [buildBusinessTrip({ id: 'other-trip' })],
    expenses: [buildBusinessExpense({ id: 'other-expense', photoPath: 'photos/receipt.jpg' })],
    photos: { 'photos/receipt.jpg': strToU8('other photo') },
  });
}

export async function createBackupFile({ services, ports }: TestApp, options: Partial<RestoreOptions> = {}) {
  const { kind } = await services.backup.shareBackup({ ...DEFAULT_OPTIONS, ...options });
  const file = ports.sharing.sharedFiles.at(-1);
  if (!file) throw new Error(`No file was shared; kind is ${kind}`);
  return file.bytes;
}

export async function restoreFile(app: TestApp, bytes: Uint8Array, options: Partial<RestoreOptions> = {}) {
  app.ports.documentPicker.setFile(bytes);
  return (await app.services.backup.restoreBackup({ ...DEFAULT_OPTIONS, ...options })).kind;
}

/** Replaces text in one entry, and zips the result with valid CRCs. */
export function editEntry(bytes: Uint8Array, name: string, pattern: string | RegExp, replacement: string) {
  const entries = unzipSync(bytes);
  const text = strFromU8(entries[name] ?? new Uint8Array());
  return zipSync({ ...entries, [name]: strToU8(text.replace(pattern, replacement)) });
}

/** The rows of each backed-up table, with a photo's contents in place of its path, and the count of stored files. */
export async function readUserData({ database, ports }: TestApp) {
  const { files } = ports.documentFiles;
  const data: Record<string, unknown> = { fileCount: files.size };
  for (const table of BACKED_UP_TABLES) {
    const rows: Record<string, unknown>[] = await database.select().from(table);
    data[getTableName(table)] = rows.map(({ photoPath, ...row }) =>
      typeof photoPath === 'string' ? { ...row, photo: files.get(photoPath) ?? 'missing' } : row,
    );
  }
  return data;
}
