import { insertSavedLocation } from '../../../src/database/saved-locations';
import { createTestApp } from '../../support/test-app';
import {
  editTrip,
  HOME,
  OFFICE,
  offsetNorth,
  readTrip,
  recordTrip,
  storePlannedRoute,
} from '../../support/trip-log';

const LATER_START_AT = Date.parse('2026-03-17T17:00Z');
const RETURN_DRIVE = { start: OFFICE, end: HOME, startAt: LATER_START_AT };

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function saveOfficeLocation() {
  const trip = await recordTrip(app);
  await editTrip(app, trip.id, { endLabel: 'Office' });
  const [location] = await app.services.savedLocations.listLocations(null);
  return { trip, location };
}

describe('naming a destination', () => {
  test('names a past trip that started there', async () => {
    const returnTrip = await recordTrip(app, RETURN_DRIVE);

    await saveOfficeLocation();

    expect(await readTrip(app, returnTrip.id)).toMatchObject({ startLabel: 'Office', endLabel: null });
  });

  test.each([
    ['195 m north', offsetNorth(OFFICE, 195), 'Office'],
    ['205 m north', offsetNorth(OFFICE, 205), null],
    ['190 m east', { lat: OFFICE.lat, lng: OFFICE.lng + 0.0029 }, 'Office'],
    ['210 m east', { lat: OFFICE.lat, lng: OFFICE.lng + 0.0032 }, null],
  ])('labels a future trip by its radius when it ends %s', async (_description, end, expectedLabel) => {
    await saveOfficeLocation();

    expect((await recordTrip(app, { end, startAt: LATER_START_AT })).endLabel).toBe(expectedLabel);
  });

  test('at a saved location changes only that trip', async () => {
    const { trip } = await saveOfficeLocation();
    const laterTrip = await recordTrip(app, { startAt: LATER_START_AT });

    await editTrip(app, laterTrip.id, { endLabel: 'Dentist' });

    expect((await readTrip(app, trip.id)).endLabel).toBe('Office');
  });

  test('of a round trip saves no location', async () => {
    const { id } = await recordTrip(app, { end: HOME });

    await editTrip(app, id, { endLabel: 'Delivery round' });

    expect(await app.services.savedLocations.listLocations(null)).toEqual([]);
  });
});

describe('renaming a location', () => {
  test('renames its past trips', async () => {
    const { trip, location } = await saveOfficeLocation();

    await app.services.savedLocations.renameLocation(location, 'Head office');

    expect((await readTrip(app, trip.id)).endLabel).toBe('Head office');
  });

  test('leaves a trip that has a label of its own', async () => {
    const { trip, location } = await saveOfficeLocation();
    await editTrip(app, trip.id, { endLabel: 'Dentist' });

    await app.services.savedLocations.renameLocation(location, 'Head office');

    expect((await readTrip(app, trip.id)).endLabel).toBe('Dentist');
  });
});

test('a deleted location stays on past trips and names no future one', async () => {
  const { trip, location } = await saveOfficeLocation();

  await app.services.savedLocations.deleteLocation(location.id);

  expect((await readTrip(app, trip.id)).endLabel).toBe('Office');
  expect((await recordTrip(app, RETURN_DRIVE)).startLabel).toBeNull();
});

test('lists locations across pages in name order, ignoring case', async () => {
  const names = Array.from({ length: 60 }, (_, index) => `${index % 2 ? 'site' : 'Site'} ${100 + index}`);
  await app.context.write(
    names.map((name) => insertSavedLocation(app.database, { id: name, name, ...HOME })),
  );

  const firstPage = await app.services.savedLocations.listLocations(null);
  const secondPage = await app.services.savedLocations.listLocations(firstPage.at(-1));

  expect([...firstPage, ...secondPage].map((location) => location.name)).toEqual(names);
});

describe('a planned destination', () => {
  test('names the trip that reaches it, even after a detour', async () => {
    await storePlannedRoute(app);

    expect((await recordTrip(app, { distanceKm: 150 })).endLabel).toBe('Airport, Main Road');
  });

  test('names the start of the way back', async () => {
    await storePlannedRoute(app);
    await recordTrip(app);

    expect((await recordTrip(app, RETURN_DRIVE)).startLabel).toBe('Airport, Main Road');
  });

  test('is overridden by the name that the driver saved', async () => {
    await saveOfficeLocation();
    await storePlannedRoute(app);

    expect((await recordTrip(app, { startAt: LATER_START_AT })).endLabel).toBe('Office');
  });

  test('names no trip that starts over a day later', async () => {
    await storePlannedRoute(app);

    expect((await recordTrip(app, { startAt: Date.parse('2026-03-18T07:56Z') })).endLabel).toBeNull();
  });
});
