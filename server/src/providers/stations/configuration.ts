import { existsSync } from 'node:fs';
import { z } from 'zod';
import { baseUrlSchema } from '../build-upstream-url';

const NATIONAL_FEED_NAMES = ['france', 'spain', 'italy', 'uk'] as const;
export type NationalFeedName = (typeof NATIONAL_FEED_NAMES)[number];

/** The environment variables of `GET /stations`. With none set, nothing is downloaded. */
export const stationConfigurationSchema = z
  .object({
    STATION_FEEDS: z
      .string()
      .transform((list) => [...new Set(list.toLowerCase().match(/[^\s,]+/g))])
      .pipe(z.array(z.enum(NATIONAL_FEED_NAMES)))
      .default([]),
    STATION_OSM_EXTRACT: z.string().refine(existsSync, 'must be the path of an existing file').optional(),
    STATION_CACHE_DIRECTORY: z.string().default('.cache/stations'),
    STATION_REFRESH_MINUTES: z.coerce.number().positive().max(1440).default(30),
    STATION_FEED_MIRROR_URL: baseUrlSchema.optional(),
    UK_FUEL_FINDER_CLIENT_ID: z.string().optional(),
    UK_FUEL_FINDER_CLIENT_SECRET: z.string().optional(),
    UK_FUEL_FINDER_REQUESTS_PER_MINUTE: z.coerce.number().positive().default(30),
    HERE_FUEL_API_KEY: z.string().optional(),
    HERE_FUEL_URL: baseUrlSchema.default('https://fuel.hereapi.com'),
  })
  .superRefine((configuration, context) => {
    if (!configuration.STATION_FEEDS.includes('uk')) return;
    for (const variable of ['UK_FUEL_FINDER_CLIENT_ID', 'UK_FUEL_FINDER_CLIENT_SECRET'] as const) {
      if (configuration[variable]) continue;
      context.addIssue({
        code: 'custom',
        path: [variable],
        message: 'is required when STATION_FEEDS has uk',
      });
    }
  });

export type StationConfiguration = z.infer<typeof stationConfigurationSchema>;
