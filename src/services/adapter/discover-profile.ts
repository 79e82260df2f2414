import {
  AUTOMATIC_PROTOCOL,
  PRE_CAN_PROTOCOLS,
  selectSamplePids,
  type AdapterProfile,
} from '../../domain/obd/adapter-profile';
import { parseProtocol } from '../../domain/obd/elm327-text';
import { decodeSupportBitmap, SUPPORT_BITMAP_PIDS, type Pid } from '../../domain/obd/pids';
import { AdapterConnectionError, type Elm327Client } from './elm327-client';

/** The adapter tries each protocol in turn. */
const PROTOCOL_SEARCH_TIMEOUT_MS = 30_000;

interface Discovery {
  profile: AdapterProfile;
  /** False if the car announced a bitmap and did not send it, so PIDs may be missing. */
  isComplete: boolean;
}

/** Reset, echo off, spaces off, headers on. The replies are unchecked: the parser needs none of them. */
export async function initializeAdapter(client: Elm327Client, protocol: string): Promise<void> {
  for (const command of ['ATZ', 'ATE0', 'ATS0', 'ATH1', `ATSP${protocol}`]) {
    await client.sendCommand(command);
  }
}

/** Merges the bitmaps of all ECUs. The last bit of each bitmap announces the next one. */
async function readSupportedPids(client: Elm327Client) {
  const supportedPids = new Set<Pid>();
  for (const [index, bitmapPid] of SUPPORT_BITMAP_PIDS.entries()) {
    if (index > 0 && !supportedPids.has(bitmapPid)) break;
    const readings = await client.requestPids([bitmapPid], PROTOCOL_SEARCH_TIMEOUT_MS);
    if (readings.length === 0) return { supportedPids: [...supportedPids], isComplete: false };
    for (const { dataHex } of readings) {
      for (const pid of decodeSupportBitmap(bitmapPid, dataHex)) supportedPids.add(pid);
    }
  }
  return { supportedPids: [...supportedPids], isComplete: true };
}

/** A multi-PID request works if it leaves out nothing that the car answers when asked singly. */
async function checkMultiPidSupport(client: Elm327Client, protocol: string, pids: Pid[]): Promise<boolean> {
  if (PRE_CAN_PROTOCOLS.includes(protocol)) return false;
  try {
    const answeredPids = (await client.requestPids(pids)).map(({ pid }) => pid);
    for (const missingPid of pids.filter((pid) => !answeredPids.includes(pid))) {
      if ((await client.requestPids([missingPid])).length > 0) return false;
    }
    return answeredPids.length > 0;
  } catch (error) {
    if (!(error instanceof AdapterConnectionError)) throw error;
    // A clone can hang on the request, and would do so again after every reconnect.
    await initializeAdapter(client, protocol);
    return false;
  }
}

/** Resolves to null if the car does not answer, or offers none of the PIDs that a sample needs. */
export async function discoverProfile(client: Elm327Client): Promise<Discovery | null> {
  await initializeAdapter(client, AUTOMATIC_PROTOCOL);
  const { supportedPids, isComplete } = await readSupportedPids(client);
  const samplePids = selectSamplePids(supportedPids);
  if (samplePids.length === 0) return null;

  const protocol = parseProtocol(await client.sendAtCommand('ATDPN')) ?? AUTOMATIC_PROTOCOL;
  const supportsMultiPid = await checkMultiPidSupport(client, protocol, samplePids);
  return { profile: { protocol, supportedPids, supportsMultiPid }, isComplete };
}
