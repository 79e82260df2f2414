import { z } from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

const degreesSchema = z.number('must be a number of degrees, such as 42.5');
const latitudeSchema = degreesSchema.min(-90, 'must be at least -90').max(90, 'must be at most 90');
const longitudeSchema = degreesSchema.min(-180, 'must be at least -180').max(180, 'must be at most 180');

export const coordinatesSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .describe('WGS 84 degrees.');

/**
 * Converts `1.5` or `1,5` to a number, and leaves any other value to the schema. `z.coerce.number()` would
 * read empty text as 0.
 */
export function convertDecimalText(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = value.trim().replace(',', '.');
  return DECIMAL_PATTERN.test(text) ? Number(text) : value;
}

export const latitudeTextSchema = z.preprocess(convertDecimalText, latitudeSchema);
export const longitudeTextSchema = z.preprocess(convertDecimalText, longitudeSchema);
