import { router } from 'expo-router';
import { useEffect } from 'react';
import { Button } from '../../components/button';
import { CameraNotice } from '../../components/camera-notice';
import { EmptyState } from '../../components/empty-state';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { Screen } from '../../components/screen';
import { useReceiptScanner } from '../../hooks/use-receipt-scanner';
import { useServices } from '../../hooks/use-services';
import { useActiveVehicle } from '../../hooks/use-vehicles';

const TITLE = 'Scan receipt';

function openExpenseForm(photoPath: string): void {
  router.replace({ pathname: '/expense/new', params: { photoPath } });
}

function PhotoPrompt() {
  const { receiptScans, reportError } = useServices();
  const { scanReceipt, isScanning, isCameraDenied, openAppSettings } = useReceiptScanner(openExpenseForm);

  // Without the permission, the screen first says what the camera is for.
  useEffect(() => {
    receiptScans.hasCameraPermission().then((isGranted) => isGranted && scanReceipt('camera'), reportError);
  }, [receiptScans, reportError, scanReceipt]);

  const sourceButtons = (
    <>
      <Button
        label="Take photo"
        icon="camera-outline"
        variant={isCameraDenied ? 'text' : 'primary'}
        onPress={() => scanReceipt('camera')}
      />
      <Button
        label="Choose from gallery"
        icon="image-outline"
        variant={isCameraDenied ? 'primary' : 'text'}
        onPress={() => scanReceipt('gallery')}
      />
    </>
  );

  if (isScanning) {
    return (
      <Screen title={TITLE}>
        <EmptyState icon="line-scan" title="Reading your receipt…" />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} footer={sourceButtons}>
      {isCameraDenied && <CameraNotice onOpenSettings={openAppSettings} />}
      <EmptyState
        icon="line-scan"
        title="Photograph your receipt"
        message="Lay it flat and fit all of it in the picture. It’s read on this phone and never uploaded."
      />
    </Screen>
  );
}

export function ReceiptScanScreen() {
  const vehicle = useActiveVehicle();
  if (vehicle) return <PhotoPrompt />;
  return (
    <Screen title={TITLE}>
      <NoVehicleState />
    </Screen>
  );
}
