import { getConfiguredFeeds } from '../feeds/configured-feeds';
import { FeedReader } from '../feeds/feed-reader';
import type { DownloadJob, DownloadResult } from './download-process';
import { downloadSnapshot } from './download-snapshot';
import { getSnapshotPath, readSnapshot, writeSnapshot } from './snapshot-file';

async function runJob({ feedName, configuration }: DownloadJob): Promise<DownloadResult> {
  const feed = getConfiguredFeeds(configuration).find(({ name }) => name === feedName);
  if (!feed) throw new RangeError(`feedName must name a configured feed, received ${feedName}`);

  const path = getSnapshotPath(feed, configuration);
  const reader = new FeedReader(configuration);
  await writeSnapshot(path, await downloadSnapshot(feed, reader, await readSnapshot(path)));
  return { isSnapshotWritten: true, error: reader.warning };
}

process.once('disconnect', () => process.exit());
process.once('message', (job: DownloadJob) => {
  void runJob(job)
    .catch((error: unknown): DownloadResult => ({ isSnapshotWritten: false, error: String(error) }))
    .then((result) => process.send?.(result, () => process.exit()));
});
