import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Button } from './button';
import { Text } from './text';
import { SPACING, useAppTheme } from './theme';

interface Props {
  icon: string;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <Icon source={icon} size={40} color={colors.outline} />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.sm },
});
