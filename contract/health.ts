import { z } from 'zod';
import { stationFeedStatusSchema } from './stations';

/** The body of the response to `GET /health`. */
export const healthResponseSchema = z.object({
  status: z.literal('ok').describe('The process accepts requests. No provider is called.'),
  stationFeeds: z.array(stationFeedStatusSchema),
});
