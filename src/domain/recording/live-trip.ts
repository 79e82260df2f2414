import { MS_PER_SECOND } from '../calendar-date';
import type { ObdSample } from '../obd/sample';
import { calculateFuelRate } from './fuel-rate';
import { addEarlierDistance, addFuelRate, INITIAL_FUEL_TOTALS, type FuelTotals } from './fuel-totals';
import { MAX_TUNNEL_MS, MIN_DRIVING_SPEED_KMH, PARKED_TIMEOUT_MS } from './gps-fix';
import type { GpsStep } from './gps-track';
import { updatePeakSpeed, INITIAL_PEAK_SPEED, type PeakSpeed } from './peak-speed';
import { isContinuous, type Reading } from './reading';
import type { RecordingVehicle } from './recording-vehicle';
import { classifyRpm } from './rpm-zone';
import {
  addGpsDistance,
  addObdSpeed,
  INITIAL_TRIP_DISTANCE,
  isLastMovementCoveredByObd,
  type TripDistance,
} from './trip-distance';

/** `none`: the vehicle has no paired adapter, or Bluetooth is unavailable. */
export type AdapterSearch = 'none' | 'searching' | 'found';

/** The running totals of a trip. Its size does not grow with the trip's duration. */
export interface LiveTrip {
  vehicle: RecordingVehicle;
  /** Epoch ms. */
  createdAt: number;
  isStartedByUser: boolean;
  adapterSearch: AdapterSearch;
  distance: TripDistance;
  fuel: FuelTotals;
  peakSpeed: PeakSpeed;
  gpsSpeed: Reading | null;
  slowProgressAt: GpsStep['slowProgressAt'];
  /** Epoch ms of the last OBD sample. Null for a GPS-only trip. */
  sampledAt: number | null;
  engine: { rpm: Reading | null; runningMs: number; greenBandMs: number };
  /** The odometer minus the trip's distance, at the first and at the last odometer reading. */
  odometerOffsets: { firstKm: number; lastKm: number } | null;
}

/** How long a reading describes the present. Samples come every second and fixes every 3 to 5 s. */
const MAX_AGE_MS = { obd: 3 * MS_PER_SECOND, gps: 10 * MS_PER_SECOND };

export function createLiveTrip(vehicle: RecordingVehicle, createdAt: number): LiveTrip {
  return {
    vehicle,
    createdAt,
    isStartedByUser: false,
    adapterSearch: 'none',
    distance: INITIAL_TRIP_DISTANCE,
    fuel: INITIAL_FUEL_TOTALS,
    peakSpeed: INITIAL_PEAK_SPEED,
    gpsSpeed: null,
    slowProgressAt: null,
    sampledAt: null,
    engine: { rpm: null, runningMs: 0, greenBandMs: 0 },
    odometerOffsets: null,
  };
}

function addRpm({ engine }: LiveTrip, { rpm, recordedAt }: ObdSample, vehicle: RecordingVehicle) {
  if (rpm === null) return engine;
  const previous = engine.rpm;
  const runningMs =
    rpm > 0 && previous && isContinuous(previous, recordedAt) ? recordedAt - previous.recordedAt : 0;
  return {
    rpm: { recordedAt, value: rpm },
    runningMs: engine.runningMs + runningMs,
    greenBandMs: engine.greenBandMs + (classifyRpm(rpm, vehicle.greenBand) === 'green' ? runningMs : 0),
  };
}

function addOdometer({ odometerOffsets }: LiveTrip, { odometerKm }: ObdSample, distanceKm: number) {
  if (odometerKm === null) return odometerOffsets;
  const lastKm = odometerKm - distanceKm;
  return { firstKm: odometerOffsets?.firstKm ?? lastKm, lastKm };
}

/** `vehicle` is the one that the adapter is paired with, and replaces the trip's. */
export function addObdSample(trip: LiveTrip, sample: ObdSample, vehicle: RecordingVehicle): LiveTrip {
  const { recordedAt, speedKmh } = sample;
  if (trip.sampledAt !== null && recordedAt < trip.sampledAt) return trip;

  const distance =
    speedKmh === null ? trip.distance : addObdSpeed(trip.distance, { recordedAt, value: speedKmh });
  const fuelRate = calculateFuelRate(sample, vehicle);
  const fuelBasis = { distanceKm: distance.totalKm, correctionFactor: vehicle.fuelCorrectionFactor };
  return {
    ...trip,
    vehicle,
    distance,
    fuel: fuelRate ? addFuelRate(trip.fuel, fuelRate, fuelBasis) : trip.fuel,
    sampledAt: recordedAt,
    engine: addRpm(trip, sample, vehicle),
    odometerOffsets: addOdometer(trip, sample, distance.totalKm),
  };
}

export function addGpsStep(trip: LiveTrip, step: GpsStep, adapterSearch: AdapterSearch): LiveTrip {
  const distance = addGpsDistance(trip.distance, step);
  const isBeforeReconnect = step.startAt < distance.obdCoverageStartAt;
  const isGpsOnlyMovement = trip.sampledAt === null && step.distanceKm > 0;
  const totalDistance = { recordedAt: step.endAt, value: distance.totalKm };
  return {
    ...trip,
    adapterSearch:
      trip.adapterSearch === 'found' || adapterSearch === 'none' ? trip.adapterSearch : adapterSearch,
    distance,
    fuel: isBeforeReconnect
      ? addEarlierDistance(trip.fuel, distance.totalKm - trip.distance.totalKm)
      : trip.fuel,
    peakSpeed: isGpsOnlyMovement ? updatePeakSpeed(trip.peakSpeed, totalDistance) : trip.peakSpeed,
    gpsSpeed: { recordedAt: step.endAt, value: step.speedKmh },
    slowProgressAt: isLastMovementCoveredByObd(distance) ? null : step.slowProgressAt,
  };
}

/** Epoch ms from which the trip's timeout runs. A warm-up is activity, so that its fuel stays in the trip. */
export function getLastActivityAt({ distance, createdAt, slowProgressAt, engine }: LiveTrip): number {
  const engineRunningAt = engine.rpm && engine.rpm.value > 0 ? engine.rpm.recordedAt : 0;
  return Math.max(createdAt, distance.movement?.endAt ?? engineRunningAt, slowProgressAt ?? 0);
}

/** A GPS-only trip whose last fix was at driving speed may be in a tunnel, which only the next fix can tell. */
export function getTimeoutMs({ sampledAt, gpsSpeed }: LiveTrip): number {
  const mayBeInTunnel = sampledAt === null && gpsSpeed !== null && gpsSpeed.value >= MIN_DRIVING_SPEED_KMH;
  return mayBeInTunnel ? MAX_TUNNEL_MS : PARKED_TIMEOUT_MS;
}

export function isAdapterResponding({ sampledAt }: LiveTrip, now: number): boolean {
  return sampledAt !== null && now - sampledAt <= MAX_AGE_MS.obd;
}

/** Returns null if `reading` is missing or stale at `now`. */
export function getCurrentValue(reading: Reading | null, source: 'obd' | 'gps', now: number): number | null {
  return reading && now - reading.recordedAt <= MAX_AGE_MS[source] ? reading.value : null;
}

export function getCurrentSpeedKmh(trip: LiveTrip, now: number): number | null {
  return getCurrentValue(trip.distance.obdSpeed, 'obd', now) ?? getCurrentValue(trip.gpsSpeed, 'gps', now);
}
