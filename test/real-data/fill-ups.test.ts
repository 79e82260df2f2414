import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { selectLatestFillUps } from '../../src/database/fill-ups';
import { calculateLPer100, findFillUpIntervals } from '../../src/domain/fill-ups/fill-up-intervals';
import { VEHICLE_ID } from '../support/builders';
import { buildFillUp } from '../support/expenses';
import { createTestApp } from '../support/test-app';
import { resolveRealDataPath } from './real-data-path';

test('matches each full-to-full figure of Spritmonitor to 0.01 L/100 km', async (context) => {
  const csv = readFileSync(resolveRealDataPath('fill-ups/spritmonitor.csv'), 'utf8');
  const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
  const expenses = rows.map((row) =>
    buildFillUp(row.date, Number(row.odometerKm), Number(row.volumeL), {
      isFullTank: row.fillType === 'full',
    }),
  );
  // The figure of the first row depends on a fill-up that is not in the file.
  const scoredRows = rows.slice(1).filter((row) => row.expectedLPer100 !== '');
  const { database } = await createTestApp({ expenses });

  const intervals = findFillUpIntervals(await selectLatestFillUps(database, VEHICLE_ID, rows.length));

  assert.equal(intervals.length, 36);
  const errors = intervals.map((interval, index) =>
    calculateLPer100([interval]).minus(scoredRows[index].expectedLPer100).abs().toNumber(),
  );
  const largestError = Math.max(...errors);
  context.diagnostic(`${intervals.length} intervals, largest error ${largestError.toFixed(4)} L/100 km`);
  assert.ok(largestError <= 0.01);
});
