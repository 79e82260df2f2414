import { between, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { getLongitudeScale, KM_PER_DEGREE_OF_LATITUDE, type Coordinates } from '../domain/coordinates';
import { LOCATION_RADIUS_KM } from '../domain/trips/saved-location';

type PositionColumns = Record<keyof Coordinates, SQLiteColumn>;

const RADIUS_DEGREES = LOCATION_RADIUS_KM / KM_PER_DEGREE_OF_LATITUDE;

/** In squared degrees of latitude, on a plane, because SQLite may be built without trigonometric functions. */
export function buildSquaredDistance(columns: PositionColumns, { lat, lng }: Coordinates): SQL {
  const northOffset = sql`(${columns.lat} - ${lat})`;
  const eastOffset = sql`((${columns.lng} - ${lng}) * ${getLongitudeScale(lat)})`;
  return sql`(${northOffset} * ${northOffset} + ${eastOffset} * ${eastOffset})`;
}

/** Whether `columns` are within `LOCATION_RADIUS_KM` of `position`. The latitude range lets SQLite use an index. */
export function isNearPosition(columns: PositionColumns, position: Coordinates): SQL {
  const isInLatitudeRange = between(
    columns.lat,
    position.lat - RADIUS_DEGREES,
    position.lat + RADIUS_DEGREES,
  );
  return sql`(${isInLatitudeRange} and ${buildSquaredDistance(columns, position)} <= ${RADIUS_DEGREES ** 2})`;
}
