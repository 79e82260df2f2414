import { formatHex } from '../../src/domain/obd/pids';

export type FakeProtocol = 'can11' | 'can29' | 'kwp';

const CAN_HEADERS = { can11: ['7E8'], can29: ['18', 'DA', 'F1', '10'] };
const KWP_ADDRESSES = [0xf1, 0x10];

function formatBytes(bytes: number[]): string[] {
  return bytes.map((byte) => formatHex(byte, 2));
}

/** ISO 15765-2: 6 bytes in the first frame, then 7 in each, padded with zeros. */
function splitPayload(payload: number[]): number[][] {
  const frames = [payload.slice(0, 6)];
  for (let offset = 6; offset < payload.length; offset += 7) {
    frames.push(Array.from({ length: 7 }, (_, index) => payload[offset + index] ?? 0));
  }
  return frames;
}

function formatHeaderless(payload: number[]): string[][] {
  if (payload.length <= 7) return [formatBytes(payload)];
  const frames = splitPayload(payload).map((bytes, index) => [`${index}:`, ...formatBytes(bytes)]);
  return [[formatHex(payload.length, 3)], ...frames];
}

function formatCan(payload: number[], header: string[]): string[][] {
  if (payload.length <= 7) return [[...header, ...formatBytes([payload.length, ...payload])]];
  return splitPayload(payload).map((bytes, index) => {
    const controlBytes = index === 0 ? [0x10, payload.length] : [0x20 + index];
    return [...header, ...formatBytes([...controlBytes, ...bytes])];
  });
}

function formatKwp(payload: number[]): string[][] {
  const bytes = [0x80 + payload.length, ...KWP_ADDRESSES, ...payload];
  const checksum = bytes.reduce((sum, byte) => sum + byte) % 256;
  return [formatBytes([...bytes, checksum])];
}

/** The engine ECU's message as an ELM327 prints it: lines of fields. */
export function formatMessage(payload: number[], protocol: FakeProtocol, hasHeaders: boolean): string[][] {
  if (!hasHeaders) return formatHeaderless(payload);
  return protocol === 'kwp' ? formatKwp(payload) : formatCan(payload, CAN_HEADERS[protocol]);
}
