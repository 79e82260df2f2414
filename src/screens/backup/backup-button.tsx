import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../components/button';
import { useConfirmation } from '../../components/confirmation';
import { Notice } from '../../components/notice';
import { formatCount } from '../../domain/format-count';
import { useServices } from '../../hooks/use-services';
import { ProgressSheet } from './progress-sheet';
import { useTransfer } from './use-transfer';

export function BackupButton() {
  const { backup, settings } = useServices();
  const requestConfirmation = useConfirmation();
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  // The share sheet does not report a cancellation, and the date of a backup that nobody kept would mislead.
  const recordBackupTime = useMutation({
    mutationFn: async (lastBackupAt: number) => {
      const isSaved = await requestConfirmation({
        title: 'Did you save the file?',
        message: 'Your backup is safe once the file is somewhere other than this phone.',
        confirmLabel: 'Yes, it’s saved',
        cancelLabel: 'No',
      });
      if (isSaved) await settings.updateSettings({ lastBackupAt });
    },
  });

  const { startTransfer, isPending, progress, failureMessage } = useTransfer(async (options) => {
    const result = await backup.shareBackup(options);
    if (result.kind !== 'shared') return result.kind;
    setMissingPhotoCount(result.missingPhotoCount);
    recordBackupTime.mutate(result.createdAt);
    return null;
  });

  return (
    <>
      {failureMessage !== null && <Notice tone="error" message={failureMessage} />}
      {missingPhotoCount > 0 && (
        <Notice
          message={`The backup has all your records, but not ${formatCount(missingPhotoCount, 'receipt photo')} that this phone no longer has.`}
        />
      )}
      <Button label="Back up now" isBusy={isPending} onPress={startTransfer} />
      {progress && <ProgressSheet title="Backing up" {...progress} />}
    </>
  );
}
