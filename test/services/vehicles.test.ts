import Big from 'big.js';
import { expenses } from '../../src/database/schema/expenses';
import { trips } from '../../src/database/schema/trips';
import { buildExpense, buildFleet, buildTrip, buildVehicle, VEHICLE_ID } from '../support/builders';
import { createTestApp } from '../support/test-app';

const VAN_DETAILS = {
  nickname: 'New van',
  year: 2021,
  make: 'Ford',
  model: 'Transit',
  trim: null,
  isCustom: true,
  fuelGrade: 'diesel',
  ratedLPer100: new Big(9),
  tankL: new Big(70),
  displacementL: new Big(2),
  defaultPurpose: 'business',
};

async function getActiveVehicleId(services) {
  return (await services.settings.getSettings()).activeVehicleId;
}

describe('addVehicle', () => {
  test('stores the details with the engine settings of their fuel type', async () => {
    const { services } = await createTestApp({ vehicles: [] });

    await services.vehicles.addVehicle(VAN_DETAILS);

    expect(await services.vehicles.listVehicles()).toMatchObject([
      { ...VAN_DETAILS, greenMinRpm: 1200, greenMaxRpm: 2000 },
    ]);
  });

  test('activates the first vehicle', async () => {
    const { services } = await createTestApp({ vehicles: [] });

    await services.vehicles.addVehicle(VAN_DETAILS);

    const [vehicle] = await services.vehicles.listVehicles();
    expect(await getActiveVehicleId(services)).toBe(vehicle.id);
  });

  test('keeps the active vehicle', async () => {
    const { services } = await createTestApp({ vehicles: buildFleet(2) });
    await services.settings.updateSettings({ activeVehicleId: 'vehicle-2' });

    await services.vehicles.addVehicle(VAN_DETAILS);

    expect(await getActiveVehicleId(services)).toBe('vehicle-2');
  });

  test.each([
    [19, 'saved'],
    [20, 'limit-reached'],
  ])('beside %i vehicles gives "%s"', async (vehicleCount, expectedResult) => {
    const { services } = await createTestApp({ vehicles: buildFleet(vehicleCount) });

    expect(await services.vehicles.addVehicle(VAN_DETAILS)).toBe(expectedResult);
    expect(await services.vehicles.listVehicles()).toHaveLength(20);
  });
});

describe('editVehicle', () => {
  test.each([
    ['keeps', 'premium', 2800],
    ['resets', 'diesel', 2000],
  ])('%s the green band when regular changes to %s', async (_, fuelGrade, greenMaxRpm) => {
    const { services } = await createTestApp({ vehicles: [buildVehicle({ greenMaxRpm: 2800 })] });

    await services.vehicles.editVehicle(VEHICLE_ID, { ...VAN_DETAILS, fuelGrade });

    expect(await services.vehicles.listVehicles()).toMatchObject([{ fuelGrade, greenMaxRpm }]);
  });

  test('keeps the cost of a stored trip', async () => {
    const { services, database } = await createTestApp({ prices: { regular: '1.5' }, trips: [buildTrip()] });

    await services.vehicles.editVehicle(VEHICLE_ID, VAN_DETAILS);

    const [trip] = await database.select().from(trips);
    expect(trip.cost.toString()).toBe('12');
  });
});

describe('archiveVehicle', () => {
  test('keeps the trips and expenses', async () => {
    const { services } = await createTestApp({ trips: [buildTrip()], expenses: [buildExpense()] });

    await services.vehicles.archiveVehicle(VEHICLE_ID);

    expect(await services.vehicles.countRecords(VEHICLE_ID)).toEqual({ tripCount: 1, expenseCount: 1 });
  });

  test('frees one of the 20 slots', async () => {
    const { services } = await createTestApp({ vehicles: buildFleet(20) });

    await services.vehicles.archiveVehicle('vehicle-7');

    expect(await services.vehicles.addVehicle(VAN_DETAILS)).toBe('saved');
  });
});

describe.each(['archiveVehicle', 'deleteVehicle'])('%s on the active vehicle', (useCase) => {
  test.each([
    [3, 'vehicle-2'],
    [1, null],
  ])('of %i activates %s', async (vehicleCount, expectedVehicleId) => {
    const { services } = await createTestApp({ vehicles: buildFleet(vehicleCount) });

    await services.vehicles[useCase]('vehicle-1');

    expect(await getActiveVehicleId(services)).toBe(expectedVehicleId);
  });
});

test('restoreVehicle activates the vehicle if no other is active', async () => {
  const { services } = await createTestApp();
  await services.vehicles.archiveVehicle(VEHICLE_ID);

  await services.vehicles.restoreVehicle(VEHICLE_ID);

  expect(await getActiveVehicleId(services)).toBe(VEHICLE_ID);
});

describe('deleteVehicle', () => {
  /** Each of two vehicles has one trip and one expense with a photo. */
  async function createAppWithRecords() {
    const vehicles = buildFleet(2);
    const app = await createTestApp({
      vehicles,
      trips: vehicles.map(({ id }) => buildTrip({ vehicleId: id })),
      expenses: vehicles.map(({ id }) => buildExpense({ vehicleId: id, photoPath: `photos/${id}.jpg` })),
    });
    for (const { id } of vehicles) app.ports.documentFiles.writeFile(`photos/${id}.jpg`, 'photo');
    return app;
  }

  test('deletes only its own trips and expenses', async () => {
    const { services, database } = await createAppWithRecords();

    await services.vehicles.deleteVehicle('vehicle-1');

    expect(await database.select().from(trips)).toMatchObject([{ vehicleId: 'vehicle-2' }]);
    expect(await database.select().from(expenses)).toMatchObject([{ vehicleId: 'vehicle-2' }]);
  });

  test('deletes only its own photos', async () => {
    const { services, ports } = await createAppWithRecords();

    await services.vehicles.deleteVehicle('vehicle-1');

    expect([...ports.documentFiles.files.keys()]).toEqual(['photos/vehicle-2.jpg']);
  });

  test('keeps the photos if the write fails', async () => {
    const { services, ports } = await createAppWithRecords();
    const connection = await ports.openSqlite();
    await connection.execute(
      "CREATE TRIGGER fail BEFORE DELETE ON vehicles BEGIN SELECT RAISE(ABORT, 'I/O error'); END",
    );

    await expect(services.vehicles.deleteVehicle('vehicle-1')).rejects.toThrow('I/O error');

    expect(ports.documentFiles.files.size).toBe(2);
  });

  test('succeeds if a photo cannot be deleted', async () => {
    const { services, ports } = await createAppWithRecords();
    ports.documentFiles.deleteFile = () => {
      throw new Error('The file is locked');
    };

    await services.vehicles.deleteVehicle('vehicle-1');

    expect(await services.vehicles.listVehicles()).toMatchObject([{ id: 'vehicle-2' }]);
  });
});
