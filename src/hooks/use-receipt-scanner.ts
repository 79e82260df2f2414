import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import type { PhotoSource } from '../domain/expenses/receipt-scan';
import { useServices } from './use-services';

export type ReceiptScanner = ReturnType<typeof useReceiptScanner>;

/** `onScanned` becomes responsible for releasing the photo. One that arrives after unmount is released here. */
export function useReceiptScanner(onScanned: (photoPath: string) => void) {
  const { linking, receiptScans } = useServices();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // A second tap can arrive before the render that hides the button, and would open a second picker.
  const isRunning = useRef(false);
  const {
    mutate,
    isPending,
    data: scanResult,
  } = useMutation({
    mutationFn: (source: PhotoSource) => receiptScans.scanReceipt(source),
    onSuccess: async (result) => {
      if (result.kind !== 'scanned') return;
      if (isMounted.current) onScanned(result.photoPath);
      else await receiptScans.releasePhoto(result.photoPath);
    },
    onSettled: () => {
      isRunning.current = false;
    },
  });
  const scanReceipt = useCallback(
    (source: PhotoSource) => {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(source);
    },
    [mutate],
  );

  const openSettings = useMutation({ mutationFn: () => linking.openAppSettings() });

  return {
    scanReceipt,
    isScanning: isPending,
    isCameraDenied: scanResult?.kind === 'camera-denied',
    openAppSettings: () => openSettings.mutate(),
  };
}
