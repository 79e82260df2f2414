import { parseReceiptRecord, readReceiptRecords } from './receipt-records';

const [path] = process.argv.slice(2);

try {
  if (!path) throw new Error('Usage: npm run --silent parse-receipts -- <receipts.jsonl>');
  for (const record of readReceiptRecords(path)) console.log(JSON.stringify(parseReceiptRecord(record)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
