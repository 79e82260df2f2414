import Big from 'big.js';
import { groupRows, type NonEmptyArray } from '../../src/domain/group-rows';
import { sumDecimals } from '../../src/domain/money';
import type { Edition, ModelIndex, ModelRecord, TrimRecord } from '../../src/domain/vehicles/catalog-format';
import { normalizeForSearch } from '../../src/domain/text-search';
import type { SourceRow } from './source-row';
import { joinTrimParts } from './trim-names';

interface BuiltList {
  index: ModelIndex;
  editions: Record<number, Edition>;
}

type RowGroup = NonEmptyArray<SourceRow>;

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Groups rows whose names differ only in case, accents, spacing or punctuation. Groups are sorted by name. */
function groupByName(rows: SourceRow[], getName: (row: SourceRow) => string): RowGroup[] {
  const groups = groupRows(rows, (row) => normalizeForSearch(getName(row)));
  return [...groups.values()].sort(([first], [second]) =>
    nameCollator.compare(getName(first), getName(second)),
  );
}

/** Gives each model one spelling over all editions: the first that is not in capitals, as in "Corsa". */
function unifyModelSpellings(rows: SourceRow[]): SourceRow[] {
  return groupByName(rows, (row) => `${row.make} ${row.model}`).flatMap((group) => {
    const { model } = group.find((row) => row.model !== row.model.toUpperCase()) ?? group[0];
    return group.map((row) => ({ ...row, model }));
  });
}

function countDistinct(rows: SourceRow[], getValue: (row: SourceRow) => unknown): number {
  return new Set(rows.map(getValue)).size;
}

/** Appends the qualifiers that separate rows with one trim name and different figures. */
function qualifyTrims(rows: RowGroup): SourceRow[] {
  if (countDistinct(rows, (row) => `${row.fuelGrade} ${row.ratedLPer100}`) === 1) return rows;
  const index = rows[0].qualifiers.findIndex(
    (_, qualifierIndex) =>
      countDistinct(rows, (row) => normalizeForSearch(row.qualifiers[qualifierIndex] ?? '')) > 1,
  );
  if (index === -1) return rows;

  const qualifiedRows = rows.map((row) => ({
    ...row,
    trim: joinTrimParts([row.trim, row.qualifiers[index] ?? '']),
  }));
  return groupByName(qualifiedRows, (row) => row.trim).flatMap(qualifyTrims);
}

/** Merges rows that a driver cannot tell apart, such as wheel sizes, into one trim with their median rating. */
function mergeRows(rows: RowGroup): TrimRecord {
  const ratings = rows.map((row) => row.ratedLPer100).sort((first, second) => first - second);
  const middleRatings = ratings.slice(Math.ceil(ratings.length / 2) - 1, Math.floor(ratings.length / 2) + 1);
  const median = sumDecimals(middleRatings.map((rating) => new Big(rating))).div(middleRatings.length);
  const [{ trim, fuelGrade, displacementL }] = rows;
  return [trim, fuelGrade, median.round(2).toNumber(), displacementL];
}

function buildTrims(modelRows: SourceRow[]): TrimRecord[] {
  const qualifiedRows = groupByName(modelRows, (row) => row.trim).flatMap(qualifyTrims);
  return groupByName(qualifiedRows, (row) => row.trim).map(mergeRows);
}

function buildRecord<Value>(
  rows: SourceRow[],
  field: 'year' | 'make' | 'model',
  buildValue: (group: SourceRow[]) => Value,
): Record<string, Value> {
  const groups = groupByName(rows, (row) => String(row[field]));
  return Object.fromEntries(groups.map((group) => [group[0][field], buildValue(group)]));
}

function buildModelRecords(makeRows: SourceRow[]): ModelRecord[] {
  return groupByName(makeRows, (row) => row.model).map((group) => [
    group[0].model,
    [...new Set(group.map((row) => row.year))].sort((first, second) => first - second),
  ]);
}

function buildEdition(yearRows: SourceRow[]): Edition {
  return buildRecord(yearRows, 'make', (makeRows) => buildRecord(makeRows, 'model', buildTrims));
}

export function buildList(sourceRows: SourceRow[]): BuiltList {
  const rows = unifyModelSpellings(sourceRows);
  return {
    index: buildRecord(rows, 'make', buildModelRecords),
    editions: buildRecord(rows, 'year', buildEdition),
  };
}
