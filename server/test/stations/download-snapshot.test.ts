import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_HOUR } from '../../../src/domain/calendar-date';
import { spainFeed } from '../../src/providers/stations/feeds/spain';
import { createSpanishFile, createSpanishRows, downloadFromLoopback } from './fixtures';

const NO_PRICE = { 'Precio Gasolina 95 E5': '' };

function downloadRows(context, rows, previousSnapshot = null) {
  const handleRequest = (_request, response) => response.end(createSpanishFile(rows));
  return downloadFromLoopback(context, spainFeed, handleRequest, previousSnapshot);
}

async function downloadAfter100Stations(context, rows, elapsedHours = 1) {
  const snapshot = await downloadRows(context, createSpanishRows(100));
  return downloadRows(context, rows, { ...snapshot, downloadedAt: Date.now() - elapsedHours * MS_PER_HOUR });
}

test('rejects a download with no stations', async (context) => {
  await assert.rejects(downloadRows(context, []), /no valid station/);
});

test('rejects a national download with no prices', async (context) => {
  await assert.rejects(downloadRows(context, createSpanishRows(3, NO_PRICE)), /no valid price/);
});

test('accepts 90% of the previous stations', async (context) => {
  const { stations } = await downloadAfter100Stations(context, createSpanishRows(90));

  assert.equal(stations.length, 90);
});

test('rejects 89% of the previous stations as truncated', async (context) => {
  await assert.rejects(
    downloadAfter100Stations(context, createSpanishRows(89), 71),
    /truncated: it has 89 stations/,
  );
});

test('rejects a download that has all stations and half of the prices', async (context) => {
  const rows = [...createSpanishRows(50), ...createSpanishRows(100, NO_PRICE).slice(50)];

  await assert.rejects(downloadAfter100Stations(context, rows), /truncated: it has 50 prices/);
});

test('accepts a smaller download once the previous one is three days old', async (context) => {
  const { stations } = await downloadAfter100Stations(context, createSpanishRows(50), 73);

  assert.equal(stations.length, 50);
});
