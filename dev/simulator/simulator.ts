import { MS_PER_SECOND } from '../../src/domain/calendar-date';
import { createEventEmitter } from '../../src/domain/event-emitter';
import { PARKED_TIMEOUT_MS } from '../../src/domain/recording/gps-fix';
import type { FakeBluetooth } from '../fakes/bluetooth';
import { createFakeCar } from '../fakes/car';
import type { FakeLocationTracker } from '../fakes/location-tracker';
import { DEFAULT_POSITION } from '../fakes/locations';
import { getDriveCycleState } from './drive-cycle';
import type { SkippableClock } from './skippable-clock';

interface SimulatedPorts {
  clock: SkippableClock;
  bluetooth: FakeBluetooth;
  locationTracker: FakeLocationTracker;
  connectivity: { setOnline: (isOnline: boolean) => void };
}

export type Simulator = ReturnType<typeof createSimulator>;

/** Operates the dev entry's fakes. Drives alternate between north and south. */
export function createSimulator(ports: SimulatedPorts, startPosition = DEFAULT_POSITION) {
  const { clock, bluetooth, connectivity } = ports;
  const car = createFakeCar(ports, startPosition);
  const stateChanges = createEventEmitter();
  let state = { isDriving: false, isAdapterInRange: true, isOnline: true, isSkipping: false };
  let cancelDrive: (() => void) | undefined;

  function updateState(changes: Partial<typeof state>) {
    state = { ...state, ...changes };
    stateChanges.emit();
  }

  function runDriveCycle(elapsedSeconds: number) {
    void car.updateState(getDriveCycleState(elapsedSeconds));
    cancelDrive = clock.startTimer(MS_PER_SECOND, () => runDriveCycle(elapsedSeconds + 1));
  }

  function setAdapterInRange(isAdapterInRange: boolean) {
    bluetooth.setInRange(isAdapterInRange);
    updateState({ isAdapterInRange });
  }

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    setAdapterInRange,

    setOnline(isOnline: boolean) {
      connectivity.setOnline(isOnline);
      updateState({ isOnline });
    },

    startDrive({ withAdapter }: { withAdapter: boolean }) {
      bluetooth.adapter.setIgnition(true);
      setAdapterInRange(withAdapter);
      runDriveCycle(0);
      updateState({ isDriving: true });
    },

    endDrive() {
      cancelDrive?.();
      car.stopCar();
      car.turnAround();
      updateState({ isDriving: false });
    },

    async skipParkedTimeout() {
      updateState({ isSkipping: true });
      await clock.skipTime(PARKED_TIMEOUT_MS);
      updateState({ isSkipping: false });
    },
  };
}
