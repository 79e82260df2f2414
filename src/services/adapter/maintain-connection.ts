import type { Database } from '../../database/database';
import type { ConnectionStatus } from '../../domain/obd/adapter-status';
import type { Bluetooth } from '../../ports/bluetooth';
import type { Clock } from '../../ports/clock';
import type { CrashReporter } from '../../ports/crash-reporter';
import type { VehicleSample, PairedAdapter } from './paired-adapter';
import { AdapterConnectionError, createElm327Client } from './elm327-client';
import { monitorEngine } from './monitor-engine';

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;
/**
 * An attempt that lasted this long is renewed with no backoff. iOS suspends the app soon after a disconnect,
 * and only a pending request wakes it again.
 */
const STABLE_ATTEMPT_MS = 30_000;

export interface AdapterDependencies {
  bluetooth: Bluetooth;
  clock: Clock;
  crashReporter: CrashReporter;
  database: Database;
}

interface ConnectionObserver {
  onVehicleSample: (vehicleSample: VehicleSample) => void;
  onStatusChange: () => void;
}

export type MaintainedConnection = ReturnType<typeof maintainConnection>;

/** Connects to one adapter whenever it is in range, until `stop`. */
export function maintainConnection(
  { bluetooth, clock, crashReporter, database }: AdapterDependencies,
  adapter: PairedAdapter,
  { onVehicleSample, onStatusChange }: ConnectionObserver,
) {
  const { vehicleId, adapterId } = adapter;
  let status: ConnectionStatus = 'searching';
  let lastMovementAt = -Infinity;
  let backoffMs = FIRST_BACKOFF_MS;
  /** Ends the current attempt, or the backoff that follows it. */
  let cancelCurrentStep = () => {};

  function setStatus(nextStatus: ConnectionStatus) {
    if (nextStatus === status) return;
    status = nextStatus;
    onStatusChange();
  }

  function scheduleAttempt(previousAttemptMs: number) {
    if (previousAttemptMs >= STABLE_ATTEMPT_MS) {
      backoffMs = FIRST_BACKOFF_MS;
      startAttempt();
    } else {
      cancelCurrentStep = clock.startTimer(backoffMs, startAttempt);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    }
  }

  function startAttempt() {
    const startedAt = clock.getNow();
    let isCancelled = false;
    const client = createElm327Client((text) => connection.write(text), clock);
    const connection = bluetooth.connect(adapterId, {
      onConnected: startMonitor,
      onData: (chunk) => client.receiveChunk(chunk),
      onClosed: (reason) => failAttempt(reason === 'incompatible' ? 'adapter-unresponsive' : 'searching'),
    });

    cancelCurrentStep = () => {
      isCancelled = true;
      client.close();
      connection.close();
    };

    function failAttempt(nextStatus: ConnectionStatus) {
      if (isCancelled) return;
      cancelCurrentStep();
      scheduleAttempt(clock.getNow() - startedAt);
      setStatus(nextStatus);
    }

    function startMonitor() {
      monitorEngine({
        adapter,
        client,
        clock,
        database,
        getLastMovementAt: () => lastMovementAt,
        onEngineSilent() {
          if (!isCancelled) setStatus('adapter-connected');
        },
        onSample(sample) {
          if (isCancelled) return;
          setStatus('engine-responding');
          onVehicleSample({ vehicleId, sample });
        },
      }).catch((error: unknown) => {
        if (!(error instanceof AdapterConnectionError)) crashReporter.reportError(error);
        failAttempt(
          status === 'engine-responding' || status === 'adapter-connected'
            ? 'searching'
            : 'adapter-unresponsive',
        );
      });
    }
  }

  startAttempt();

  return {
    adapterId,
    getStatus: () => status,
    reportMovement() {
      lastMovementAt = clock.getNow();
    },
    stop: () => cancelCurrentStep(),
  };
}
