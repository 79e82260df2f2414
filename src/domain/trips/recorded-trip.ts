import type { Coordinates } from '../coordinates';
import type { FuelMethod } from './trip';

/** The recorder's measurements of one finished drive. */
export interface RecordedTrip {
  vehicleId: string;
  /** Epoch ms of the first movement. */
  startAt: number;
  /** Epoch ms of the last movement. */
  endAt: number;
  source: 'obd' | 'gps';
  /** Whether part of an `obd` trip was recorded by GPS, because the adapter dropped or connected late. */
  isMixed: boolean;
  isConfirmed: boolean;
  distanceKm: number;
  start: Coordinates | null;
  end: Coordinates | null;
  startOdometerKm: number | null;
  endOdometerKm: number | null;
  /** All fuel of the trip, including the rated fuel of any distance that had no fuel signal. */
  fuelL: number;
  fuelMethod: FuelMethod;
  /** The part of `distanceKm` that had a fuel signal. */
  fuelSignalKm: number;
  /** The part of `fuelL` that was estimated from airflow, before the vehicle's correction factor. */
  uncorrectedAirflowFuelL: number;
  /** The same part after the correction factor. */
  airflowFuelL: number;
  engineOnSeconds: number;
  greenBandSeconds: number;
}
