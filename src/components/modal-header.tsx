import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_TARGET, SPACING } from './theme';

export function ModalHeader({ title, onClose }: { title: string; onClose?: () => void }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.6} style={styles.title}>
        {title}
      </Text>
      {onClose && <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET + SPACING.md,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  title: { flex: 1 },
});
