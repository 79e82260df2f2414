import { getLocalDate } from '../services/local-time';
import { useFormatter } from './use-formatter';
import { useServices } from './use-services';
import { useSettings } from './use-settings';

/** The formatted date of the last backup, or null if there was none. */
export function useLastBackupDate(): string | null {
  const { clock } = useServices();
  const { lastBackupAt } = useSettings();
  const { formatDate } = useFormatter();
  return lastBackupAt === null ? null : formatDate(getLocalDate(clock, lastBackupAt));
}
