import { assembleMessages, type EcuMessage } from './ecu-messages';
import { findElm327Error, type Elm327Error } from './elm327-text';
import { getDataByteCount, type Pid } from './pids';

const POSITIVE_RESPONSE = '41';
const NEGATIVE_RESPONSE = '7F';

/** In the order in which they are reported when ECUs fail differently. */
const MESSAGE_ERRORS = ['malformed', 'mismatched-pid', 'negative-response'] as const;

export interface PidReading {
  ecu: string | null;
  pid: Pid;
  dataHex: string;
}

type ObdReply =
  | { kind: 'readings'; readings: PidReading[] }
  | { kind: 'error'; error: Elm327Error | (typeof MESSAGE_ERRORS)[number] };

function parseMessage({ ecu, payloadHex, isComplete }: EcuMessage, requestedPids: readonly Pid[]): ObdReply {
  if (!isComplete) return { kind: 'error', error: 'malformed' };
  if (payloadHex.startsWith(NEGATIVE_RESPONSE)) return { kind: 'error', error: 'negative-response' };
  if (!payloadHex.startsWith(POSITIVE_RESPONSE)) return { kind: 'error', error: 'mismatched-pid' };

  const readings: PidReading[] = [];
  let remainingHex = payloadHex.slice(POSITIVE_RESPONSE.length);
  while (readings.length < requestedPids.length) {
    const pid = remainingHex.slice(0, 2);
    const byteCount = getDataByteCount(pid);
    if (byteCount === undefined || !requestedPids.includes(pid)) break;

    const endIndex = pid.length + byteCount * 2;
    if (remainingHex.length < endIndex) return { kind: 'error', error: 'malformed' };
    readings.push({ ecu, pid, dataHex: remainingHex.slice(pid.length, endIndex) });
    remainingHex = remainingHex.slice(endIndex);
  }
  return readings.length > 0 ? { kind: 'readings', readings } : { kind: 'error', error: 'mismatched-pid' };
}

/** Parses the reply to a service 01 request. One ECU's readings stand even if another ECU fails. */
export function parseObdReply(lines: readonly string[], requestedPids: readonly Pid[]): ObdReply {
  const results = assembleMessages(lines).map((message) => parseMessage(message, requestedPids));
  const readings = results.flatMap((result) => (result.kind === 'readings' ? result.readings : []));
  if (readings.length > 0) return { kind: 'readings', readings };

  const messageError = MESSAGE_ERRORS.find((error) =>
    results.some((result) => result.kind === 'error' && result.error === error),
  );
  return { kind: 'error', error: findElm327Error(lines) ?? messageError ?? 'malformed' };
}
