import { z } from 'zod';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .describe('WGS 84 degrees.');

/** A number in a query string. `z.coerce.number()` alone would read an empty parameter as 0. */
export const numberParameterSchema = z.string().trim().min(1).transform(Number);

export const latitudeParameterSchema = numberParameterSchema.pipe(latitudeSchema);
export const longitudeParameterSchema = numberParameterSchema.pipe(longitudeSchema);
