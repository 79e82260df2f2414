import { parseTextReply, splitReplies } from '../../domain/obd/elm327-text';
import { parseObdReply, type PidReading } from '../../domain/obd/parse-obd-reply';
import type { Pid } from '../../domain/obd/pids';
import type { Clock } from '../../ports/clock';

/** Long enough for the 5-baud initialization of ISO 9141 and KWP 2000. */
const COMMAND_TIMEOUT_MS = 10_000;
/** Bounds the memory used by a device that never sends a prompt. */
const MAX_REPLY_LENGTH = 4096;

/** The adapter timed out or the connection ended. Both are expected, and the caller reconnects. */
export class AdapterConnectionError extends Error {}

export type Elm327Client = ReturnType<typeof createElm327Client>;

interface PendingOperation {
  onReply?: (lines: string[]) => void;
  reject: (error: Error) => void;
}

/** Runs one operation at a time, because any byte sent to a busy ELM327 aborts its command. */
export function createElm327Client(write: (text: string) => Promise<void>, clock: Clock) {
  let received = '';
  let pendingOperation: PendingOperation | null = null;
  let cancelTimer = () => {};
  let isClosed = false;

  function startOperation(operation: PendingOperation, durationMs: number, onElapsed: () => void) {
    if (isClosed) throw new AdapterConnectionError('The connection is closed');
    if (pendingOperation) throw new Error('An ELM327 operation is already pending');
    pendingOperation = operation;
    cancelTimer = clock.startTimer(durationMs, () => {
      pendingOperation = null;
      onElapsed();
    });
  }

  function endOperation(): PendingOperation | null {
    const operation = pendingOperation;
    pendingOperation = null;
    cancelTimer();
    return operation;
  }

  function closeClient() {
    isClosed = true;
    endOperation()?.reject(new AdapterConnectionError('The connection closed'));
  }

  function sendCommand(command: string, timeoutMs = COMMAND_TIMEOUT_MS): Promise<string[]> {
    return new Promise((resolve, reject) => {
      startOperation({ onReply: resolve, reject }, timeoutMs, () =>
        reject(new AdapterConnectionError(`No reply to ${command} within ${timeoutMs} ms`)),
      );
      received = '';
      write(`${command}\r`).catch(closeClient);
    });
  }

  return {
    close: closeClient,
    sendCommand,

    receiveChunk(chunk: string) {
      const { replies, remainder } = splitReplies(received + chunk);
      received = remainder.slice(-MAX_REPLY_LENGTH);
      // Any earlier reply in the same chunk is a late one to an earlier command.
      const lines = replies[replies.length - 1];
      if (lines && pendingOperation?.onReply) endOperation()?.onReply?.(lines);
    },

    /** Resolves to the reply text, or to an empty string if the adapter rejects the command. */
    async sendAtCommand(command: string): Promise<string> {
      const reply = parseTextReply(await sendCommand(command));
      return reply.kind === 'text' ? reply.text : '';
    },

    /** One round trip on the car's bus. Resolves to no readings if the car does not answer. */
    async requestPids(pids: readonly Pid[], timeoutMs?: number): Promise<PidReading[]> {
      const reply = parseObdReply(await sendCommand(`01${pids.join('')}`, timeoutMs), pids);
      return reply.kind === 'readings' ? reply.readings : [];
    },

    /** Like a command, rejects as soon as the connection closes. */
    waitForDelay(durationMs: number): Promise<void> {
      return new Promise((resolve, reject) => startOperation({ reject }, durationMs, resolve));
    },
  };
}
