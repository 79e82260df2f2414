import type { Coordinates } from '../../domain/coordinates';
import type { AdapterStatus } from '../../domain/obd/adapter-status';
import type { RecordingState } from '../../domain/recording/advance-trip';
import type { AdapterSearch } from '../../domain/recording/live-trip';
import type { DeviceAccess } from '../../domain/recording/recording-problem';
import { planTracking, type TrackingAccuracy } from '../../domain/recording/tracking-plan';
import { getLiveTrip } from '../../domain/recording/trip-phase';
import type { AdapterSupervisor } from '../adapter/adapter-supervisor';
import type { ServiceContext } from '../service-context';
import type { RecordingSetup } from './recording-setup';

const ADAPTER_SEARCH_BY_STATUS: Partial<Record<AdapterStatus, AdapterSearch>> = {
  searching: 'searching',
  'adapter-unresponsive': 'found',
  'adapter-connected': 'found',
  'engine-responding': 'found',
};

/** Runs GPS, the geofence, background execution and the adapter search as far as the recording state needs them. */
export function createHardwareControl({ ports, reportError }: ServiceContext, supervisor: AdapterSupervisor) {
  const { locationTracker, backgroundExecution } = ports;
  let access: DeviceAccess = { locationAccess: 'denied', isBatteryRestricted: false };
  /** A missing entry is unknown, and is applied by the next `applyState`. */
  let applied: { accuracy?: TrackingAccuracy; geofenceCenter?: Coordinates | null; adaptersKey?: string } =
    {};
  let hasRequestFailed = false;

  function handleRequestError(error: unknown) {
    hasRequestFailed = true;
    reportError(error);
  }

  function updateAdapters(state: RecordingState, { autoConnect, pairedAdapters }: RecordingSetup) {
    const liveVehicleId = getLiveTrip(state.phase)?.vehicle.id;
    const adapters = pairedAdapters.filter(({ vehicleId }) => autoConnect || vehicleId === liveVehicleId);
    const adaptersKey = JSON.stringify(adapters);
    if (adaptersKey === applied.adaptersKey) return;
    applied.adaptersKey = adaptersKey;
    supervisor.setPairedAdapters(adapters);
  }

  async function updateBackgroundExecution() {
    if (!applied.accuracy) return;
    const request = applied.accuracy === 'off' ? backgroundExecution.stop() : backgroundExecution.start();
    await request.catch(handleRequestError);
  }

  return {
    getAccess: () => access,
    getAdapterSearch: (vehicleId: string) =>
      ADAPTER_SEARCH_BY_STATUS[supervisor.getStatus(vehicleId)] ?? 'none',
    updateBackgroundExecution,

    /** After a change of location access or a failed request, the next `applyState` repeats every request. */
    async refreshAccess() {
      const locationAccess = await locationTracker.getAccess();
      if (hasRequestFailed || locationAccess !== access.locationAccess) applied = {};
      hasRequestFailed = false;
      access = { locationAccess, isBatteryRestricted: await backgroundExecution.isBatteryRestricted() };
      await updateBackgroundExecution();
    },

    async applyState(state: RecordingState, setup: RecordingSetup) {
      updateAdapters(state, setup);
      // Registered updates resume when location is switched on again. A request made while it is off ends them.
      const needsLocation = setup.autoConnect || getLiveTrip(state.phase) !== null;
      if (needsLocation && access.locationAccess === 'disabled') return;

      const { accuracy, geofenceCenter } = planTracking(state, { ...access, autoConnect: setup.autoConnect });
      if (accuracy !== applied.accuracy) {
        applied.accuracy = accuracy;
        await locationTracker.setAccuracy(accuracy).catch(handleRequestError);
        await updateBackgroundExecution();
      }
      if (geofenceCenter !== applied.geofenceCenter) {
        applied.geofenceCenter = geofenceCenter;
        await locationTracker.setGeofence(geofenceCenter).catch(handleRequestError);
      }
    },
  };
}
