import Big from 'big.js';
import type { FuelGrade } from '../../src/domain/fuel/grades';
import { convertConsumption } from '../../src/domain/units';
import { FIRST_CATALOG_YEAR } from '../../src/domain/vehicles/catalog-format';
import { type CsvRecord, parseCsv } from './csv-files';
import { normalizeMake } from './make-names';
import { splitModelName } from './model-names';
import type { SourceRow } from './source-row';
import { describeEngine, describeTransmission, joinTrimParts } from './trim-names';

const REQUIRED_COLUMNS = [
  'year',
  'make',
  'basemodel',
  'model',
  'fueltype1',
  'comb08',
  'displ',
  'trany',
  'drive',
];

const FUEL_GRADES: Record<string, FuelGrade> = {
  'Regular Gasoline': 'regular',
  'Midgrade Gasoline': 'midgrade',
  'Premium Gasoline': 'premium',
  Diesel: 'diesel',
};

const ENGINE_TYPES: Record<string, string> = {
  Diesel: 'diesel',
  Hybrid: 'hybrid',
  'Plug-in Hybrid': 'plug-in hybrid',
};

const DRIVE_NAMES: Record<string, string> = {
  'Front-Wheel Drive': 'FWD',
  'Rear-Wheel Drive': 'RWD',
  'All-Wheel Drive': 'AWD',
  '4-Wheel or All-Wheel Drive': 'AWD',
  '4-Wheel Drive': '4WD',
  'Part-time 4-Wheel Drive': '4WD',
};

/** Values of `baseModel` that group several models, such as the BMW M3 and M5. */
const MODEL_FAMILIES = ['M', 'RS', 'Range Rover'];

/** Removes the injection codes, which mean nothing to a driver, from `eng_dscr`. */
function describeEngineNotes(engineNotes: string): string {
  return joinTrimParts(engineNotes.split(/\s*;\s*/).filter((note) => !/^(SIDI|SIDI & PFI)$/.test(note)));
}

function convertRecord(record: CsvRecord): SourceRow[] {
  const fullName = (record.model ?? '').replace(/\s+/g, ' ');
  const { basemodel: baseModel = '', trany = '', drive = '' } = record;
  const year = Number(record.year);
  const fuelGrade = FUEL_GRADES[record.fueltype1 ?? ''];
  if (!fuelGrade || year < FIRST_CATALOG_YEAR) return [];

  const make = normalizeMake(record.make ?? '');
  const { model } = splitModelName(make, MODEL_FAMILIES.includes(baseModel) ? fullName : baseModel);
  const fullModelName = splitModelName(make, fullName);
  const displacementL = Number(record.displ) || null;
  const driveName = DRIVE_NAMES[drive] ?? '';
  const trim = joinTrimParts([
    fullModelName.model === model ? fullModelName.variant : fullName,
    describeEngine(displacementL, ENGINE_TYPES[record.atvtype ?? ''] ?? ''),
    describeTransmission(trany),
    /\b[24AFR]WD\b/.test(fullName) ? '' : driveName,
  ]);
  const qualifiers = [
    record.tcharger ? 'turbo' : '',
    record.scharger ? 'supercharged' : '',
    describeEngineNotes(record.eng_dscr ?? ''),
    record.startstop === 'Y' ? 'stop-start' : '',
    `${fuelGrade} fuel`,
    trany.includes('(AM') ? 'automated manual' : '',
    /S\d/.test(trany) ? 'select shift' : '',
    driveName,
  ];
  const ratedLPer100 = convertConsumption(new Big(record.comb08 ?? ''), 'us-mpg').toNumber();
  return [{ year, make, model, trim, qualifiers, fuelGrade, ratedLPer100, displacementL }];
}

/** Parses vehicles.csv of fueleconomy.gov. */
export function parseUsList(csvText: string): SourceRow[] {
  return parseCsv(csvText, REQUIRED_COLUMNS).flatMap(convertRecord);
}
