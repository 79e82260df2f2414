import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { CameraNotice } from '../../components/camera-notice';
import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import type { PhotoSource } from '../../domain/expenses/receipt-scan';
import type { ReceiptScanner } from '../../hooks/use-receipt-scanner';
import { PhotoThumbnail } from './photo-thumbnail';
import type { ExpenseControl } from './use-expense-form';

export function PhotoField({ control, scanner }: { control: ExpenseControl; scanner: ReceiptScanner }) {
  const { value: photoPath, onChange: setPhotoPath } = useController({ control, name: 'photoPath' }).field;
  const { scanReceipt, isScanning, isCameraDenied, openAppSettings } = scanner;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu() {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  function attachPhoto(source: PhotoSource) {
    setIsMenuOpen(false);
    scanReceipt(source);
  }

  function removePhoto() {
    setIsMenuOpen(false);
    setPhotoPath(null);
  }

  return (
    <>
      {photoPath === null ? (
        <Button
          label="Add photo"
          icon="camera-plus-outline"
          variant="secondary"
          isBusy={isScanning}
          onPress={openMenu}
        />
      ) : (
        <Card style={styles.card}>
          <PhotoThumbnail photoPath={photoPath} />
          <Button
            label="Change"
            accessibilityLabel="Change photo"
            variant="text"
            isBusy={isScanning}
            onPress={openMenu}
          />
        </Card>
      )}
      {isCameraDenied && <CameraNotice onOpenSettings={openAppSettings} />}
      {isMenuOpen && (
        <Sheet title="Receipt photo" onDismiss={() => setIsMenuOpen(false)}>
          <Section>
            <ListRow title="Take photo" icon="camera-outline" onPress={() => attachPhoto('camera')} />
            <ListRow
              title="Choose from gallery"
              icon="image-outline"
              onPress={() => attachPhoto('gallery')}
            />
            {photoPath !== null && (
              <ListRow
                title="Remove photo"
                icon="delete-outline"
                tone="error"
                trailing={null}
                onPress={removePhoto}
              />
            )}
          </Section>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    padding: 0,
  },
});
