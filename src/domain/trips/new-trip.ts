import Big from 'big.js';
import type { Vehicle } from '../vehicles/vehicle';
import type { RecordedTrip } from './recorded-trip';
import type { Trip, UnpricedTrip } from './trip';
import type { TripDetails } from './trip-form';
import { calculateTripFuel } from './trip-fuel';

const MIXED_TRIP_NOTE = 'Mixed: part of this trip was recorded by GPS, without the adapter.';
const DISTANCE_DECIMAL_PLACES = 3;

function toOptionalDecimal(value: number | null): Big | null {
  return value === null ? null : new Big(value);
}

export function createRecordedTrip(
  recordedTrip: RecordedTrip,
  vehicle: Vehicle,
  { id, date }: Pick<Trip, 'id' | 'date'>,
): UnpricedTrip {
  const { start, end } = recordedTrip;
  const distanceKm = new Big(recordedTrip.distanceKm).round(DISTANCE_DECIMAL_PLACES);
  return {
    ...calculateTripFuel(distanceKm, vehicle, recordedTrip),
    id,
    date,
    vehicleId: vehicle.id,
    startAt: recordedTrip.startAt,
    endAt: recordedTrip.endAt,
    source: recordedTrip.source,
    reviewState: recordedTrip.isConfirmed ? 'unreviewed' : 'unconfirmed',
    purpose: vehicle.defaultPurpose,
    reason: null,
    notes: recordedTrip.isMixed ? MIXED_TRIP_NOTE : null,
    startOdometerKm: toOptionalDecimal(recordedTrip.startOdometerKm),
    endOdometerKm: toOptionalDecimal(recordedTrip.endOdometerKm),
    startLat: start?.lat ?? null,
    startLng: start?.lng ?? null,
    endLat: end?.lat ?? null,
    endLng: end?.lng ?? null,
    startLabel: null,
    endLabel: null,
    engineOnSeconds: recordedTrip.engineOnSeconds,
    greenBandSeconds: recordedTrip.greenBandSeconds,
    plannedTollPrice: null,
    plannedTollCurrency: null,
  };
}

export function createManualTrip(
  details: TripDetails,
  vehicle: Vehicle,
  { id, startAt }: Pick<Trip, 'id' | 'startAt'>,
): UnpricedTrip {
  return {
    ...details,
    ...calculateTripFuel(details.distanceKm, vehicle),
    id,
    startAt,
    endAt: startAt,
    source: 'manual',
    reviewState: 'reviewed',
    startLat: null,
    startLng: null,
    endLat: null,
    endLng: null,
    engineOnSeconds: 0,
    greenBandSeconds: 0,
    plannedTollPrice: null,
    plannedTollCurrency: null,
  };
}
