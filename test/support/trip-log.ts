import Big from 'big.js';
import { replacePlannedRoute } from '../../src/database/planned-routes';
import { expenses } from '../../src/database/schema/expenses';
import { KM_PER_DEGREE_OF_LATITUDE, type Coordinates } from '../../src/domain/coordinates';
import type { PlannedRoute } from '../../src/domain/routes/route';
import type { RecordedTrip } from '../../src/domain/trips/recorded-trip';
import {
  createBlankTripInput,
  createTripFormSchema,
  toTripInput,
  type TripFormInput,
} from '../../src/domain/trips/trip-form';
import { isProvisionalToll } from '../../src/domain/trips/trip-toll';
import { getToday } from '../../src/services/local-time';
import { buildRecordedTripStatements } from '../../src/services/recorded-trips';
import { buildVehicle, VEHICLE_ID } from './builders';
import type { TestApp } from './test-app';

export const HOME = { lat: 53.3, lng: -6.2 };
export const OFFICE = { lat: 53.9, lng: -6.8 };

export function offsetNorth({ lat, lng }: Coordinates, distanceMeters: number): Coordinates {
  return { lat: lat + distanceMeters / 1000 / KM_PER_DEGREE_OF_LATITUDE, lng };
}

/** A confirmed 100 km GPS drive from `HOME` to `OFFICE`, on 2026-03-17 from 08:00 to 09:00 UTC. */
export function buildRecordedTrip(overrides: Partial<RecordedTrip> = {}): RecordedTrip {
  const { startAt = Date.parse('2026-03-17T08:00Z') } = overrides;
  return {
    vehicleId: VEHICLE_ID,
    startAt,
    endAt: startAt + 3_600_000,
    source: 'gps',
    isMixed: false,
    isConfirmed: true,
    distanceKm: 100,
    start: HOME,
    end: OFFICE,
    startOdometerKm: null,
    endOdometerKm: null,
    fuelL: 8,
    fuelMethod: 'rated',
    fuelSignalKm: 0,
    uncorrectedAirflowFuelL: 0,
    airflowFuelL: 0,
    engineOnSeconds: 0,
    greenBandSeconds: 0,
    ...overrides,
  };
}

/** Stores a drive as the recorder does, and returns the stored trip. */
export async function recordTrip({ context, services }: TestApp, overrides: Partial<RecordedTrip> = {}) {
  const recordedTrip = buildRecordedTrip(overrides);
  await context.write(await buildRecordedTripStatements(context, recordedTrip));
  const trips = await services.trips.listTrips({ kind: 'all' }, null);
  return trips.find((trip) => trip.startAt === recordedTrip.startAt);
}

/** The route that `buildRecordedTrip()` follows, with a toll of 4.50 EUR. */
export function storePlannedRoute({ context, database }: TestApp, overrides: Partial<PlannedRoute> = {}) {
  return context.write(
    replacePlannedRoute(database, {
      handedOffAt: Date.parse('2026-03-17T07:55Z'),
      destinationLabel: 'Airport, Main Road',
      destinationLat: OFFICE.lat,
      destinationLng: OFFICE.lng,
      distanceKm: new Big(100),
      tollPrice: new Big('4.5'),
      currency: 'EUR',
      ...overrides,
    }),
  );
}

async function requireTripWithLinks({ services }: TestApp, tripId: string) {
  const tripWithLinks = await services.trips.getTripWithLinks(tripId);
  if (!tripWithLinks) throw new RangeError(`tripId must identify a stored trip, received ${tripId}`);
  return tripWithLinks;
}

export async function readTrip(app: TestApp, tripId: string) {
  return (await requireTripWithLinks(app, tripId)).trip;
}

export async function readExpenses({ database }: TestApp) {
  return database.select().from(expenses);
}

/** Saves Trip Detail with `typedFields` changed. */
export async function editTrip(app: TestApp, tripId: string, typedFields: Partial<TripFormInput>) {
  const { trip, expenses } = await requireTripWithLinks(app, tripId);
  const input = {
    ...toTripInput(trip, expenses.find(isProvisionalToll)?.amount ?? null, 'km'),
    ...typedFields,
  };
  await app.services.tripEditing.saveTrip(
    tripId,
    createTripFormSchema(trip, 'km', getToday(app.ports.clock)).parse(input),
  );
}

export function parseManualTrip({ ports }: TestApp, typedFields: Partial<TripFormInput>) {
  const today = getToday(ports.clock);
  return createTripFormSchema(null, 'km', today).parse({
    ...createBlankTripInput(buildVehicle(), today),
    ...typedFields,
  });
}

/** Turns each decimal in `value` into its string, for comparison with literals. */
export function serializeDecimals(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value));
}
