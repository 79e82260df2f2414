import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from '../../components/theme';
import { ToastProvider, useToast } from '../../components/toast';
import { isDiskFullError } from '../../domain/storage-errors';
import { useAppQueryClient } from '../../hooks/use-app-query-client';

function describeFailedAction(error: Error): string {
  return isDiskFullError(error)
    ? 'Your phone’s storage is full, so nothing was changed. Free some space and try again.'
    : 'That didn’t work. Please try again.';
}

function QueryProvider({ children }: { children: ReactNode }) {
  const showToast = useToast();
  const queryClient = useAppQueryClient((error) => showToast(describeFailedAction(error)));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** The providers that work without the database. */
export function AppProviders({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar style="auto" />
      <PaperProvider theme={theme}>
        <ToastProvider>
          <QueryProvider>{children}</QueryProvider>
        </ToastProvider>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}
