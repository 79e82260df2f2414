import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Button } from './button';
import { Text } from './text';
import { CORNER_RADIUS, SPACING, useAppTheme, useIsTextLarge } from './theme';

interface Props {
  message: string;
  tone?: 'info' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
}

/** A banner. Show one only when the user has to act. */
export function Notice({ message, tone = 'warning', action }: Props) {
  const { colors } = useAppTheme();
  const isTextLarge = useIsTextLarge();
  const { icon, color, backgroundColor } = {
    info: { icon: 'information-outline', color: colors.primary, backgroundColor: colors.primaryContainer },
    warning: { icon: 'alert-outline', color: colors.warning, backgroundColor: colors.warningContainer },
    error: { icon: 'alert-circle-outline', color: colors.error, backgroundColor: colors.errorContainer },
  }[tone];

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <View style={[styles.content, isTextLarge && styles.fullWidth]}>
        <Icon source={icon} size={20} color={color} />
        <Text variant="secondary" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: CORNER_RADIUS,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 200,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm + SPACING.xs,
  },
  fullWidth: { flexBasis: '100%' },
  message: { flex: 1 },
});
