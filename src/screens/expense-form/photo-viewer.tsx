import { useState } from 'react';
import { Image, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ModalHeader } from '../../components/modal-header';
import { SPACING, useAppTheme } from '../../components/theme';

const ZOOMED_SCALE = 2;

/** Fits the image to the available area times `scale`, and scrolls on both axes. */
function ScaledImage({ uri, scale }: { uri: string; scale: number }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyState
        icon="image-off-outline"
        title="Couldn’t open this photo"
        message="Close this and tap Change to add it again."
      />
    );
  }
  return (
    <ScrollView style={styles.fill} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <ScrollView horizontal>
        <Image
          accessible
          aria-label="Receipt photo"
          source={{ uri }}
          resizeMode="contain"
          style={{ width: area.width * scale, height: area.height * scale }}
          onError={() => setHasFailed(true)}
        />
      </ScrollView>
    </ScrollView>
  );
}

/** A full-screen photo, open while it is mounted. A button zooms, because `ScrollView` pinches only on iOS. */
export function PhotoViewer({ uri, onDismiss }: { uri: string; onDismiss: () => void }) {
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <View
        style={[styles.fill, { backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom }]}
      >
        <ModalHeader title="Receipt" onClose={onDismiss} />
        <ScaledImage uri={uri} scale={isZoomed ? ZOOMED_SCALE : 1} />
        <Button
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          variant="secondary"
          style={styles.zoomButton}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  zoomButton: { margin: SPACING.md },
});
