import type { Station, StationFeedStatus } from '../../../../../contract/stations';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../../../src/domain/calendar-date';
import type { StationConfiguration } from '../configuration';
import type { StationFeed } from '../feeds/feed';
import { SpatialIndex } from '../spatial-index';
import { runDownloadProcess } from './download-process';
import { getSnapshotPath, readSnapshot, type FeedSnapshot } from './snapshot-file';

const MAX_RETRY_DELAY_MINUTES = 5;

/** Holds the last valid download of one feed in memory. */
export class FeedStore {
  /** Null until a snapshot is loaded. */
  index: SpatialIndex<Station> | null = null;
  /** Epoch ms. */
  nextRefreshAt = 0;
  private snapshot: FeedSnapshot | null = null;
  private lastError: string | null = null;

  constructor(
    readonly feed: StationFeed,
    private readonly configuration: StationConfiguration,
  ) {}

  async loadSnapshot(): Promise<void> {
    const snapshot = await readSnapshot(getSnapshotPath(this.feed, this.configuration));
    if (!snapshot) return;
    this.snapshot = snapshot;
    this.index = new SpatialIndex(snapshot.stations);
    this.nextRefreshAt = snapshot.downloadedAt + this.configuration.STATION_REFRESH_MINUTES * MS_PER_MINUTE;
  }

  /** Never rejects. A failure keeps the current stations and sets the `lastError` of the status. */
  async refreshSnapshot(signal: AbortSignal): Promise<void> {
    const job = { feedName: this.feed.name, configuration: this.configuration };
    const result = await runDownloadProcess(job, signal).catch((error: unknown) => ({
      isSnapshotWritten: false,
      error: String(error),
    }));

    const retryDelayMinutes = Math.min(MAX_RETRY_DELAY_MINUTES, this.configuration.STATION_REFRESH_MINUTES);
    this.nextRefreshAt = Date.now() + retryDelayMinutes * MS_PER_MINUTE;
    this.lastError = result.error;
    if (result.isSnapshotWritten) await this.loadSnapshot();
  }

  getStatus(): StationFeedStatus {
    const { snapshot } = this;
    return {
      name: this.feed.name,
      ageSeconds: snapshot && Math.floor((Date.now() - snapshot.downloadedAt) / MS_PER_SECOND),
      stationCount: snapshot?.stations.length ?? 0,
      skippedRowCount: snapshot?.skippedRowCount ?? 0,
      lastError: this.lastError,
    };
  }
}
