import type { TestContext } from 'node:test';
import { setTimeout } from 'node:timers/promises';

/** Only ends a test that would otherwise hang, so that a slow machine changes no result. */
export const TEST_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(context: TestContext, getValue: () => Value): Promise<Value> {
  const timeoutSignal = AbortSignal.timeout(TEST_TIMEOUT_MS);
  while (!getValue()) {
    timeoutSignal.throwIfAborted();
    await setTimeout(POLL_INTERVAL_MS, null, { signal: context.signal });
  }
  return getValue();
}
