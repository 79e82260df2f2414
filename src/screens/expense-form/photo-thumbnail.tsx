import { useState } from 'react';
import { Image, Pressable, StyleSheet } from 'react-native';
import { Text } from '../../components/text';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, SPACING } from '../../components/theme';
import { useServices } from '../../hooks/use-services';
import { PhotoViewer } from './photo-viewer';

/** Opens the photo full screen. */
export function PhotoThumbnail({ photoPath }: { photoPath: string }) {
  const uri = useServices().receiptScans.getPhotoUri(photoPath);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsViewerOpen(true)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Image source={{ uri }} style={styles.image} />
        <Text style={styles.label}>View receipt</Text>
      </Pressable>
      {isViewerOpen && <PhotoViewer uri={uri} onDismiss={() => setIsViewerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  image: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: SPACING.xs },
  label: { flexShrink: 1 },
});
