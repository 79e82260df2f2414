import { Pressable, StyleSheet, View } from 'react-native';
import { Divider, Icon } from 'react-native-paper';
import { SwitchIndicator, SwitchRow } from '../../components/switch-row';
import { Text } from '../../components/text';
import {
  CORNER_RADIUS,
  MIN_TOUCH_TARGET,
  PRESSED_OPACITY,
  SPACING,
  useAppTheme,
  useIsTextLarge,
} from '../../components/theme';

export type RouteEndpoint = 'origin' | 'destination';

const ENDPOINT_APPEARANCE = {
  origin: { name: 'From', icon: 'circle-double', prompt: 'Choose a starting point' },
  destination: { name: 'To', icon: 'map-marker', prompt: 'Where to?' },
};

const AVOID_TOLLS_LABEL = 'Avoid tolls';

interface EndpointButtonProps {
  endpoint: RouteEndpoint;
  label: string | null;
  onPress: (endpoint: RouteEndpoint) => void;
}

function EndpointButton({ endpoint, label, onPress }: EndpointButtonProps) {
  const { colors } = useAppTheme();
  const isTextLarge = useIsTextLarge();
  const { name, icon, prompt } = ENDPOINT_APPEARANCE[endpoint];
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${label ?? prompt}`}
      onPress={() => onPress(endpoint)}
      style={({ pressed }) => [styles.endpoint, pressed && styles.pressed]}
    >
      <Icon source={icon} size={20} color={colors.onSurfaceVariant} />
      <Text
        tone={label === null ? 'accent' : 'default'}
        numberOfLines={isTextLarge ? 2 : 1}
        style={styles.fill}
      >
        {label ?? prompt}
      </Text>
    </Pressable>
  );
}

interface Props {
  /** Null until it is known. */
  originLabel: string | null;
  destinationLabel: string | null;
  avoidTolls: boolean;
  onEndpointPress: (endpoint: RouteEndpoint) => void;
  onAvoidTollsChange: (avoidTolls: boolean) => void;
}

/** The switch sits beside the endpoints, which leaves room for three routes on a small phone. */
export function RouteForm({
  originLabel,
  destinationLabel,
  avoidTolls,
  onEndpointPress,
  onAvoidTollsChange,
}: Props) {
  const { colors } = useAppTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.form, { backgroundColor: colors.surface }]}>
      <View style={styles.columns}>
        <View style={styles.fill}>
          <EndpointButton endpoint="origin" label={originLabel} onPress={onEndpointPress} />
          <Divider />
          <EndpointButton endpoint="destination" label={destinationLabel} onPress={onEndpointPress} />
        </View>
        {!isTextLarge && (
          <Pressable
            role="switch"
            aria-label={AVOID_TOLLS_LABEL}
            aria-checked={avoidTolls}
            onPress={() => onAvoidTollsChange(!avoidTolls)}
            style={({ pressed }) => [
              styles.tollSwitch,
              { borderColor: colors.outlineVariant },
              pressed && styles.pressed,
            ]}
          >
            <Text variant="secondary">{AVOID_TOLLS_LABEL}</Text>
            <SwitchIndicator value={avoidTolls} />
          </Pressable>
        )}
      </View>
      {isTextLarge && (
        <>
          <Divider />
          <SwitchRow label={AVOID_TOLLS_LABEL} value={avoidTolls} onChange={onAvoidTollsChange} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  endpoint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  tollSwitch: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
});
