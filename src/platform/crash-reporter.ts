import Bugsnag, { type Client, type Event } from '@bugsnag/expo';
import type { CrashReporter } from '../ports/crash-reporter';

/** `index.android.bundle`, `main.jsbundle`. The directory is dropped: on iOS it is unique to an installation. */
const BUNDLE_FILE_NAME = /[\w.]+\.(?:js)?bundle\b/;

/**
 * Leaves the error classes, the stack frames and the versions. No message is sent, because any may hold
 * user data: a failed query lists its parameters, and a failed request its URL.
 */
function removePersonalData(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
    // The stack parser also turns the later lines of a message into frames.
    error.stacktrace = error.stacktrace.flatMap(({ file, method, lineNumber, columnNumber }) => {
      const [bundleName] = BUNDLE_FILE_NAME.exec(file) ?? [];
      return bundleName ? [{ file: bundleName, method, lineNumber, columnNumber }] : [];
    });
  }
  const { manufacturer, model, osName, osVersion } = event.device;
  event.device = { manufacturer, model, osName, osVersion };
  const { version, releaseStage, inForeground } = event.app;
  event.app = { version, releaseStage, inForeground };
  event.setUser();
}

export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  let client: Client | undefined;
  let isEnabled = false;
  let hasStartFailed = false;

  function startClient(apiKey: string): Client {
    return Bugsnag.createClient({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      logger: null,
      // Redacts all metadata, where Bugsnag puts a thrown value that is not an Error.
      redactedKeys: [/./],
      onError: (event) => {
        removePersonalData(event);
        // A failed start leaves its global error handler, which passes a fatal error on only if it is discarded.
        return isEnabled && !hasStartFailed;
      },
    });
  }

  return {
    isConfigured: apiKey !== undefined,
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
      // A client cannot be stopped, so `onError` discards its events while reporting is off.
      if (!isEnabled || apiKey === undefined || hasStartFailed) return;
      try {
        client ??= startClient(apiKey);
      } catch {
        // Bugsnag reads SecureStore, which throws while the keychain is locked. The next launch tries again.
        hasStartFailed = true;
      }
    },
    reportError: (error) => client?.notify(error instanceof Error ? error : new Error()),
  };
}
