import { z } from 'zod';

/** The body of every 4xx and 5xx response. */
export const errorResponseSchema = z.object({
  code: z.enum([
    'invalid_request',
    'not_found',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'upstream_failure',
    'upstream_timeout',
  ]),
  message: z.string().describe('For developers. The app shows its own text.'),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
