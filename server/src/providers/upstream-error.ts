/**
 * A provider failed. The message is logged and returned to the client, so `reason` must hold no URL,
 * request data or response text.
 */
export class UpstreamError extends Error {
  constructor(providerName: string, reason: string) {
    super(`${providerName} ${reason}`);
  }
}

export class UpstreamTimeoutError extends UpstreamError {
  constructor(providerName: string) {
    super(providerName, 'did not respond within the timeout');
  }
}
