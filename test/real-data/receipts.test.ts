import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { scoreReceiptFile } from './receipt-scores';

const MIN_RIGHT_PERCENT = { fuelNumbers: 90, date: 95, category: 95 };
const MAX_WRONG_AMOUNT_PERCENT = 4;

for (const fileName of ['receipts.jsonl', 'receipts-noisy.jsonl']) {
  describe(fileName, () => {
    const scores = scoreReceiptFile(fileName);
    console.log(fileName);
    console.table(scores);

    for (const [field, minPercent] of Object.entries(MIN_RIGHT_PERCENT)) {
      test(`reads ${field} correctly on at least ${minPercent}% of receipts`, () => {
        const { right, scored } = scores[field];

        assert.ok((right / scored) * 100 >= minPercent, `${right} of ${scored} are right`);
      });
    }

    test(`gives a wrong amount on at most ${MAX_WRONG_AMOUNT_PERCENT}% of receipts`, () => {
      const { wrong, scored } = scores.amount;

      assert.ok((wrong / scored) * 100 <= MAX_WRONG_AMOUNT_PERCENT, `${wrong} of ${scored} are wrong`);
    });
  });
}
