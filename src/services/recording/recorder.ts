import type { RecordingProblem } from '../../domain/recording/recording-problem';
import { createSerialQueue } from '../../domain/serial-queue';
import type { LocationEvent } from '../../ports/location-tracker';
import type { AdapterSupervisor } from '../adapter/adapter-supervisor';
import type { ServiceContext } from '../service-context';
import { openProblemFix } from './open-problem-fix';
import { createRecorderLoop } from './recorder-loop';

/** Records drives from `activate` until `deactivate`, handling one input at a time in order of arrival. */
export function createRecorder(context: ServiceContext, supervisor: AdapterSupervisor) {
  const { ports, dataChanges, reportError } = context;
  const enqueueOperation = createSerialQueue();
  const loop = createRecorderLoop(context, supervisor, handleTickDue);
  /** Null while the recorder is inactive. */
  let unsubscribeFunctions: (() => void)[] | null = null;
  let isStateLoaded = false;

  /** `operation` gets the time of this call, however long it waits in the queue. */
  function enqueueWithTime<Result>(operation: (now: number) => Promise<Result>): Promise<Result> {
    const now = ports.clock.getNow();
    return enqueueOperation(() => operation(now));
  }

  async function ensureStateIsLoaded() {
    if (isStateLoaded) return;
    await loop.loadCheckpoint();
    await loop.reloadSetup();
    isStateLoaded = true;
  }

  /** Never rejects. If the state cannot be loaded, the next input tries again. */
  function enqueueInput(handleInput: (now: number) => Promise<void>): Promise<void> {
    return enqueueWithTime(async (now) => {
      if (!unsubscribeFunctions) return;
      await ensureStateIsLoaded();
      await handleInput(now);
    }).catch(reportError);
  }

  function handleTickDue(): void {
    void enqueueInput(loop.handleTick);
  }

  function refreshSetup(): Promise<void> {
    return enqueueInput(async (now) => {
      await loop.reloadSetup();
      await loop.applySetup(now);
    });
  }

  async function receiveLocationEvent(event: LocationEvent) {
    await enqueueInput((now) => loop.handleLocationEvent(event, now));
    await loop.saveChanges();
  }

  function subscribeToInputs() {
    ports.locationTracker.setListener(receiveLocationEvent);
    return [
      supervisor.subscribeToSamples((sample) => void enqueueInput((now) => loop.handleSample(sample, now))),
      dataChanges.subscribe(() => void refreshSetup()),
      ports.backgroundExecution.subscribeToForeground(() => void refreshSetup()),
    ];
  }

  return {
    getSnapshot: loop.getSnapshot,
    subscribe: loop.subscribe,
    startTrip: () => enqueueWithTime((now) => loop.startTrip(now)),
    stopTrip: () => enqueueWithTime((now) => loop.stopTrip(now)),

    /** Resumes the trip in the checkpoint, or closes it if it has timed out. */
    async activate() {
      unsubscribeFunctions ??= subscribeToInputs();
      // The fixes that woke the process are queued during this wait, ahead of the first check for a timeout.
      await enqueueInput(ensureStateIsLoaded);
      await enqueueInput((now) => loop.applySetup(now));
      await loop.saveChanges();
    },

    /** Stops all hardware, and discards the live trip and every stored position. If it rejects, recording goes on. */
    deactivate: () =>
      enqueueWithTime(async (now) => {
        await loop.discardState(now);
        unsubscribeFunctions?.forEach((unsubscribe) => unsubscribe());
        unsubscribeFunctions = null;
        isStateLoaded = false;
      }),

    fixProblem: async (problem: RecordingProblem) => {
      await openProblemFix(ports, problem);
      await refreshSetup();
    },
  };
}
