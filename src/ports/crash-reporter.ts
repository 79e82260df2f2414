export interface CrashReporter {
  /** Never throws. */
  reportError(error: unknown): void;
}
