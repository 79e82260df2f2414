import Big from 'big.js';
import { CO2_KG_PER_LITRE } from '../../src/domain/fuel/consumption';
import type { FuelType } from '../../src/domain/fuel/grades';
import { convertConsumption } from '../../src/domain/units';
import { normalizeForSearch } from '../../src/domain/text-search';
import { type CsvRecord, parseCsv } from './csv-files';
import { normalizeMake } from './make-names';
import { removeLeadingWords, splitModelName } from './model-names';
import type { SourceRow } from './source-row';
import { describeEngine, describeTransmission, joinTrimParts } from './trim-names';
import { cleanDescription, cleanModelText } from './uk-text';

/** The 2009 edition has no header. These are the first columns of the 2010 edition, which match it. */
const HEADER_2009 =
  'Manufacturer,Model,Description,Transmission,Engine Capacity,Fuel Type,Metric Urban,Metric Extra-Urban,' +
  'Metric Combined,Imperial Urban,Imperial Extra-Urban,Imperial Combined,CO2 g/km\r\n';

/** Each edition has the rating columns of one test cycle or of both. */
const REQUIRED_COLUMNS = [
  'manufacturer',
  'model',
  'description',
  'transmission',
  'engine capacity',
  'fuel type',
];

const RATING_COLUMNS = {
  WLTP: { lPer100: 'wltp metric combined', mpg: 'wltp imperial combined', co2: 'wltp co2' },
  NEDC: { lPer100: 'metric combined', mpg: 'imperial combined', co2: 'co2 g/km' },
};

/** Relative differences from the litres column. CO2 per litre varies with the test fuel. */
const MPG_TOLERANCE = 0.1;
const CO2_TOLERANCE = 0.2;

/** No car is rated below this without charging, so a lower figure marks a plug-in filed as a hybrid. */
const MIN_CO2_G_PER_KM = 70;
const PLUG_IN_PATTERN = /[Pp]lug.?[Ii]n|PHEV|\b[4S] E-Hybrid/;

/** Makes that are filed under another manufacturer, with a pattern for their Model column. */
const NESTED_MAKES = { Chrysler: /^Chrysler /i, Cupra: /^Cupra /i, Ineos: /^Grenadier/i, Jaguar: /^E-Pace/i };

/** Values of the Model column that group several models, which the Description column names. */
const MODEL_FAMILY_PATTERN = /^(All Models|R?S Series)$/;

function parseFuelType(record: CsvRecord): FuelType | null {
  if (PLUG_IN_PATTERN.test(`${record.powertrain} ${record.model} ${record.description}`)) return null;
  if (record['fuel type']?.startsWith('Petrol')) return 'petrol';
  return record['fuel type']?.startsWith('Diesel') ? 'diesel' : null;
}

/** WLTP where a row has both, as it is closer to real consumption. */
function getTestCycle(record: CsvRecord): keyof typeof RATING_COLUMNS {
  return Number(record[RATING_COLUMNS.WLTP.lPer100]) > 0 ? 'WLTP' : 'NEDC';
}

/** Returns L/100 km, or null if the row's own mpg or CO2 contradicts it. */
function parseRating(record: CsvRecord, fuelType: FuelType): number | null {
  const columns = RATING_COLUMNS[getTestCycle(record)];
  const lPer100 = Number(record[columns.lPer100]);
  const mpg = Number(record[columns.mpg]);
  const co2GPerKm = Number(record[columns.co2]);
  if (!(lPer100 > 0 && mpg > 0 && co2GPerKm >= MIN_CO2_G_PER_KM)) return null;

  const lPer100FromMpg = convertConsumption(new Big(mpg), 'uk-mpg').toNumber();
  const lPer100FromCo2 = co2GPerKm / 10 / CO2_KG_PER_LITRE[fuelType].toNumber();
  const isConsistent =
    Math.abs(lPer100FromMpg / lPer100 - 1) <= MPG_TOLERANCE &&
    Math.abs(lPer100FromCo2 / lPer100 - 1) <= CO2_TOLERANCE;
  return isConsistent ? lPer100 : null;
}

function parseDisplacementL(record: CsvRecord): number | null {
  const capacityCc = Number(record['engine capacity']);
  return capacityCc >= 600 && capacityCc <= 8500 ? Math.round(capacityCc / 10) / 100 : null;
}

function parseNames(record: CsvRecord): { make: string; model: string; version: string } {
  const modelText = cleanModelText(record.model ?? '');
  const [nestedMake] = Object.entries(NESTED_MAKES).find(([, pattern]) => pattern.test(modelText)) ?? [];
  const make = nestedMake ?? normalizeMake(record.manufacturer ?? '');
  const [makeWord = ''] = make.split(' ');
  const description = removeLeadingWords(cleanDescription(record.description ?? ''), makeWord);

  const fullName = MODEL_FAMILY_PATTERN.test(modelText)
    ? description
    : removeLeadingWords(modelText, makeWord);
  const { model, variant } = splitModelName(make, fullName);
  const descriptionKeys = description.split(' ').map(normalizeForSearch);
  const variantWords = variant
    .split(' ')
    .filter((word) => !descriptionKeys.includes(normalizeForSearch(word)));
  return { make, model, version: [...variantWords, removeLeadingWords(description, model)].join(' ').trim() };
}

function convertRecord(record: CsvRecord, year: number): SourceRow[] {
  const fuelType = parseFuelType(record);
  const ratedLPer100 = fuelType && parseRating(record, fuelType);
  if (!fuelType || !ratedLPer100) return [];

  const { make, model, version } = parseNames(record);
  const displacementL = parseDisplacementL(record);
  const isHybrid = /Electric|Hybrid/.test(record['fuel type'] ?? '');
  const hasEngineSize = /\b\d\.\d/.test(version);
  const { transmission = '' } = record;
  const trim = joinTrimParts([
    version,
    describeEngine(hasEngineSize ? null : displacementL, isHybrid ? `${fuelType} hybrid` : fuelType),
    describeTransmission(transmission),
  ]);
  const powerPs = Math.round(Number(record['engine power (ps)']));
  const qualifiers = [
    describeEngine(displacementL, ''),
    transmission.includes('AWD') ? 'AWD' : '',
    powerPs > 0 ? `${powerPs}PS` : '',
    `${getTestCycle(record)} test`,
  ];
  const fuelGrade = fuelType === 'diesel' ? 'diesel' : 'regular';
  return [{ year, make, model, trim, qualifiers, fuelGrade, ratedLPer100, displacementL }];
}

/** Parses one file of the Vehicle Certification Agency's edition for `year`. */
export function parseUkList(csvText: string, year: number): SourceRow[] {
  const records = parseCsv(year === 2009 ? HEADER_2009 + csvText : csvText, REQUIRED_COLUMNS);
  return records.flatMap((record) => convertRecord(record, year));
}
