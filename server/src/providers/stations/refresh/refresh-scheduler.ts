import { clearTimeout, setTimeout } from 'node:timers';
import type { FeedStore } from './feed-store';

/** Refreshes each feed when it is due, one at a time, which bounds memory and leaves CPU for requests. */
export class RefreshScheduler {
  private readonly abortController = new AbortController();
  private currentRun = Promise.resolve();
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly stores: FeedStore[]) {}

  /** Resolves when each missing or expired feed has had one attempt, and continues in the background. */
  startRefreshing(logWarning: (message: string) => void): Promise<void> {
    this.currentRun = this.refreshDueFeeds(logWarning);
    return this.currentRun;
  }

  async stopRefreshing(): Promise<void> {
    this.abortController.abort();
    clearTimeout(this.timer);
    await this.currentRun;
  }

  private async refreshDueFeeds(logWarning: (message: string) => void): Promise<void> {
    const { signal } = this.abortController;
    if (this.stores.length === 0 || signal.aborted) return;

    for (const store of this.stores) {
      if (store.nextRefreshAt > Date.now()) continue;
      await store.refreshSnapshot(signal);
      if (signal.aborted) return;
      const { name, lastError } = store.getStatus();
      if (lastError) logWarning(`Station feed ${name}: ${lastError}`);
    }

    const delayMs = Math.min(...this.stores.map((store) => store.nextRefreshAt)) - Date.now();
    this.timer = setTimeout(() => void this.startRefreshing(logWarning), Math.max(0, delayMs));
  }
}
