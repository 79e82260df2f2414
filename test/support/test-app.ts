import Big from 'big.js';
import { insertFuelPrice, repriceTrip } from '../../src/database/fuel-prices';
import { expenses } from '../../src/database/schema/expenses';
import { trips } from '../../src/database/schema/trips';
import { vehicles } from '../../src/database/schema/vehicles';
import { updateSettings, upsertRegionSettings } from '../../src/database/settings';
import type { Expense } from '../../src/domain/expenses/expense';
import { FUEL_GRADES, type FuelGrade } from '../../src/domain/fuel/grades';
import type { RegionSettings } from '../../src/domain/settings';
import type { Vehicle } from '../../src/domain/vehicles/vehicle';
import { createServices } from '../../src/services/create-services';
import { createServiceContext, type ServiceContext } from '../../src/services/service-context';
import { buildVehicle, METRIC_REGION, type TripRow } from './builders';
import { createTestPorts } from './test-ports';

export interface TestData {
  region?: RegionSettings;
  /** The first is active. Defaults to one `buildVehicle()`. */
  vehicles?: Vehicle[];
  /** Prices per litre, effective from 2026-01-01. */
  prices?: Partial<Record<FuelGrade, string>>;
  trips?: TripRow[];
  expenses?: Expense[];
}

export type TestApp = ReturnType<typeof createEmptyApp>;

/** The real services on fake ports, not started. Pass the ports of an earlier app to simulate a restart. */
export function createEmptyApp(ports = createTestPorts()) {
  const context = createServiceContext(ports);
  return { ports, context, database: context.database, services: createServices(context) };
}

/** An app whose first run is finished. */
export async function createTestApp(data: TestData = {}, ports = createTestPorts()): Promise<TestApp> {
  const app = createEmptyApp(ports);
  await insertTestData(app.context, data);
  return app;
}

function insertTestData({ database, write }: ServiceContext, data: TestData): Promise<void> {
  const { region = METRIC_REGION, vehicles: vehicleRows = [buildVehicle()] } = data;
  const priceStatements = FUEL_GRADES.flatMap((grade) => {
    const price = data.prices?.[grade];
    if (price === undefined) return [];
    return insertFuelPrice(database, {
      grade,
      pricePerLitre: new Big(price),
      currency: region.currency,
      effectiveAt: Date.parse('2026-01-01'),
      date: '2026-01-01',
      source: 'manual',
      expenseId: null,
    });
  });

  return write([
    upsertRegionSettings(database, region),
    ...vehicleRows.map((vehicle) => database.insert(vehicles).values(vehicle)),
    updateSettings(database, { activeVehicleId: vehicleRows[0]?.id ?? null }),
    ...priceStatements,
    ...(data.trips ?? []).flatMap((trip) => [
      database.insert(trips).values(trip),
      repriceTrip(database, trip.id),
    ]),
    ...(data.expenses ?? []).map((expense) => database.insert(expenses).values(expense)),
  ]);
}
