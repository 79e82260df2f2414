import Big from 'big.js';
import { trips } from '../../src/database/schema/trips';
import { buildTrip, UK_REGION } from '../support/builders';
import { createTestApp } from '../support/test-app';

/** Three trips of 8 L each, on the 10th of January, February and March. */
async function createAppWithTrips() {
  const app = await createTestApp({
    trips: ['2026-01-10', '2026-02-10', '2026-03-10'].map((date) => buildTrip({ date })),
  });
  const { fuelPrices } = app.services;
  return {
    ...app,
    fuelPrices,
    async addPriceAt(time, price, grade = 'regular') {
      app.ports.clock.setTime(time);
      await fuelPrices.addPrice(grade, new Big(price));
      return fuelPrices.getCurrentPrice(grade);
    },
    async listTripCosts() {
      const rows = await app.database.select().from(trips).orderBy(trips.startAt);
      return rows.map(({ cost, currency }) => cost && `${cost} ${currency}`);
    },
  };
}

test('gives every trip its cost when the first price is entered', async () => {
  const { addPriceAt, listTripCosts } = await createAppWithTrips();

  await addPriceAt('2026-03-18', '1.5');

  expect(await listTripCosts()).toEqual(['12 EUR', '12 EUR', '12 EUR']);
});

test('does not reprice earlier trips when a new price is entered', async () => {
  const { addPriceAt, listTripCosts } = await createAppWithTrips();
  await addPriceAt('2026-01-01', '1.5');

  await addPriceAt('2026-02-10T15:00:00Z', '2');

  expect(await listTripCosts()).toEqual(['12 EUR', '12 EUR', '16 EUR']);
});

test('ignores the price of another grade', async () => {
  const { addPriceAt, listTripCosts } = await createAppWithTrips();

  await addPriceAt('2026-01-01', '1.5', 'diesel');

  expect(await listTripCosts()).toEqual([null, null, null]);
});

test('reprices only the trips that a corrected price covers', async () => {
  const { fuelPrices, addPriceAt, listTripCosts } = await createAppWithTrips();
  await addPriceAt('2026-01-01', '1');
  const mistypedPrice = await addPriceAt('2026-02-01', '15');
  await addPriceAt('2026-03-01', '2');

  await fuelPrices.correctPrice(mistypedPrice, new Big('1.5'));

  expect(await listTripCosts()).toEqual(['8 EUR', '12 EUR', '16 EUR']);
});

test('falls back to the previous price when a price is deleted', async () => {
  const { fuelPrices, addPriceAt, listTripCosts } = await createAppWithTrips();
  await addPriceAt('2026-01-01', '1');
  const price = await addPriceAt('2026-02-01', '2');

  await fuelPrices.deletePrice(price);

  expect(await listTripCosts()).toEqual(['8 EUR', '8 EUR', '8 EUR']);
});

test('falls back to the next price when the earliest is deleted', async () => {
  const { fuelPrices, addPriceAt, listTripCosts } = await createAppWithTrips();
  const earliestPrice = await addPriceAt('2026-02-01', '1');
  await addPriceAt('2026-03-01', '2');

  await fuelPrices.deletePrice(earliestPrice);

  expect(await listTripCosts()).toEqual(['16 EUR', '16 EUR', '16 EUR']);
});

test('removes the costs when the only price is deleted', async () => {
  const { fuelPrices, addPriceAt, listTripCosts } = await createAppWithTrips();

  await fuelPrices.deletePrice(await addPriceAt('2026-02-01', '1'));

  expect(await listTripCosts()).toEqual([null, null, null]);
});

test('keeps old costs in their currency after the home currency changes', async () => {
  const { services, addPriceAt, listTripCosts } = await createAppWithTrips();
  await addPriceAt('2026-01-01', '2');

  await services.settings.saveRegion(UK_REGION);
  await addPriceAt('2026-03-01', '1.5');

  expect(await listTripCosts()).toEqual(['16 EUR', '16 EUR', '12 GBP']);
});

test('has no current price after the home currency changes', async () => {
  const { services } = await createTestApp({ prices: { regular: '2' } });

  await services.settings.saveRegion(UK_REGION);

  expect(await services.fuelPrices.getCurrentPrice('regular')).toBeNull();
});

test('pages through prices with the same time, newest first', async () => {
  const { fuelPrices } = await createAppWithTrips();
  for (let price = 1; price <= 52; price++) await fuelPrices.addPrice('regular', new Big(price));
  const firstPage = await fuelPrices.listPrices('regular', null);

  const secondPage = await fuelPrices.listPrices('regular', firstPage.at(-1));

  expect(secondPage.map((price) => price.pricePerLitre.toNumber())).toEqual([2, 1]);
});
