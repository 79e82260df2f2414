import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { scoreReceiptFile } from './receipt-scores';

const MIN_CORRECT_PERCENT = { fuelNumbers: 90, date: 95, category: 95 };
const MAX_INCORRECT_AMOUNT_PERCENT = 4;

for (const fileName of ['receipts.jsonl', 'receipts-noisy.jsonl']) {
  describe(fileName, () => {
    const scores = scoreReceiptFile(fileName);
    console.log(fileName);
    console.table(scores);

    for (const [field, minPercent] of Object.entries(MIN_CORRECT_PERCENT)) {
      test(`reads ${field} correctly on at least ${minPercent}% of receipts`, () => {
        const { correct, scored } = scores[field];

        assert.ok((correct / scored) * 100 >= minPercent, `${correct} of ${scored} are correct`);
      });
    }

    test(`gives an incorrect amount on at most ${MAX_INCORRECT_AMOUNT_PERCENT}% of receipts`, () => {
      const { incorrect, scored } = scores.amount;

      assert.ok(
        (incorrect / scored) * 100 <= MAX_INCORRECT_AMOUNT_PERCENT,
        `${incorrect} of ${scored} are incorrect`,
      );
    });
  });
}
