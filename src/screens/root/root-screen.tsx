import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useRef, type ReactNode } from 'react';
import { ConfirmationProvider } from '../../components/confirmation';
import { EmptyState } from '../../components/empty-state';
import { isDiskFullError } from '../../domain/storage-errors';
import { LOCAL_QUERY_KEY } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { RootStack } from './root-stack';
import { UserDataProvider } from './user-data-provider';

function useUserData() {
  const services = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'user-data'],
    queryFn: async () => {
      const [settings, vehicles] = await Promise.all([
        services.settings.getSettings(),
        services.vehicles.listVehicles(),
      ]);
      return { settings, vehicles };
    },
  });
}

/** Keeps the splash screen up until the database is open, then shows first run or the navigator. */
export function RootScreen({ firstRun }: { firstRun: ReactNode }) {
  const { data, error, isPending, refetch } = useUserData();

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  const wasInFirstRun = useRef(false);
  useEffect(() => {
    if (!data) return;
    if (wasInFirstRun.current && data.settings && data.vehicles.length === 0) router.push('/vehicles/new');
    wasInFirstRun.current = data.settings === null;
  }, [data]);

  if (isPending) return null;
  if (!data) {
    const advice = isDiskFullError(error)
      ? 'Your phone’s storage is full. Free some space and try again.'
      : 'Try again, or update the app to its latest version.';
    return (
      <EmptyState
        icon="database-alert-outline"
        title="Couldn’t open your data"
        message={`Nothing was changed or lost. ${advice}`}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (!data.settings) return <ConfirmationProvider>{firstRun}</ConfirmationProvider>;

  return (
    <UserDataProvider settings={data.settings} vehicles={data.vehicles}>
      <ConfirmationProvider>
        <RootStack />
      </ConfirmationProvider>
    </UserDataProvider>
  );
}
