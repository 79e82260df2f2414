import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { MS_PER_MINUTE } from '../../../../../src/domain/calendar-date';
import { fetchUpstream, fetchUpstreamJson } from '../../fetch-upstream';
import type { FeedReader } from './feed-reader';

const API_URL = 'https://www.fuel-finder.service.gov.uk/api/v1';
const MAX_BATCH_COUNT = 100;

const tokenSchema = allowDataEnvelope(z.object({ access_token: z.string() }));
const batchSchema = allowDataEnvelope(z.array(z.unknown()));

/** The token lasts an hour, which is longer than a refresh. */
export async function fetchAccessToken(reader: FeedReader): Promise<string> {
  const json = {
    client_id: reader.configuration.UK_FUEL_FINDER_CLIENT_ID,
    client_secret: reader.configuration.UK_FUEL_FINDER_CLIENT_SECRET,
  };
  const request = reader.createRequest(`${API_URL}/oauth/generate_access_token`);
  const token = await fetchUpstreamJson({ ...request, json }, tokenSchema);
  return token.access_token;
}

/** Requests one batch at a time within the rate limit, until the API responds with 404 or an empty batch. */
export async function fetchAllBatches(
  reader: FeedReader,
  path: string,
  accessToken: string,
): Promise<unknown[]> {
  const rows: unknown[] = [];
  for (let batchNumber = 1; batchNumber <= MAX_BATCH_COUNT; batchNumber++) {
    await sleep(MS_PER_MINUTE / reader.configuration.UK_FUEL_FINDER_REQUESTS_PER_MINUTE);
    const { status, body } = await fetchUpstream({
      ...reader.createRequest(`${API_URL}${path}?batch-number=${batchNumber}`),
      headers: { authorization: `Bearer ${accessToken}` },
      acceptedErrorStatuses: [404],
    });
    const batch = status === 404 ? [] : batchSchema.parse(JSON.parse(body.toString()));
    if (batch.length === 0) return rows;
    rows.push(...batch);
  }
  throw new Error(`${path} has more than ${MAX_BATCH_COUNT} batches`);
}

/** The API description shows each body both bare and wrapped in `data`. */
function allowDataEnvelope<Body>(bodySchema: z.ZodType<Body>): z.ZodType<Body> {
  return bodySchema.or(
    z
      .object({ data: z.unknown() })
      .transform(({ data }) => data)
      .pipe(bodySchema),
  );
}
