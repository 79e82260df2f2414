import type { CrashReporter } from '../../src/ports/crash-reporter';

interface FakeCrashReporter extends CrashReporter {
  isEnabled: boolean;
  /** Includes errors from while reporting was off, so that none goes unnoticed in development. */
  reportedErrors: unknown[];
}

export function createFakeCrashReporter(logEvent: (message: string) => void): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    isConfigured: true,
    isEnabled: false,
    reportedErrors: [],
    setEnabled(isEnabled) {
      reporter.isEnabled = isEnabled;
    },
    reportError(error) {
      reporter.reportedErrors.push(error);
      logEvent(`Reported ${String(error)}`);
    },
  };
  return reporter;
}
