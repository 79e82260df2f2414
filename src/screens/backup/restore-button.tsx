import { Button } from '../../components/button';
import { useConfirmation } from '../../components/confirmation';
import { Notice } from '../../components/notice';
import { useToast } from '../../components/toast';
import type { Manifest } from '../../domain/backup/manifest';
import { toCalendarDate } from '../../domain/calendar-date';
import { formatCount } from '../../domain/format-count';
import { createFormatter } from '../../domain/formatter';
import { getRegionDefaults } from '../../domain/regions';
import { useServices } from '../../hooks/use-services';
import type { Services } from '../../services/create-services';
import { ProgressSheet } from './progress-sheet';
import { useTransfer } from './use-transfer';

function describeContents(manifest: Manifest, { clock, device }: Services): string {
  const { formatDate, formatTime } = createFormatter({
    ...getRegionDefaults(device.locale.country),
    languageTag: device.locale.languageTag,
    getUtcOffsetMinutes: (epochMs) => clock.getUtcOffsetMinutes(epochMs),
  });
  const { createdAt, vehicleCount, tripCount, expenseCount, photoCount } = manifest;
  const date = toCalendarDate(createdAt, clock.getUtcOffsetMinutes(createdAt));
  return [
    `Made on ${formatDate(date)} at ${formatTime(createdAt)}`,
    `${formatCount(vehicleCount, 'vehicle')} and ${formatCount(tripCount, 'trip')}`,
    `${formatCount(expenseCount, 'expense')} and ${formatCount(photoCount, 'photo')}`,
  ].join('\n');
}

/** Uses neither the settings nor the formatter context, which do not exist during first run. */
export function RestoreButton({ isFirstRun = false }: { isFirstRun?: boolean }) {
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  function confirmRestore(manifest: Manifest): Promise<boolean> {
    const title = 'Restore this backup?';
    const contents = describeContents(manifest, services);
    if (isFirstRun) return requestConfirmation({ title, message: contents, confirmLabel: 'Restore' });
    return requestConfirmation({
      title,
      message: `${contents}\n\nIt replaces everything now in the app. This can’t be undone.`,
      confirmLabel: 'Replace my data',
      isDestructive: true,
    });
  }

  const { startTransfer, isPending, progress, failureMessage } = useTransfer(async (options) => {
    const { kind } = await services.backup.restoreBackup({ ...options, confirmRestore });
    if (kind !== 'restored') return kind;
    showToast(
      isFirstRun ? 'Backup restored. If you use an OBD-II adapter, pair it again.' : 'Backup restored.',
    );
    return null;
  });

  return (
    <>
      {failureMessage !== null && <Notice tone="error" message={failureMessage} />}
      <Button label="Restore from a backup" variant="text" isBusy={isPending} onPress={startTransfer} />
      {progress && <ProgressSheet title="Restoring" {...progress} />}
    </>
  );
}
