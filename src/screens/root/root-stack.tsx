import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../components/theme';

export function RootStack() {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigationTheme = useMemo(
    () => ({
      ...(dark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    }),
    [colors, dark],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{
          title: '',
          headerShadowVisible: false,
          // iOS 26 otherwise takes a rightward drag anywhere, also on a map, as Back.
          fullScreenGestureEnabled: false,
          headerBackButtonDisplayMode: 'minimal',
          contentStyle: { paddingBottom: insets.bottom },
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false, contentStyle: { paddingBottom: 0 } }} />
      </Stack>
    </ThemeProvider>
  );
}
