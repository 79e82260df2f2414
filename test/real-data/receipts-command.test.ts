import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { readReceiptRecords } from '../../scripts/parse-receipts/receipt-records';
import { resolveRealDataPath } from './real-data-path';

const OUTPUT_KEYS = ['id', 'amount', 'volumeL', 'unitPrice', 'grade', 'station', 'date', 'category'];

function runCommand(path) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/parse-receipts/main.ts', path], {
    encoding: 'utf8',
  });
}

test('prints one JSON line of fields for each record, in order', () => {
  const path = resolveRealDataPath('receipts/receipts.jsonl');

  const results = runCommand(path)
    .stdout.trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  assert.deepEqual(
    results.map((result) => [result.id, Object.keys(result)]),
    readReceiptRecords(path).map(({ id }) => [id, OUTPUT_KEYS]),
  );
});

test('fails on a file of another format and names the line', () => {
  const { status, stderr } = runCommand(resolveRealDataPath('receipts/README.md'));

  assert.equal(status, 1);
  assert.match(stderr, /README\.md:1 is not a receipt record/);
});
