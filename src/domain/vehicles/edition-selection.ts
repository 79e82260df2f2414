import type { ModelRecord } from './catalog-format';

export interface CatalogModel {
  name: string;
  /** The edition that the model's figures come from, which can differ from the vehicle's year. */
  editionYear: number;
}

/** The editions whose models are offered for `targetYear`. Both bounds are inclusive. */
export interface EditionRange {
  targetYear: number;
  minYear: number;
  maxYear: number;
}

/** Extends `range` to the make's editions on both sides, if `targetYear` is in a gap between them. */
function extendOverGap(range: EditionRange, makeYears: number[]): EditionRange {
  const earlierYears = makeYears.filter((year) => year <= range.targetYear);
  const laterYears = makeYears.filter((year) => year >= range.targetYear);
  if (earlierYears.length === 0 || laterYears.length === 0) return range;
  return {
    targetYear: range.targetYear,
    minYear: Math.min(range.minYear, Math.max(...earlierYears)),
    maxYear: Math.max(range.maxYear, Math.min(...laterYears)),
  };
}

/** Returns the models of one make that have an edition in `range`, each with the nearest; a tie takes the later. */
export function selectModels(modelRecords: ModelRecord[], range: EditionRange): CatalogModel[] {
  const makeYears = modelRecords.flatMap(([, editionYears]) => editionYears);
  const { targetYear, minYear, maxYear } = extendOverGap(range, makeYears);

  return modelRecords.flatMap(([name, editionYears]) => {
    const [editionYear] = editionYears
      .filter((year) => year >= minYear && year <= maxYear)
      .sort(
        (first, second) => Math.abs(first - targetYear) - Math.abs(second - targetYear) || second - first,
      );
    return editionYear === undefined ? [] : [{ name, editionYear }];
  });
}
