import { selectSettings, updateSettings } from '../database/settings';
import type { ServiceContext } from './service-context';

export function createCrashReportService({
  database,
  dataChanges,
  ports,
  reportError,
  write,
}: ServiceContext) {
  async function applySetting(): Promise<void> {
    const settings = await selectSettings(database);
    ports.crashReporter.setEnabled(settings?.isCrashReportingEnabled ?? false);
  }

  return {
    isAvailable: ports.crashReporter.isConfigured,
    setEnabled: (isCrashReportingEnabled: boolean) =>
      write([updateSettings(database, { isCrashReportingEnabled })]),
    /** Follows the setting from now on. First run, a restore and Delete all data change it too. */
    startReporting: () => {
      dataChanges.subscribe(() => void applySetting().catch(reportError));
      return applySetting();
    },
  };
}
