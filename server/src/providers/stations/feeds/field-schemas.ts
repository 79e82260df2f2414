import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import { convertDecimalText, coordinatesSchema } from '../../../../../contract/coordinates';
import { decimalStringSchema } from '../../../../../contract/money';
import { MS_PER_MINUTE } from '../../../../../src/domain/calendar-date';

const MIN_PRICE_PER_LITRE = 0.5;
const MAX_PRICE_PER_LITRE = 8;

/** Euros or pounds. A price outside the range is a placeholder or has a misplaced decimal point. */
export const pricePerLitreSchema = z
  .string()
  .transform((text) => text.replace(',', '.'))
  .pipe(decimalStringSchema)
  .refine((price) => Number(price) >= MIN_PRICE_PER_LITRE && Number(price) <= MAX_PRICE_PER_LITRE);

/** `48.183, 3.309` */
export const coordinatePairSchema = z
  .string()
  .transform((pair) => pair.split(','))
  .pipe(z.tuple([z.string(), z.string()]))
  .transform(([lat, lng]) => ({ lat: convertDecimalText(lat), lng: convertDecimalText(lng) }))
  .pipe(coordinatesSchema);

/** Converts a timestamp with any offset to UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

/** Converts `2026-09-18T09:07:28` in `timeZone` to a UTC timestamp, ignoring any offset in the text. */
export function createLocalTimeSchema(timeZone: string) {
  return z
    .string()
    .transform((text) => text.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length))
    .pipe(z.iso.datetime({ local: true }))
    .transform((localTime) => {
      const localTimeMs = Date.parse(`${localTime}Z`);
      const subtractOffsetAt = (date: Date) =>
        new Date(localTimeMs - tzOffset(timeZone, date) * MS_PER_MINUTE);
      // The second pass corrects the offset within hours of a daylight saving transition.
      return subtractOffsetAt(subtractOffsetAt(new Date(localTimeMs))).toISOString();
    });
}

/** Converts `07/11/2026 0:35:18` in `timeZone` to a UTC timestamp. */
export function createDayFirstTimeSchema(timeZone: string) {
  return z
    .string()
    .transform((text) => {
      const [day, month, year, time] = text.split(/[/ ]/);
      return `${year}-${month}-${day}T${time?.padStart('HH:mm:ss'.length, '0')}`;
    })
    .pipe(createLocalTimeSchema(timeZone));
}
