import type { FuelGrade } from '../../src/domain/fuel/grades';
import { FIRST_CATALOG_YEAR } from '../../src/domain/vehicles/catalog-format';
import { type CsvRecord, parseCsv } from './csv-files';
import { normalizeMake } from './make-names';
import { splitModelName } from './model-names';
import type { SourceRow } from './source-row';
import { describeEngine, describeTransmission, joinTrimParts } from './trim-names';

const REQUIRED_COLUMNS = [
  'model year',
  'make',
  'model',
  'engine size (l)',
  'transmission',
  'fuel type',
  'combined (l/100 km)',
];

/** E (E85) and N (natural gas) have no grade. A flex-fuel vehicle also has a row for petrol. */
const FUEL_GRADES: Record<string, FuelGrade> = { X: 'regular', Z: 'premium', D: 'diesel' };

function convertRecord(record: CsvRecord): SourceRow[] {
  const { transmission = '' } = record;
  const year = Number(record['model year']);
  const fuelGrade = FUEL_GRADES[record['fuel type'] ?? ''];
  if (!fuelGrade || year < FIRST_CATALOG_YEAR) return [];

  const make = normalizeMake(record.make ?? '');
  const { model, variant } = splitModelName(make, record.model ?? '');
  const displacementL = Number(record['engine size (l)']) || null;
  const trim = joinTrimParts([
    variant,
    describeEngine(displacementL, fuelGrade === 'diesel' ? 'diesel' : ''),
    describeTransmission(transmission),
  ]);
  const qualifiers = [
    `${fuelGrade} fuel`,
    `${record.cylinders} cylinders`,
    transmission.startsWith('AM') ? 'automated manual' : '',
    /^A[SV]\d/.test(transmission) ? 'select shift' : '',
    record['vehicle class'] ?? '',
  ];
  const ratedLPer100 = Number(record['combined (l/100 km)']);
  return [{ year, make, model, trim, qualifiers, fuelGrade, ratedLPer100, displacementL }];
}

/** Parses one fuel consumption ratings file of Natural Resources Canada. */
export function parseCanadaList(csvText: string): SourceRow[] {
  return parseCsv(csvText, REQUIRED_COLUMNS).flatMap(convertRecord);
}
