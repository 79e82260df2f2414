import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join, normalize } from 'node:path';
import { test } from 'node:test';
import { buildTableFiles, OUTPUT_DIRECTORY } from '../../scripts/build-vehicle-table/table-files';
import { resolveRealDataPath } from './real-data-path';

const rebuiltFiles = buildTableFiles(resolveRealDataPath('vehicles'));

test('the committed table has the files of a rebuild', () => {
  const committedPaths = readdirSync(OUTPUT_DIRECTORY, { recursive: true }).filter((path) =>
    path.includes('.'),
  );

  assert.deepEqual(committedPaths.sort(), [...rebuiltFiles.keys()].map(normalize).sort());
});

test('each committed file equals its rebuild', () => {
  const stalePaths = [...rebuiltFiles]
    .filter(([path, text]) => readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8') !== text)
    .map(([path]) => path);

  assert.deepEqual(stalePaths, []);
});

const EXPECTED_RATINGS = [
  ['us/2010', 'Toyota', 'Prius', '1.8 L hybrid, CVT, FWD', 4.7],
  ['us/2018', 'Toyota', 'Camry', 'LE/SE, 2.5 L, 8-speed automatic, FWD', 7.35],
  ['us/2020', 'Ford', 'F-150', 'Pickup 4WD, 2.7 L, 10-speed automatic', 11.76],
  ['ca/2020', 'Honda', 'Civic', 'Sedan, 2.0 L, 6-speed manual', 8],
  ['uk/2016', 'Peugeot', '308', '1.6 BlueHDi 100 S&S Access/Active, diesel, 5-speed manual', 3.6],
];

for (const [edition, make, model, trimName, expectedLPer100] of EXPECTED_RATINGS) {
  test(`${edition} rates the ${make} ${model} at ${expectedLPer100} L/100 km`, () => {
    const trims = JSON.parse(rebuiltFiles.get(`${edition}.json`))[make][model];

    const [, , ratedLPer100] = trims.find(([name]) => name === trimName);

    assert.equal(ratedLPer100, expectedLPer100);
  });
}
