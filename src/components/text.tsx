import { Text as NativeText, type TextProps } from 'react-native';
import { useAppTheme } from './theme';

const FONT_BY_VARIANT = {
  figure: 'displaySmall',
  headline: 'headlineMedium',
  title: 'titleLarge',
  strong: 'titleMedium',
  body: 'bodyLarge',
  label: 'labelLarge',
  secondary: 'bodyMedium',
  caption: 'bodySmall',
} as const;

const COLOR_BY_TONE = {
  default: 'onSurface',
  muted: 'onSurfaceVariant',
  accent: 'primary',
  warning: 'warning',
  error: 'error',
} as const;

export type Tone = keyof typeof COLOR_BY_TONE;

interface Props extends TextProps {
  variant?: keyof typeof FONT_BY_VARIANT;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'default', style, ...textProps }: Props) {
  const { colors, fonts } = useAppTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        fonts[FONT_BY_VARIANT[variant]],
        { color: colors[COLOR_BY_TONE[tone]], fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
