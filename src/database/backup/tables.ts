import { getTableColumns, getTableName, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { adapterProfiles } from '../schema/adapter-profiles';
import { expenses } from '../schema/expenses';
import { favouriteBrands } from '../schema/favourite-brands';
import { favouriteStations } from '../schema/favourite-stations';
import { feedback } from '../schema/feedback';
import { fuelPrices } from '../schema/fuel-prices';
import { mileageRates } from '../schema/mileage-rates';
import { pendingPhotos } from '../schema/pending-photos';
import { plannedRoutes } from '../schema/planned-routes';
import { recorderCheckpoints, tripSamples } from '../schema/recording';
import { savedLocations } from '../schema/saved-locations';
import { settings } from '../schema/settings';
import { trips } from '../schema/trips';
import { vehicles } from '../schema/vehicles';

/** Each table follows the tables that it references. */
export const BACKED_UP_TABLES: readonly Table[] = [
  vehicles,
  settings,
  trips,
  expenses,
  fuelPrices,
  mileageRates,
  savedLocations,
  favouriteStations,
  favouriteBrands,
  feedback,
];

export const DEVICE_LOCAL_TABLES: readonly Table[] = [
  adapterProfiles,
  pendingPhotos,
  plannedRoutes,
  recorderCheckpoints,
  tripSamples,
];

/**
 * iOS gives an adapter a different id on each phone. A restored id would never connect, and a paired
 * vehicle's trips count nowhere until its adapter or the user confirms them.
 */
const DEVICE_LOCAL_COLUMNS: readonly Column[] = [vehicles.adapterId, vehicles.adapterName];

/** `name` is the column's name in SQLite. */
export function getBackedUpColumns(table: Table): { name: string; column: Column }[] {
  return Object.values<Column>(getTableColumns(table))
    .filter((column) => !column.generated && !DEVICE_LOCAL_COLUMNS.includes(column))
    .map((column) => ({ name: toSnakeCase(column.name), column }));
}

export function joinBackedUpColumns(table: Table): SQL {
  return sql.join(
    getBackedUpColumns(table).map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
}

export function getStagingTable(table: Table): SQL {
  return sql`temp.${sql.identifier(`staged_${getTableName(table)}`)}`;
}
