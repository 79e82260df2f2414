import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from './list-row';

interface Props {
  label: string;
  description?: string;
  icon?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Only shows `value`. The pressable around it takes the touch and the `switch` role. */
export function SwitchIndicator({ value }: { value: boolean }) {
  return (
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} />
    </View>
  );
}

export function SwitchRow({ label, description, icon, value, onChange }: Props) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      description={description}
      icon={icon}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator value={value} />}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
