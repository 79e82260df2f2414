import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { readDrives } from '../../scripts/replay-drives/drive-files';
import { findSignals } from '../../scripts/replay-drives/play-rows';
import { replayDrive } from '../../scripts/replay-drives/replay-drive';
import { resolveRealDataPath } from './real-data-path';

const indexPath = resolveRealDataPath('drives/drives.json');
const index = JSON.parse(readFileSync(indexPath, 'utf8'));
const drives = readDrives(indexPath).map((drive, driveIndex) => ({ ...index[driveIndex], ...drive }));

const sumField = (records, field) => records.reduce((total, record) => total + record[field], 0);

async function measureDrive(drive, options) {
  const result = await replayDrive(drive, options);
  const confirmedTrips = result.trips.filter((trip) => trip.isConfirmed);
  return {
    ...result,
    tripCount: confirmedTrips.length,
    distanceKm: sumField(confirmedTrips, 'distanceKm'),
    fuelL: sumField(confirmedTrips, 'fuelL'),
  };
}

/** An `expected` of null is not scored. */
function assertWithinPercent(actual, expected, tolerancePercent) {
  if (expected === null) return;
  const isWithinTolerance = Math.abs(actual - expected) <= (expected * tolerancePercent) / 100;
  assert.ok(isWithinTolerance, `expected ${expected} ± ${tolerancePercent}%, received ${actual}`);
}

describe('with the adapter', () => {
  for (const drive of drives.filter(({ hasObd }) => hasObd)) {
    test(`${drive.file} gives its trips, distance and fuel`, async () => {
      const signals = findSignals(drive.rows);
      const isLoadOnly = !signals.includes('fuelRateLph') && !signals.includes('airflowGramsPerSecond');

      const actual = await measureDrive(drive, { isGpsOnly: false });

      assertWithinPercent(actual.tripCount, drive.expected.tripCount, 0);
      assertWithinPercent(actual.distanceKm, drive.expected.distanceKm, 2);
      assertWithinPercent(actual.fuelL, drive.expected.fuelL, isLoadOnly ? 10 : 3);
      assertWithinPercent(actual.pollRequestCount, actual.sampleCount, 3);
    });
  }
});

test('GPS alone gives the total distance of all drives within 2%', async (context) => {
  const gpsDrives = drives.filter(({ hasGps }) => hasGps);
  const results = [];

  for (const drive of gpsDrives) {
    const actual = await measureDrive(drive, { isGpsOnly: true });
    results.push(actual);
    await context.test(`${drive.file} gives its trips and distance`, () => {
      assertWithinPercent(actual.tripCount, drive.expected.tripCount, 0);
      assertWithinPercent(actual.distanceKm, drive.expected.distanceKm, 6);
    });
  }

  const expectedResults = gpsDrives.map(({ expected }) => expected);
  assertWithinPercent(sumField(results, 'distanceKm'), sumField(expectedResults, 'distanceKm'), 2);
});
