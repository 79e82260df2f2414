import { decodeValues } from '../../../src/domain/obd/decode-values';
import { decodeSupportBitmap } from '../../../src/domain/obd/pids';

test.each([
  { pid: '0C', dataHex: '1AF8', signal: 'rpm', expected: 1726 },
  { pid: '0C', dataHex: '0000', signal: 'rpm', expected: 0 },
  { pid: '0D', dataHex: 'FE', signal: 'speedKmh', expected: 254 },
  { pid: '0D', dataHex: 'FF', signal: 'speedKmh', expected: null },
  { pid: '5E', dataHex: '0064', signal: 'fuelRateLph', expected: 5 },
  { pid: '5E', dataHex: 'FFFF', signal: 'fuelRateLph', expected: null },
  { pid: '9D', dataHex: '004B0050', signal: 'fuelRateGramsPerSecond', expected: 1.5 },
  { pid: '10', dataHex: '03E8', signal: 'airflowGramsPerSecond', expected: 10 },
  { pid: '43', dataHex: '01FE', signal: 'absoluteLoadPercent', expected: 200 },
  { pid: 'A6', dataHex: '000186A5', signal: 'odometerKm', expected: 10_000.5 },
])('PID $pid with $dataHex gives $signal $expected', ({ pid, dataHex, signal, expected }) => {
  expect(decodeValues([{ ecu: null, pid, dataHex }])[signal]).toBe(expected);
});

test('gives null, not zero, for a PID with no reading', () => {
  expect(decodeValues([{ ecu: null, pid: '0D', dataHex: '28' }]).rpm).toBeNull();
});

test('prefers the engine ECU when it answers second', () => {
  const readings = [
    { ecu: '7E9', pid: '0D', dataHex: '27' },
    { ecu: '7E8', pid: '0D', dataHex: '28' },
  ];

  expect(decodeValues(readings).speedKmh).toBe(40);
});

test('numbers the bits of a support bitmap from the PID after its own', () => {
  expect(decodeSupportBitmap('40', 'A0000005')).toEqual(['41', '43', '5E', '60']);
});
