import { parseReceiptRecord, readReceiptRecords } from '../../scripts/parse-receipts/receipt-records';
import { resolveRealDataPath } from './real-data-path';

const LITRES_PER_UNIT = { L: 1, gal: 3.785411784 };
const QUANTITY_TOLERANCE = 0.0006;
const FUEL_NUMBER_FIELDS = ['amount', 'volume', 'unitPrice'];

const simplifyName = (name) => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
const isWithinTolerance = (actual, label) => Math.abs(actual - Number(label)) <= QUANTITY_TOLERANCE;

const MATCHERS = {
  amount: (actual, { expected, fuelAmount }) =>
    Number(actual) === Math.min(Number(expected.amount), Number(fuelAmount ?? Infinity)),
  volume: (actual, { expected }) =>
    isWithinTolerance(actual / LITRES_PER_UNIT[expected.volumeUnit], expected.volume),
  unitPrice: (actual, { expected }) =>
    isWithinTolerance(actual * LITRES_PER_UNIT[expected.volumeUnit], expected.unitPrice),
  grade: (actual, { expected }) => actual === expected.grade,
  station: (actual, { expected }) =>
    actual.length <= 60 && simplifyName(actual).includes(simplifyName(expected.station)),
  date: (actual, { expected }) => actual === expected.date,
  category: (actual, { expected }) => actual === expected.category,
};

/** Returns 'correct', 'incorrect' or 'missing' for each field that has a scored label. */
function scoreRecord(record) {
  const { volumeL, ...otherFields } = parseReceiptRecord(record);
  const actual = { ...otherFields, volume: volumeL };
  const outcomes = {};
  for (const [field, isMatch] of Object.entries(MATCHERS)) {
    if (record.expected[field] === null || record.unscored.includes(field)) continue;
    if (actual[field] === null) outcomes[field] = 'missing';
    else outcomes[field] = isMatch(actual[field], record) ? 'correct' : 'incorrect';
  }

  const numberOutcomes = FUEL_NUMBER_FIELDS.flatMap((field) => outcomes[field] ?? []);
  if (record.expected.category === 'fuel' && numberOutcomes.length > 0) {
    outcomes.fuelNumbers = ['incorrect', 'missing', 'correct'].find((outcome) =>
      numberOutcomes.includes(outcome),
    );
  }
  return outcomes;
}

/** Counts the outcomes of each field. `fuelNumbers` is the worst of amount, volume and unit price. */
export function scoreReceiptFile(fileName) {
  const outcomes = readReceiptRecords(resolveRealDataPath(`receipts/${fileName}`)).map(scoreRecord);
  return Object.fromEntries(
    ['fuelNumbers', ...Object.keys(MATCHERS)].map((field) => {
      const [correct, incorrect, missing] = ['correct', 'incorrect', 'missing'].map(
        (outcome) => outcomes.filter((recordOutcomes) => recordOutcomes[field] === outcome).length,
      );
      return [field, { correct, incorrect, missing, scored: correct + incorrect + missing }];
    }),
  );
}
