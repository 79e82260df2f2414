import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER_RADIUS, SPACING, useAppTheme } from './theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: CORNER_RADIUS },
});
