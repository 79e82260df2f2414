import Big from 'big.js';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/sqlite-core';

const SCALE = 1_000_000;

function fromMillionths(millionths: number): Big {
  return new Big(`${millionths}e-6`);
}

/** A decimal stored as an integer count of millionths, so that SQL `SUM` is exact. */
export const decimal = customType<{ data: Big; driverData: number }>({
  dataType: () => 'integer',
  toDriver: (value) => value.times(SCALE).round().toNumber(),
  fromDriver: fromMillionths,
});

/** The exact sum of a `decimal` column or expression; 0 for no rows. */
export function sumDecimalColumn(expression: SQLWrapper): SQL<Big> {
  return sql`coalesce(sum(${expression}), 0)`.mapWith(fromMillionths);
}

/**
 * The product of two non-negative `decimal` columns, rounded half up to millionths. The whole and
 * fractional parts of the second are multiplied separately, so that no term overflows 64 bits.
 */
export function multiplyDecimalColumns(firstColumnName: string, secondColumnName: string): SQL {
  const wholeProduct = `${firstColumnName} * (${secondColumnName} / ${SCALE})`;
  const fractionProduct = `(${firstColumnName} * (${secondColumnName} % ${SCALE}) + ${SCALE / 2}) / ${SCALE}`;
  return sql.raw(`${wholeProduct} + ${fractionProduct}`);
}
