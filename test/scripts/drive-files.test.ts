import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readDrives } from '../../scripts/replay-drives/drive-files';

const directory = mkdtempSync(join(tmpdir(), 'drives-'));

afterAll(() => rmSync(directory, { recursive: true }));

function readCsvRows(csv) {
  writeFileSync(join(directory, 'drive.csv'), csv);
  writeFileSync(join(directory, 'drives.json'), '[{"file": "drive.csv", "fuelType": "petrol"}]');
  return readDrives(join(directory, 'drives.json'))[0].rows;
}

test.each([
  { form: 'mixed line ends', csv: 'timeSeconds,rpm\r\n0,800\n1,\r\n' },
  { form: 'spaces after commas', csv: 'timeSeconds, rpm\n0, 800\n1, \n' },
  { form: 'upper-case headers', csv: 'TIMESECONDS,RPM\n0,800\n1,\n' },
])('reads a drive with $form', ({ csv }) => {
  expect(readCsvRows(csv)).toMatchObject([
    { timeSeconds: 0, rpm: 800 },
    { timeSeconds: 1, rpm: null },
  ]);
});

test('names the file, value and column of a cell that is not a number', () => {
  expect(() => readCsvRows('timeSeconds,rpm\n0,N/A\n')).toThrow(/drive\.csv.*"N\/A".*\[0\]\.rpm/s);
});

test('rejects a drive with no rows', () => {
  expect(() => readCsvRows('timeSeconds,rpm\n')).toThrow('Expected at least one record');
});
