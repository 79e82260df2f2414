import type { z } from 'zod';
import { MS_PER_MINUTE } from '../../../../../src/domain/calendar-date';
import { fetchUpstream } from '../../fetch-upstream';
import type { StationConfiguration } from '../configuration';

const DOWNLOAD_TIMEOUT_MS = 2 * MS_PER_MINUTE;
const MAX_DOWNLOAD_BYTES = 100 * 1024 * 1024;

/** Downloads and validates the rows of one feed, for one refresh. */
export class FeedReader {
  skippedRowCount = 0;
  /** A failure that does not invalidate the download. */
  warning: string | null = null;

  constructor(readonly configuration: StationConfiguration) {}

  createRequest(publisherUrl: string) {
    const { host, origin, pathname, search } = new URL(publisherUrl);
    const baseUrl = this.configuration.STATION_FEED_MIRROR_URL?.replace(/\/$/, '') ?? origin;
    return {
      providerName: baseUrl === origin ? host : `mirror of ${host}`,
      url: baseUrl + pathname + search,
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      maxBodyBytes: MAX_DOWNLOAD_BYTES,
    };
  }

  /** Download all files before parsing any: a kept-alive connection can close unnoticed during a long parse. */
  async downloadFile(publisherUrl: string): Promise<Buffer> {
    const { body } = await fetchUpstream(this.createRequest(publisherUrl));
    return body;
  }

  /** Skips and counts the rows that do not match `rowSchema`. */
  parseRows<Row>(rows: unknown[], rowSchema: z.ZodType<Row>): Row[] {
    const validRows = rows.map((row) => rowSchema.safeParse(row).data).filter((row) => row !== undefined);
    this.skippedRowCount += rows.length - validRows.length;
    return validRows;
  }
}
