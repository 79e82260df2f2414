import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { EmptyState } from '../../components/empty-state';
import { useServices } from '../../hooks/use-services';
import { AppProviders } from './app-providers';

/** Replaces the whole root layout after a render error. The services, and so the recorder, keep running. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { reportError } = useServices();
  useEffect(() => {
    reportError(error);
    hideSplashScreen();
  }, [error, reportError]);

  return (
    <AppProviders>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved records are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </AppProviders>
  );
}
