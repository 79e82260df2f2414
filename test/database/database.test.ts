import Big from 'big.js';
import { createDatabase, runBatch } from '../../src/database/database';
import { sumDecimalColumn } from '../../src/database/decimal';
import { expenses } from '../../src/database/schema/expenses';
import { trips } from '../../src/database/schema/trips';
import { selectSettings } from '../../src/database/settings';
import { createMemorySqlite } from '../fakes/sqlite';
import { buildExpense, buildTrip } from '../support/builders';
import { createTestApp } from '../support/test-app';

function runFailingBatch(database) {
  const orphanTrip = buildTrip({ vehicleId: 'no-such-vehicle' });
  return runBatch(database, [
    database.insert(trips).values(buildTrip()),
    database.insert(trips).values(orphanTrip),
  ]);
}

test('rolls back a whole batch when one statement violates a foreign key', async () => {
  const { database } = await createTestApp();

  await expect(runFailingBatch(database)).rejects.toThrow('FOREIGN KEY constraint failed');

  expect(await database.select().from(trips)).toEqual([]);
});

test('keeps a concurrent write out of a batch that fails', async () => {
  const { database } = await createTestApp();

  await Promise.allSettled([runFailingBatch(database), database.insert(expenses).values(buildExpense())]);

  expect(await database.select().from(expenses)).toHaveLength(1);
});

test('opens the database again after a failed attempt', async () => {
  const openSqlite = jest
    .fn(createMemorySqlite())
    .mockRejectedValueOnce(new Error('database or disk is full'));
  const database = createDatabase(openSqlite);
  await expect(selectSettings(database)).rejects.toThrow();

  expect(await selectSettings(database)).toBeNull();
});

test('sums decimals exactly', async () => {
  const { database } = await createTestApp({
    expenses: ['0.1', '0.2'].map((amount) => buildExpense({ amount: new Big(amount) })),
  });

  const [{ total }] = await database.select({ total: sumDecimalColumn(expenses.amount) }).from(expenses);

  expect(total.toString()).toBe('0.3');
});

test.each([
  ['3.333333', '1.759', '5.863333'],
  ['0.000001', '0.5', '0.000001'],
  ['9999.999999', '99999.999', '999999989.9'],
])('generates the cost of %s L at %s', async (fuelL, price, expectedCost) => {
  const { database } = await createTestApp({
    prices: { regular: price },
    trips: [buildTrip({ fuelL: new Big(fuelL) })],
  });

  const [trip] = await database.select().from(trips);

  expect(trip.cost.toFixed()).toBe(expectedCost);
});
