import { KM_PER_DEGREE_OF_LATITUDE } from '../../../src/domain/coordinates';
import type { ObdSample, ObdValues } from '../../../src/domain/obd/sample';
import {
  advanceTrip,
  INITIAL_RECORDING_STATE,
  type RecordingEvent,
} from '../../../src/domain/recording/advance-trip';
import type { GpsFix } from '../../../src/domain/recording/gps-fix';
import type { AdapterSearch } from '../../../src/domain/recording/live-trip';
import { toRecordingVehicle } from '../../../src/domain/recording/recording-vehicle';
import { buildVehicle } from '../../support/builders';

export const START_AT = Date.parse('2026-03-18T12:00:00Z');
export const PETROL_VEHICLE = toRecordingVehicle(buildVehicle());

const FIX_INTERVAL_SECONDS = 5;

export function buildSample(values: Partial<ObdSample>): ObdSample {
  return {
    recordedAt: START_AT,
    rpm: 2000,
    speedKmh: null,
    fuelRateLph: null,
    fuelRateGramsPerSecond: null,
    airflowGramsPerSecond: null,
    absoluteLoadPercent: null,
    odometerKm: null,
    ...values,
  };
}

export function shiftFix(fix: GpsFix, northKm: number, eastKm = 0): GpsFix {
  return {
    ...fix,
    lat: fix.lat + northKm / KM_PER_DEGREE_OF_LATITUDE,
    lng: fix.lng + eastKm / KM_PER_DEGREE_OF_LATITUDE,
  };
}

interface Leg {
  speedKmh: number;
  seconds: number;
  /** The values that the adapter gives every second besides the speed. Without them there are no samples. */
  obd?: Partial<ObdValues>;
  adapterSearch?: AdapterSearch;
  /** Replaces each true fix with the batch that the phone delivers. */
  mapFix?: (fix: GpsFix) => GpsFix[];
}

/** A vehicle that heads north from latitude 0, longitude 10, with a fix every 5 s. */
export function createSimulatedDrive() {
  let state = INITIAL_RECORDING_STATE;
  let vehicle = PETROL_VEHICLE;
  let now = START_AT;
  let positionKm = 0;

  function sendEvent(event: RecordingEvent) {
    state = advanceTrip(state, event, now);
  }

  function sendFixes(fixes: GpsFix[], adapterSearch: AdapterSearch = 'none') {
    if (fixes.length > 0) sendEvent({ kind: 'fixes', fixes, vehicle: PETROL_VEHICLE, adapterSearch });
  }

  function buildFix(speedKmh: number): GpsFix {
    return shiftFix({ lat: 0, lng: 10, recordedAt: now, accuracyMeters: 5, speedKmh }, positionKm);
  }

  function waitSeconds(seconds: number) {
    now += seconds * 1000;
    sendEvent({ kind: 'tick' });
  }

  sendFixes([buildFix(0)]);

  return {
    sendEvent,
    sendFixes,
    waitSeconds,
    getState: () => state,
    getPhaseKind: () => state.phase.kind,
    getNow: () => now,

    /** Later samples come from the adapter of this vehicle. */
    setAdapterVehicle(changes: Partial<typeof vehicle>) {
      vehicle = { ...PETROL_VEHICLE, ...changes };
    },

    playLeg({ speedKmh, seconds, obd, adapterSearch, mapFix = (fix) => [fix] }: Leg) {
      const sendSample = () =>
        obd &&
        sendEvent({ kind: 'sample', vehicle, sample: buildSample({ recordedAt: now, speedKmh, ...obd }) });
      sendSample();
      for (let second = 1; second <= seconds; second += 1) {
        now += 1000;
        positionKm += speedKmh / 3600;
        sendSample();
        if (second % FIX_INTERVAL_SECONDS === 0) sendFixes(mapFix(buildFix(speedKmh)), adapterSearch);
      }
    },

    /** Waits until any live trip has timed out, and returns all trips. */
    finishTrips() {
      waitSeconds(1800);
      return state.finishedTrips;
    },
  };
}

/** The trips that `legs` give. */
export function recordLegs(...legs: Leg[]) {
  const drive = createSimulatedDrive();
  legs.forEach(drive.playLeg);
  return drive.finishTrips();
}

export const dropFix = () => [];

export function createFixBuffer() {
  const bufferedFixes: GpsFix[] = [];
  function bufferFix(fix: GpsFix) {
    bufferedFixes.push(fix);
    return [];
  }
  return { bufferedFixes, bufferFix };
}
