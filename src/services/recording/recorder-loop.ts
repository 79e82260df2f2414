import { createEventEmitter } from '../../domain/event-emitter';
import { hasPendingTimeout, type RecordingEvent } from '../../domain/recording/advance-trip';
import type { LiveTrip } from '../../domain/recording/live-trip';
import { findRecordingProblem, type RecordingProblem } from '../../domain/recording/recording-problem';
import { summarizeTrip } from '../../domain/recording/summarize-trip';
import { hasPreciseLocation } from '../../domain/recording/tracking-plan';
import { getLiveTrip } from '../../domain/recording/trip-phase';
import type { LocationEvent } from '../../ports/location-tracker';
import type { VehicleSample } from '../adapter/paired-adapter';
import type { AdapterSupervisor } from '../adapter/adapter-supervisor';
import type { ServiceContext } from '../service-context';
import { createHardwareControl } from './hardware-control';
import { EMPTY_SETUP, findVehicle, loadRecordingSetup } from './recording-setup';
import { createRecordingStore } from './recording-store';

export interface RecorderSnapshot {
  liveTrip: LiveTrip | null;
  /** Epoch ms. It advances at least once a second while a trip is live. */
  now: number;
  hasVehicle: boolean;
  problem: RecordingProblem | null;
}

const TICK_INTERVAL_MS = 1000;

/**
 * Turns inputs into events of the state machine, and its state into hardware requests and a snapshot.
 * Calls of the async methods must not overlap, so a due tick is only announced through `onTickDue`.
 */
export function createRecorderLoop(
  context: ServiceContext,
  supervisor: AdapterSupervisor,
  onTickDue: () => void,
) {
  const store = createRecordingStore(context);
  const hardware = createHardwareControl(context, supervisor);
  const snapshotChanges = createEventEmitter();
  let setup = EMPTY_SETUP;
  let snapshot: RecorderSnapshot = { liveTrip: null, now: 0, hasVehicle: false, problem: null };
  let cancelTick: (() => void) | null = null;

  async function publishState(now: number) {
    const state = store.getState();
    const liveTrip = getLiveTrip(state.phase);
    const hasWriteFailed = store.hasWriteFailed();
    const conditions = { autoConnect: setup.autoConnect, isTripLive: liveTrip !== null, hasWriteFailed };
    const problem = findRecordingProblem({ ...hardware.getAccess(), ...conditions });
    snapshot = { liveTrip, now, hasVehicle: setup.activeVehicle !== null, problem };
    snapshotChanges.emit();

    cancelTick?.();
    const needsTick = hasPendingTimeout(state) || hasWriteFailed;
    cancelTick = needsTick ? context.ports.clock.startTimer(TICK_INTERVAL_MS, onTickDue) : null;
    await hardware.applyState(state, setup);
  }

  async function saveChanges() {
    await store.saveChanges();
    if (store.hasWriteFailed() !== (snapshot.problem === 'storage-failed')) onTickDue();
  }

  /** Does not wait for the write, so that a busy database never delays the overlay. */
  async function handleEvent(event: RecordingEvent, now: number) {
    store.applyEvent(event, now);
    void saveChanges();
    await publishState(now);
  }

  return {
    getSnapshot: () => snapshot,
    subscribe: snapshotChanges.subscribe,
    loadCheckpoint: () => store.loadCheckpoint(),
    saveChanges,
    handleTick: (now: number) => handleEvent({ kind: 'tick' }, now),

    async handleSample({ vehicleId, sample }: VehicleSample, now: number) {
      const vehicle = findVehicle(setup, vehicleId);
      if (vehicle) await handleEvent({ kind: 'sample', sample, vehicle }, now);
    },

    async handleLocationEvent(event: LocationEvent, now: number) {
      // In the background, an event is the only sign that location was switched on again.
      if (hardware.getAccess().locationAccess === 'disabled') await hardware.refreshAccess();
      const vehicle = getLiveTrip(store.getState().phase)?.vehicle ?? setup.activeVehicle;
      if (!vehicle) return;
      const adapterSearch = hardware.getAdapterSearch(vehicle.id);
      await handleEvent(event.kind === 'fixes' ? { ...event, vehicle, adapterSearch } : event, now);
      if (event.kind === 'geofence-exit' || store.getState().gpsFilter?.track.motion)
        supervisor.reportMovement();
      await hardware.updateBackgroundExecution();
    },

    async reloadSetup() {
      setup = await loadRecordingSetup(context.database);
      await hardware.refreshAccess();
    },

    /** Closes the trip of a vehicle that is no longer in the setup. */
    async applySetup(now: number) {
      const { phase } = store.getState();
      const isVehicleRemoved = 'trip' in phase && !findVehicle(setup, phase.trip.vehicle.id);
      await handleEvent({ kind: isVehicleRemoved ? 'vehicle-removed' : 'tick' }, now);
    },

    async startTrip(now: number): Promise<'started' | 'no-vehicle' | 'no-location'> {
      const vehicle = setup.activeVehicle;
      if (!vehicle) return 'no-vehicle';
      const hasAdapter = setup.pairedAdapters.some(({ vehicleId }) => vehicleId === vehicle.id);
      if (!hasAdapter && !hasPreciseLocation(hardware.getAccess().locationAccess)) return 'no-location';
      await handleEvent({ kind: 'user-start', vehicle }, now);
      return 'started';
    },

    async stopTrip(now: number): Promise<'saved' | 'too-short' | 'not-saved'> {
      const trip = getLiveTrip(store.getState().phase);
      await handleEvent({ kind: 'user-stop' }, now);
      await saveChanges();
      if (!trip || store.hasWriteFailed()) return 'not-saved';
      return summarizeTrip(trip) ? 'saved' : 'too-short';
    },

    async discardState(now: number) {
      await store.discardState();
      setup = EMPTY_SETUP;
      await publishState(now);
    },
  };
}
