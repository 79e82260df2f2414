export interface CrashReporter {
  /** False in a build with no API key, which never reports. */
  isConfigured: boolean;
  /** Nothing is reported until this is called with true. */
  setEnabled(isEnabled: boolean): void;
  /** Never throws. */
  reportError(error: unknown): void;
}
