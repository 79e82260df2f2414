import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { BackupFailure } from '../../domain/backup/backup-error';
import type { ProgressOptions } from '../../domain/backup/progress';
import { useServices } from '../../hooks/use-services';
import { describeFailure } from './failure-messages';

export interface TransferProgress {
  percent: number;
  onCancel: () => void;
}

/** Runs a backup or restore with the screen kept on. `runTransfer` resolves to null on success. */
export function useTransfer(runTransfer: (options: ProgressOptions) => Promise<BackupFailure | null>) {
  const { keepAwake } = useServices();
  const [progress, setProgress] = useState<TransferProgress | null>(null);

  const {
    mutate,
    isPending,
    data: failure,
  } = useMutation({
    mutationFn: async () => {
      const controller = new AbortController();
      const releaseLock = keepAwake.acquireLock();
      try {
        return await runTransfer({
          signal: controller.signal,
          onProgress: (percent) => setProgress({ percent, onCancel: () => controller.abort() }),
        });
      } finally {
        releaseLock();
        setProgress(null);
      }
    },
  });

  return {
    startTransfer: mutate,
    isPending,
    progress,
    failureMessage: failure ? describeFailure(failure) : null,
  };
}
