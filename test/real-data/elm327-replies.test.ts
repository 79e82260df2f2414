import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { decodeValues } from '../../src/domain/obd/decode-values';
import { assembleMessages } from '../../src/domain/obd/ecu-messages';
import { parseTextReply } from '../../src/domain/obd/elm327-text';
import { parseObdReply, type PidReading } from '../../src/domain/obd/parse-obd-reply';
import { decodeSupportBitmap, getDataByteCount } from '../../src/domain/obd/pids';
import { createElm327Client } from '../../src/services/adapter/elm327-client';
import { createFakeClock } from '../fakes/clock';
import { resolveRealDataPath } from './real-data-path';

const RANDOM_SPLIT_COUNT = 200;

const replyCases = JSON.parse(readFileSync(resolveRealDataPath('obd/elm327-replies.json'), 'utf8'));

/** The lines that the production client takes as the reply, or null if it is still waiting for one. */
async function receiveReply(command: string, chunks: string[]) {
  const client = createElm327Client(async () => {}, createFakeClock());
  const reply = client.sendCommand(command);
  chunks.forEach((chunk) => client.receiveChunk(chunk));
  client.close();
  return reply.catch(() => null);
}

/** Every split in two, single bytes, and seeded random splits. */
function listSplits(reply: string) {
  const indexes = Array.from({ length: reply.length - 1 }, (_, index) => index + 1);
  const randomCuts = fc.sample(fc.subarray(indexes), { seed: 327, numRuns: RANDOM_SPLIT_COUNT });
  return [...indexes.map((index) => [index]), indexes, ...randomCuts].map((cuts) =>
    [0, ...cuts].map((start, index) => reply.slice(start, cuts[index])),
  );
}

/** A trailing odd digit is the reply count. */
function listRequestedPids(command: string) {
  return command.replace(/ /g, '').slice(2).match(/../g) ?? [];
}

function sortByEcu(readings) {
  return [...readings].sort((a, b) => (a.ecu ?? '').localeCompare(b.ecu ?? ''));
}

function assertReading(reading: PidReading, expected) {
  assert.deepEqual(reading, { ecu: expected.ecu, pid: expected.pid, dataHex: expected.data });
  if (expected.supportedPids) {
    assert.deepEqual(decodeSupportBitmap(reading.pid, reading.dataHex), expected.supportedPids);
  }
  const values = decodeValues([reading]);
  assert.deepEqual(
    { ...values, absoluteLoadPercent: values.absoluteLoadPercent?.toFixed(5) },
    {
      rpm: expected.rpm ?? null,
      speedKmh: expected.speedKmh ?? null,
      fuelRateLph: expected.fuelRateLph ?? null,
      fuelRateGramsPerSecond: expected.engineFuelRateGps ?? null,
      airflowGramsPerSecond: expected.mafGps ?? null,
      absoluteLoadPercent: expected.absoluteLoadPercent?.toFixed(5),
      odometerKm: expected.odometerKm ?? null,
    },
  );
}

/** For a PID or service that the app never requests, the framing must be right and no reading may result. */
function assertFramingOnly(lines: string[], command: string, { ecu, pid, data, vin }) {
  const payloadHex = vin ? `490201${Buffer.from(vin).toString('hex').toUpperCase()}` : `41${pid}${data}`;
  assert.deepEqual(assembleMessages(lines), [{ ecu, payloadHex, isComplete: true }]);
  assert.equal(parseObdReply(lines, listRequestedPids(command)).kind, 'error');
}

function assertExpectedResult(lines: string[] | null, command: string, expected) {
  if (expected.status === 'incomplete' || expected.status === 'empty') return assert.equal(lines, null);
  assert.ok(lines);

  const reply = /^AT/i.test(command)
    ? parseTextReply(lines)
    : parseObdReply(lines, listRequestedPids(command));
  if (expected.status !== 'ok') {
    return assert.deepEqual(reply, { kind: 'error', error: expected.status.replaceAll('_', '-') });
  }
  if (expected.text) return assert.deepEqual(reply, { kind: 'text', text: expected.text });

  const [firstReading] = expected.readings;
  if (firstReading.vin || getDataByteCount(firstReading.pid) === undefined) {
    return assertFramingOnly(lines, command, firstReading);
  }

  assert.equal(reply.kind, 'readings');
  const expectedReadings = sortByEcu(expected.readings);
  assert.equal(reply.readings.length, expectedReadings.length);
  sortByEcu(reply.readings).forEach((reading, index) => assertReading(reading, expectedReadings[index]));
}

describe('each recorded ELM327 reply gives its expected result however its bytes are split', () => {
  for (const { id, command, reply, chunks = [reply], expected } of replyCases) {
    test(id, async () => {
      for (const split of [[reply], chunks, ...listSplits(reply)]) {
        assertExpectedResult(await receiveReply(command, split), command, expected);
      }
    });
  }
});
