import { View } from 'react-native';
import { Text, type Tone } from './text';

interface Props {
  label: string;
  value: string;
  caption?: string;
  tone?: Tone;
}

/** The dominant figure of a screen. */
export function Figure({ label, value, caption, tone }: Props) {
  return (
    <View accessible aria-label={[`${label}: ${value}`, caption].filter(Boolean).join('. ')}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="figure" tone={tone} maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      {caption !== undefined && (
        <Text variant="secondary" tone="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
