import { z } from 'zod';
import { baseUrlSchema } from './providers/build-upstream-url';
import { stationConfigurationSchema } from './providers/stations/configuration';

/** Inside the app's timeout of 8 s. */
const MAX_UPSTREAM_TIMEOUT_MS = 5000;

const positiveIntegerSchema = z.coerce.number().int().positive();
const mailboxSchema = z.string('must be set to a mail address').regex(/\S@\S/);
const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

/** The environment variables of both entries. */
export const serverConfigurationSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(120),
  FEEDBACK_RATE_LIMIT_PER_HOUR: positiveIntegerSchema.default(10),
  UPSTREAM_TIMEOUT_MS: positiveIntegerSchema.max(MAX_UPSTREAM_TIMEOUT_MS).default(MAX_UPSTREAM_TIMEOUT_MS),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

const providerConfigurationSchema = z
  .object({
    VALHALLA_URL: baseUrlSchema.optional(),
    PHOTON_URL: baseUrlSchema.optional(),
    HERE_API_KEY: z.string().default(''),
    HERE_ROUTING_URL: baseUrlSchema.default('https://router.hereapi.com'),
    HERE_AUTOSUGGEST_URL: baseUrlSchema.default('https://autosuggest.search.hereapi.com'),
    HERE_GEOCODE_URL: baseUrlSchema.default('https://geocode.search.hereapi.com'),
  })
  .refine(({ VALHALLA_URL, HERE_API_KEY }) => VALHALLA_URL ?? HERE_API_KEY, {
    path: ['VALHALLA_URL'],
    error: 'is required unless HERE_API_KEY is set',
  })
  .refine(({ PHOTON_URL, HERE_API_KEY }) => PHOTON_URL ?? HERE_API_KEY, {
    path: ['PHOTON_URL'],
    error: 'is required unless HERE_API_KEY is set',
  });

const mailConfigurationSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp:// or smtps:// URL' }),
  FEEDBACK_FROM: mailboxSchema,
  FEEDBACK_TO: mailboxSchema,
});

export const productionConfigurationSchema = serverConfigurationSchema
  .and(providerConfigurationSchema)
  .and(mailConfigurationSchema)
  .and(stationConfigurationSchema);

export type ServerConfiguration = z.infer<typeof serverConfigurationSchema>;
export type ProductionConfiguration = z.infer<typeof productionConfigurationSchema>;

/**
 * A blank variable counts as unset. The error names every missing or invalid variable, but not its
 * value, which may be a secret.
 */
export function parseConfiguration<T>(schema: z.ZodType<T>, environment: Partial<Record<string, string>>): T {
  const variables = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(`Invalid configuration (see docs/backend.md):\n${lines.join('\n')}`);
}
