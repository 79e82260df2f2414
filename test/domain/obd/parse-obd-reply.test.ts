import fc from 'fast-check';
import { parseObdReply } from '../../../src/domain/obd/parse-obd-reply';

const SAMPLE_PIDS = ['0C', '0D', 'A6', '5E', '10'];
const SAMPLE_READINGS = [
  { pid: '0C', dataHex: '1F40' },
  { pid: '0D', dataHex: '28' },
  { pid: 'A6', dataHex: '000186A0' },
  { pid: '5E', dataHex: '0064' },
  { pid: '10', dataHex: '03E8' },
];
const SAMPLE_FRAMES = ['7E81011410C1F400D28', '7E821A6000186A05E00', '7E822641003E8555555'];

test.each([
  { format: 'no headers', lines: ['410C1F40'], ecu: null },
  { format: 'echo and spaces', lines: ['010C', 'SEARCHING...', '41 0C 1F 40'], ecu: null },
  { format: 'lower case and padding', lines: ['410c1f40aaaaaa'], ecu: null },
  { format: '11-bit CAN', lines: ['7E8 04 41 0C 1F 40 00 00 00'], ecu: '7E8' },
  { format: '29-bit CAN', lines: ['18 DA F1 11 04 41 0C 1F 40'], ecu: '18DAF111' },
  { format: 'KWP 2000', lines: ['84 F1 11 41 0C 1F 40 32'], ecu: '11' },
  { format: 'ISO 9141', lines: ['48 6B 10 41 0C 1F 40 6F'], ecu: '10' },
  { format: 'J1850 PWM', lines: ['41 6B 10 41 0C 1F 40 9A'], ecu: '10' },
])('reads a reply with $format', ({ lines, ecu }) => {
  expect(parseObdReply(lines, ['0C'])).toEqual({
    kind: 'readings',
    readings: [{ ecu, pid: '0C', dataHex: '1F40' }],
  });
});

test('joins the frames of a multi-PID reply', () => {
  expect(parseObdReply(SAMPLE_FRAMES, SAMPLE_PIDS)).toMatchObject({ readings: SAMPLE_READINGS });
});

test('joins frames that have no headers', () => {
  const lines = ['011', '0:410C1F400D28', '1:A6000186A05E00', '2:641003E8555555'];

  expect(parseObdReply(lines, SAMPLE_PIDS)).toMatchObject({ readings: SAMPLE_READINGS });
});

test('separates the interleaved frames of two ECUs', () => {
  const lines = [SAMPLE_FRAMES[0], '7EA03410D27', ...SAMPLE_FRAMES.slice(1)];

  expect(parseObdReply(lines, SAMPLE_PIDS)).toMatchObject({
    readings: [...SAMPLE_READINGS, { ecu: '7EA', pid: '0D', dataHex: '27' }],
  });
});

test('keeps the reading of one ECU when another refuses', () => {
  expect(parseObdReply(['7E9037F0131', '7E803410D28'], ['0D'])).toMatchObject({
    readings: [{ dataHex: '28' }],
  });
});

test.each([
  { cause: 'a short value', lines: ['410C1F'], error: 'malformed' },
  { cause: 'an odd digit count', lines: ['410C1F400'], error: 'malformed' },
  { cause: 'a lost middle frame', lines: [SAMPLE_FRAMES[0], SAMPLE_FRAMES[2]], error: 'malformed' },
  { cause: 'a lost last frame', lines: SAMPLE_FRAMES.slice(0, 2), error: 'malformed' },
  { cause: 'unrelated text', lines: ['OK'], error: 'malformed' },
  { cause: 'another PID', lines: ['41430050'], error: 'mismatched-pid' },
  { cause: 'another service', lines: ['420C1F40'], error: 'mismatched-pid' },
  { cause: 'a refusal', lines: ['7F0131'], error: 'negative-response' },
  { cause: 'a failed checksum', lines: ['410D28 <DATA ERROR'], error: 'data-error' },
  { cause: 'a silent car', lines: ['NO DATA'], error: 'no-data' },
])('reports $cause as $error', ({ lines, error }) => {
  expect(parseObdReply(lines, SAMPLE_PIDS)).toEqual({ kind: 'error', error });
});

test('gives no incorrect reading when a reply is truncated', () => {
  const reply = SAMPLE_FRAMES.join('\r');

  fc.assert(
    fc.property(fc.nat(reply.length), (length) => {
      const result = parseObdReply(reply.slice(0, length).split('\r'), SAMPLE_PIDS);
      expect(result).toMatchObject(
        result.kind === 'error' ? { error: 'malformed' } : { readings: SAMPLE_READINGS },
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
