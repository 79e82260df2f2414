import type { CrashReporter } from '../../src/ports/crash-reporter';

interface FakeCrashReporter extends CrashReporter {
  reportedErrors: unknown[];
}

export function createFakeCrashReporter(logEvent: (message: string) => void): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  return {
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
      logEvent(`Reported ${String(error)}`);
    },
  };
}
