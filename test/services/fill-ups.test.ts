import Big from 'big.js';
import { addCalendarDays } from '../../src/domain/calendar-date';
import { buildExpense, buildTrip, buildVehicle, VEHICLE_ID } from '../support/builders';
import { buildFillUp } from '../support/expenses';
import { createTestApp } from '../support/test-app';

const FILL_UPS = [buildFillUp('2026-03-01', 1000, 30), buildFillUp('2026-03-08', 1500, 45)];

async function measureConsumption({ expenses = FILL_UPS, trips = [] }) {
  const vehicles = [buildVehicle(), buildVehicle({ id: 'van' })];
  const { services } = await createTestApp({ vehicles, expenses, trips });
  return services.fillUps.measureConsumption(VEHICLE_ID);
}

function buildAirflowTrip(overrides) {
  const fuelL = new Big(50);
  return buildTrip({
    distanceKm: new Big(500),
    fuelL,
    airflowFuelL: fuelL,
    uncorrectedAirflowFuelL: fuelL,
    ...overrides,
  });
}

test('has no measurement before the second full tank', async () => {
  expect(await measureConsumption({ expenses: FILL_UPS.slice(0, 1) })).toBeNull();
});

test('measures from the fuel expenses of the vehicle only', async () => {
  const otherExpenses = [
    buildFillUp('2026-03-04', 1200, 20, { vehicleId: 'van' }),
    buildExpense({ date: '2026-03-05', category: 'parking' }),
  ];

  expect(await measureConsumption({ expenses: [...FILL_UPS, ...otherExpenses] })).toEqual({
    lPer100: new Big(9),
    distanceKm: new Big(500),
    intervalCount: 1,
    correctionFactor: null,
  });
});

test('measures from the latest 50 fill-ups', async () => {
  const expenses = Array.from({ length: 60 }, (_, index) =>
    buildFillUp(addCalendarDays('2026-01-01', index), index * 500, index < 10 ? 50 : 30),
  );

  expect(await measureConsumption({ expenses })).toMatchObject({ lPer100: new Big(6), intervalCount: 49 });
});

test('calibrates from the confirmed trips of the vehicle after the start date, up to the end date', async () => {
  const trips = [
    buildAirflowTrip({ date: '2026-03-01' }),
    buildAirflowTrip({ date: '2026-03-04', reviewState: 'unconfirmed' }),
    buildAirflowTrip({ date: '2026-03-04', vehicleId: 'van' }),
    buildAirflowTrip({ date: '2026-03-08' }),
    buildAirflowTrip({ date: '2026-03-09' }),
  ];

  expect((await measureConsumption({ trips })).correctionFactor).toEqual(new Big('0.9'));
});

test('finds the latest fill-up of the grade that gives a price', async () => {
  const laterFillUps = [
    buildFillUp('2026-03-10', null, null),
    buildFillUp('2026-03-12', null, 40, { grade: 'premium' }),
  ];
  const { services } = await createTestApp({ expenses: [...FILL_UPS, ...laterFillUps] });

  expect(await services.fillUps.getLatestPricedFillUp(VEHICLE_ID, 'regular')).toEqual(FILL_UPS[1]);
});
