import { StyleSheet, View } from 'react-native';
import { Text, type Tone } from '../../../components/text';
import { MISSING_VALUE } from '../../../domain/formatter';

/** The overlay's figures are large already, and it must leave room for the map and its own Stop button. */
export const MAX_FONT_SCALE = 1.3;

interface Props {
  label: string;
  value: string | null;
  tone?: Tone;
}

export function LiveFigure({ label, value, tone }: Props) {
  return (
    <View accessible aria-label={`${label}: ${value ?? 'unknown'}`} style={styles.figure}>
      <Text variant="headline" tone={value === null ? 'muted' : tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value ?? MISSING_VALUE}
      </Text>
      <Text variant="secondary" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '30%' } });
