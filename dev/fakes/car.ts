import { MS_PER_HOUR, MS_PER_SECOND } from '../../src/domain/calendar-date';
import { KM_PER_DEGREE_OF_LATITUDE, type Coordinates } from '../../src/domain/coordinates';
import type { ObdValues } from '../../src/domain/obd/sample';
import type { Clock } from '../../src/ports/clock';
import type { FakeBluetooth } from './bluetooth';
import type { FakeLocationTracker } from './location-tracker';

const INITIAL_ODOMETER_KM = 42_000;

interface CarPorts {
  clock: Clock;
  bluetooth: FakeBluetooth;
  locationTracker: FakeLocationTracker;
}

/** A car on a meridian, seen consistently by the fake adapter and the fake GPS. It starts heading north. */
export function createFakeCar({ clock, bluetooth, locationTracker }: CarPorts, start: Coordinates) {
  let { lat } = start;
  let northSign = 1;
  let odometerKm = INITIAL_ODOMETER_KM;
  let speedKmh = 0;
  let updatedAt = clock.getNow();

  /** Moves at the previous speed up to now, then applies `values` and emits one fix. */
  async function updateState(values: Partial<ObdValues> & { speedKmh: number }) {
    const recordedAt = clock.getNow();
    const distanceKm = (speedKmh * (recordedAt - updatedAt)) / MS_PER_HOUR;
    lat += (northSign * distanceKm) / KM_PER_DEGREE_OF_LATITUDE;
    odometerKm += distanceKm;
    speedKmh = values.speedKmh;
    updatedAt = recordedAt;
    bluetooth.adapter.setCarState({ odometerKm, ...values });
    await locationTracker.emitFixes([{ lat, lng: start.lng, recordedAt, accuracyMeters: 5, speedKmh }]);
  }

  return {
    updateState,
    turnAround() {
      northSign = -northSign;
    },

    /** Turns the ignition off. A second fix shows the standstill, without which it would look like a tunnel. */
    stopCar() {
      bluetooth.adapter.setIgnition(false);
      void updateState({ speedKmh: 0 });
      clock.startTimer(MS_PER_SECOND, () => void updateState({ speedKmh }));
    },
  };
}
