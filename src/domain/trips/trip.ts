import type Big from 'big.js';
import type { CalendarDate } from '../calendar-date';
import type { Coordinates } from '../coordinates';
import type { FuelGrade } from '../fuel/grades';

export const PURPOSES = ['business', 'personal'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const PURPOSE_LABELS: Record<Purpose, string> = { business: 'Business', personal: 'Personal' };

export const TRIP_SOURCES = ['obd', 'gps', 'manual'] as const;

/** `measured`: the car's fuel rate. `estimated`: airflow or load. `rated`: distance × rated consumption. */
export const FUEL_METHODS = ['measured', 'estimated', 'rated'] as const;
export type FuelMethod = (typeof FUEL_METHODS)[number];

/** An `unconfirmed` trip may not be the user's drive, and counts in no total. */
export const REVIEW_STATES = ['unconfirmed', 'unreviewed', 'reviewed'] as const;

/** A finished trip. The live trip is part of the recorder's checkpoint. */
export interface Trip {
  id: string;
  vehicleId: string;
  /** Epoch ms. */
  startAt: number;
  /** Epoch ms. */
  endAt: number;
  /** The local date at `startAt`. */
  date: CalendarDate;
  source: (typeof TRIP_SOURCES)[number];
  reviewState: (typeof REVIEW_STATES)[number];
  purpose: Purpose;
  reason: string | null;
  notes: string | null;

  distanceKm: Big;
  startOdometerKm: Big | null;
  endOdometerKm: Big | null;
  startLat: number | null;
  startLng: number | null;
  endLat: number | null;
  endLng: number | null;
  startLabel: string | null;
  endLabel: string | null;

  fuelL: Big;
  fuelMethod: FuelMethod;
  /** The distance that was recorded with a fuel signal. Any other distance uses `ratedLPer100`. */
  fuelSignalKm: Big;
  /** The part of `fuelL` that was estimated from airflow, before the vehicle's correction factor. */
  uncorrectedAirflowFuelL: Big;
  /** The same part after the correction factor. */
  airflowFuelL: Big;
  /** The vehicle's grade and rating when the trip was driven. */
  fuelGrade: FuelGrade;
  ratedLPer100: Big;
  baselineFuelL: Big;
  co2Kg: Big;
  engineOnSeconds: number;
  greenBandSeconds: number;

  /** The toll of the route that the trip followed. It counts only as the linked expense of a confirmed trip. */
  plannedTollPrice: Big | null;
  plannedTollCurrency: string | null;

  /** These four are null until a price of `fuelGrade` exists. Savings are `baselineCost` − `cost`. */
  pricePerLitre: Big | null;
  currency: string | null;
  cost: Big | null;
  baselineCost: Big | null;
}

/** A trip before the database has priced it. */
export type UnpricedTrip = Omit<Trip, 'pricePerLitre' | 'currency' | 'cost' | 'baselineCost'>;

export type TripDistance = Pick<Trip, 'distanceKm' | 'startOdometerKm' | 'endOdometerKm'>;

export const TRIP_ENDPOINTS = ['start', 'end'] as const;
export type TripEndpoint = (typeof TRIP_ENDPOINTS)[number];

/** Returns null for a manual trip, and for a recorded one that had no GPS fix. */
export function getEndpointPosition(trip: UnpricedTrip, endpoint: TripEndpoint): Coordinates | null {
  const lat = trip[`${endpoint}Lat`];
  const lng = trip[`${endpoint}Lng`];
  return lat === null || lng === null ? null : { lat, lng };
}
