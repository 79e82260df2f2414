import Big from 'big.js';
import type { Statement } from '../database/database';
import { repriceTrip } from '../database/fuel-prices';
import { trips } from '../database/schema/trips';
import { selectVehicle } from '../database/vehicles';
import { calculateCo2Kg, calculateRatedFuelL } from '../domain/fuel/consumption';
import { getFuelType } from '../domain/fuel/grades';
import type { RecordedTrip } from '../domain/trips/recorded-trip';
import { getLocalDate } from './local-time';
import type { ServiceContext } from './service-context';

/** The statements that store and price a finished drive. There are none if its vehicle was deleted. */
export async function buildRecordedTripStatements(
  { database, ports }: ServiceContext,
  recordedTrip: RecordedTrip,
): Promise<Statement[]> {
  const vehicle = await selectVehicle(database, recordedTrip.vehicleId);
  if (!vehicle) return [];

  const id = ports.createId();
  const distanceKm = new Big(recordedTrip.distanceKm).round(3);
  const baselineFuelL = calculateRatedFuelL(distanceKm, vehicle.ratedLPer100);
  const fuelL = recordedTrip.fuelMethod === 'rated' ? baselineFuelL : new Big(recordedTrip.fuelL);
  const insertStatement = database.insert(trips).values({
    id,
    vehicleId: vehicle.id,
    startAt: recordedTrip.startAt,
    endAt: recordedTrip.endAt,
    date: getLocalDate(ports.clock, recordedTrip.startAt),
    source: recordedTrip.source,
    reviewState: recordedTrip.isConfirmed ? 'unreviewed' : 'unconfirmed',
    purpose: vehicle.defaultPurpose,
    notes: recordedTrip.isMixed ? 'Mixed: part of this trip was recorded by GPS only.' : null,
    distanceKm,
    startOdometerKm: recordedTrip.startOdometerKm === null ? null : new Big(recordedTrip.startOdometerKm),
    endOdometerKm: recordedTrip.endOdometerKm === null ? null : new Big(recordedTrip.endOdometerKm),
    startLat: recordedTrip.start?.lat,
    startLng: recordedTrip.start?.lng,
    endLat: recordedTrip.end?.lat,
    endLng: recordedTrip.end?.lng,
    fuelL,
    fuelMethod: recordedTrip.fuelMethod,
    uncorrectedAirflowFuelL: new Big(recordedTrip.uncorrectedAirflowFuelL),
    airflowFuelL: new Big(recordedTrip.airflowFuelL),
    fuelGrade: vehicle.fuelGrade,
    ratedLPer100: vehicle.ratedLPer100,
    baselineFuelL,
    co2Kg: calculateCo2Kg(fuelL, getFuelType(vehicle.fuelGrade)),
    engineOnSeconds: Math.round(recordedTrip.engineOnSeconds),
    greenBandSeconds: Math.round(recordedTrip.greenBandSeconds),
  });
  return [insertStatement, repriceTrip(database, id)];
}
